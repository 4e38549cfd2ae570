import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import { Button } from "@/components/Button";
import { DetailHeader } from "@/components/DetailHeader";
import { ErrorNotice } from "@/components/ErrorNotice";
import { HomeLocationPicker, type HomeLocation } from "@/components/location/HomeLocationPicker";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { useMe, useUpdateMe } from "@/hooks/use-me";
import type { User } from "@/lib/api/generated";

function getSavedHome({ homeLat, homeLng, homeAreaName }: User): HomeLocation | null {
  if (homeLat === null || homeLng === null) return null;
  return { lat: homeLat, lng: homeLng, label: homeAreaName ?? "Your home" };
}

export default function HomeLocationScreen(): ReactElement {
  const [home, setHome] = useState(getSavedHome(useMe()));
  const updateMe = useUpdateMe();

  function saveHome(): void {
    updateMe.mutate(
      { homeLat: home?.lat, homeLng: home?.lng },
      { onSuccess: () => router.dismissTo("/profile") },
    );
  }

  return (
    <Screen isScrollable header={<DetailHeader title="Home location" />}>
      <Text color="onSurfaceVariant">
        You get alerts for stores near your home, and near where you last opened Bluetick.
      </Text>
      <HomeLocationPicker value={home} onChange={setHome} />
      <ErrorNotice message={updateMe.error?.message} />
      <Button
        label="Save home"
        isDisabled={!home}
        isLoading={updateMe.isPending}
        onPress={saveHome}
      />
    </Screen>
  );
}
