import type { PropsWithChildren, ReactNode } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import type { IconName } from "@/components/Icon";
import { useCameraPermission, useLocationPermission } from "@/hooks/use-permissions";

interface PermissionRequestProps {
  permission: ReturnType<typeof useLocationPermission>;
  icon: IconName;
  title: string;
  message: string;
}

function PermissionRequest({ permission, ...explanation }: PermissionRequestProps): ReactNode {
  const canPrompt = permission.status === "denied";
  const promptAction = { label: "Allow", onPress: () => void permission.requestPermission() };
  const settingsAction = { label: "Open Settings", onPress: () => void permission.openSettings() };
  return (
    <EmptyState {...explanation} tone="aging" action={canPrompt ? promptAction : settingsAction}>
      {canPrompt && <Button variant="text" {...settingsAction} />}
    </EmptyState>
  );
}

/** Replaces its children with a settings link while a permission that reports need is refused. */
export function PermissionGate({ children }: PropsWithChildren): ReactNode {
  const location = useLocationPermission();
  const camera = useCameraPermission();

  if (location.status === "denied" || location.status === "blocked") {
    return (
      <PermissionRequest
        permission={location}
        icon="map-marker-off-outline"
        title="Turn on location to report"
        message="Sightings come from hunters at the shelf, so we check that you're there."
      />
    );
  }
  if (location.status === "approximate") {
    return (
      <PermissionRequest
        permission={location}
        icon="crosshairs-question"
        title="Turn on precise location"
        message="An approximate location can be a mile off, so we can't tell which store you're in."
      />
    );
  }
  if (camera.status === "denied" || camera.status === "blocked") {
    return (
      <PermissionRequest
        permission={camera}
        icon="camera-off-outline"
        title="Turn on the camera to report"
        message="You take one photo, and we read the labels and the price tags."
      />
    );
  }
  return children;
}
