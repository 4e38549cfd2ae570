import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { IconCircle } from "@/components/IconCircle";
import { ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { useAdapters } from "@/contexts/adapters-context";
import { useLocateDevice, type LocateResult } from "@/hooks/use-locate-device";
import type { Coordinates } from "@/lib/coordinates";

import { ZipCodeField } from "./ZipCodeField";

export interface HomeLocation extends Coordinates {
  label: string;
}

interface HomeLocationPickerProps {
  value: HomeLocation | null;
  onChange: (home: HomeLocation | null) => void;
  /** Why an earlier attempt to locate the device failed. */
  initialFailure?: LocateResult["failure"];
}

const DENIED_MESSAGE = "Location is off. You'll get alerts near home, but can't report.";

const FAILURE_MESSAGES = {
  denied: DENIED_MESSAGE,
  blocked: DENIED_MESSAGE,
  noFix: "We couldn't find where you are. Set your home by hand.",
};

export function getDeviceHome({ position }: LocateResult): HomeLocation | null {
  return position && { lat: position.lat, lng: position.lng, label: "Where you are now" };
}

export function HomeLocationPicker({
  value,
  onChange,
  initialFailure,
}: HomeLocationPickerProps): ReactElement {
  const { MapView, settings } = useAdapters();
  const locateDevice = useLocateDevice();
  const [zipCodeFieldKey, setZipCodeFieldKey] = useState(0);
  const failure = locateDevice.data ? locateDevice.data.failure : initialFailure;
  const mapHint = value ? "Tap the map to move the pin." : "Enter a ZIP code or tap the map.";

  /** Also empties the ZIP code field, which would otherwise name another location. */
  function replaceHome(home: HomeLocation | null): void {
    if (!home) return;
    setZipCodeFieldKey((key) => key + 1);
    onChange(home);
  }

  return (
    <>
      {failure && (
        <Notice
          icon="map-marker-off-outline"
          message={FAILURE_MESSAGES[failure]}
          action={failure === "blocked" ? { label: "Settings", onPress: settings.open } : undefined}
        />
      )}
      <ZipCodeField
        key={zipCodeFieldKey}
        onChange={(area) =>
          onChange(area && { lat: area.lat, lng: area.lng, label: `${area.city}, ${area.state}` })
        }
      />
      <Card isPadded={false}>
        {MapView && (
          <MapView
            accessibilityLabel="Map for your home pin"
            homePosition={value}
            onHomePositionChange={(position) => replaceHome({ ...position, label: "Dropped pin" })}
            isInteractive
            style={styles.map}
          />
        )}
        <ListRow
          title={value?.label ?? "No home set yet"}
          subtitle={MapView ? mapHint : undefined}
          leading={<IconCircle icon="home-outline" tone={value ? "fresh" : "stale"} />}
          trailing={
            <IconButton
              icon="crosshairs-gps"
              tone="info"
              accessibilityLabel="Use my location"
              isLoading={locateDevice.isPending}
              onPress={() =>
                locateDevice.mutate(undefined, {
                  onSuccess: (result) => replaceHome(getDeviceHome(result)),
                })
              }
            />
          }
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 208 },
});
