import { useSyncExternalStore, type ReactElement } from "react";

import type { Coordinates } from "@/lib/coordinates";

import { DEFAULT_POSITION } from "../adapters/fake-device";
import { PanelSelect } from "./PanelSelect";
import { previewDevice } from "./preview-device";

export interface NamedPosition extends Coordinates {
  name: string;
}

const DISTANT_POSITION = { name: "Far away (Boise, ID)", lat: 43.615, lng: -116.2023 };
const ACCURACY_OPTIONS = [
  { value: "10", label: "10 m" },
  { value: "3000", label: "3,000 m" },
];
const SWITCH_OPTIONS = [
  { value: "on", label: "On" },
  { value: "off", label: "Off" },
] as const;
const PERMISSION_OPTIONS = [
  { value: "granted", label: "Granted" },
  { value: "undetermined", label: "Undetermined" },
  { value: "denied", label: "Denied" },
  { value: "blocked", label: "Permanently denied" },
] as const;

export function DeviceControls({ positions }: { positions: NamedPosition[] }): ReactElement {
  const { getState, subscribe, update } = previewDevice;
  const state = useSyncExternalStore(subscribe, getState);
  const position = state.position ?? DEFAULT_POSITION;
  const allPositions = [...positions, DISTANT_POSITION];

  return (
    <>
      <h3>Device</h3>
      <PanelSelect
        label="Position"
        onChange={(name) => {
          const { lat, lng } = allPositions.find((option) => option.name === name) ?? position;
          update({ position: { ...position, lat, lng } });
        }}
        options={allPositions.map(({ name }) => ({ value: name, label: name }))}
        value={
          allPositions.find(({ lat, lng }) => lat === position.lat && lng === position.lng)?.name
        }
      />
      <PanelSelect
        label="Accuracy"
        onChange={(meters) => update({ position: { ...position, accuracyMeters: Number(meters) } })}
        options={ACCURACY_OPTIONS}
        value={String(position.accuracyMeters)}
      />
      <PanelSelect
        label="Network"
        onChange={(value) => update({ isOnline: value === "on" })}
        options={SWITCH_OPTIONS}
        value={state.isOnline ? "on" : "off"}
      />
      <PanelSelect
        label="Map"
        onChange={(value) => {
          update({ isMapAvailable: value === "on" });
          location.reload();
        }}
        options={SWITCH_OPTIONS}
        value={state.isMapAvailable ? "on" : "off"}
      />
      <h3>Permissions</h3>
      <PanelSelect
        label="Camera"
        onChange={(cameraPermission) => update({ cameraPermission })}
        options={PERMISSION_OPTIONS}
        value={state.cameraPermission}
      />
      <PanelSelect
        label="Location"
        onChange={(locationPermission) => update({ locationPermission })}
        options={[...PERMISSION_OPTIONS, { value: "approximate", label: "Approximate" }]}
        value={state.locationPermission}
      />
      <PanelSelect
        label="Notifications"
        onChange={(notificationPermission) => update({ notificationPermission })}
        options={PERMISSION_OPTIONS}
        value={state.notificationPermission}
      />
    </>
  );
}
