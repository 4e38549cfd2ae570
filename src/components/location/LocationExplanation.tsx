import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { FactList, type Fact } from "@/components/FactList";
import { Screen } from "@/components/Screen";
import { StepHeading } from "@/components/StepHeading";
import { useLocateDevice, type LocateResult } from "@/hooks/use-locate-device";
import { spacing } from "@/theme/tokens";

import { RadiusIllustration } from "./RadiusIllustration";

const REASONS: Fact[] = [
  {
    icon: "bell-ring-outline",
    title: "Alerts near you",
    text: "Hear when your bottles turn up.",
  },
  {
    icon: "store-check-outline",
    title: "Reports you can trust",
    text: "A sighting counts only from inside the store.",
  },
  {
    icon: "shield-lock-outline",
    title: "Only while the app is open",
    text: "Other hunters never see where you live.",
  },
];

const NO_RESULT: LocateResult = { position: null, failure: null };

export function LocationExplanation({
  onContinue,
}: {
  onContinue: (result: LocateResult) => void;
}): ReactElement {
  const locateDevice = useLocateDevice();

  return (
    <Screen
      isScrollable
      hasBottomInset
      footer={
        <>
          <Button
            label="Use my location"
            icon="crosshairs-gps"
            isLoading={locateDevice.isPending}
            onPress={() =>
              locateDevice.mutate(undefined, {
                onSettled: (result) => onContinue(result ?? NO_RESULT),
              })
            }
          />
          <Button
            variant="text"
            label="Enter a ZIP code instead"
            onPress={() => onContinue(NO_RESULT)}
          />
        </>
      }
    >
      <View style={styles.illustration}>
        <RadiusIllustration />
      </View>
      <StepHeading
        title="Hunt close to home"
        message="Bluetick uses your location to find the shelves around you."
      />
      <FactList facts={REASONS} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { paddingTop: spacing.md },
});
