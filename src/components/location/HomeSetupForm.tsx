import { useState, type ReactElement } from "react";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ErrorNotice } from "@/components/ErrorNotice";
import { StepHeading } from "@/components/StepHeading";
import { StepScreen } from "@/components/StepScreen";
import type { LocateResult } from "@/hooks/use-locate-device";
import { useMe, useUpdateMe } from "@/hooks/use-me";

import { getDeviceHome, HomeLocationPicker } from "./HomeLocationPicker";
import { RadiusSlider } from "./RadiusSlider";

interface HomeSetupFormProps {
  locateResult: LocateResult;
  onBack: () => void;
}

export function HomeSetupForm({ locateResult, onBack }: HomeSetupFormProps): ReactElement {
  const [home, setHome] = useState(getDeviceHome(locateResult));
  const [radiusMi, setRadiusMi] = useState(useMe().radiusMi);
  const updateMe = useUpdateMe();

  return (
    <StepScreen
      onBack={onBack}
      footer={
        <>
          <ErrorNotice message={updateMe.error?.message} />
          <Button
            label="Start hunting"
            isDisabled={!home}
            isLoading={updateMe.isPending}
            onPress={() => updateMe.mutate({ homeLat: home?.lat, homeLng: home?.lng, radiusMi })}
          />
        </>
      }
    >
      <StepHeading title="Where's home?" message="We'll watch the shelves around it." />
      <HomeLocationPicker value={home} onChange={setHome} initialFailure={locateResult.failure} />
      <Card isPadded={false}>
        <RadiusSlider radiusMi={radiusMi} onChange={setRadiusMi} />
      </Card>
    </StepScreen>
  );
}
