import type { PropsWithChildren, ReactNode } from "react";
import { Card } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { useCameraPermission, useLocationPermission } from "@/hooks/use-permissions";

const EXPLANATIONS = {
  location: {
    icon: "map-marker-off-outline",
    title: "Turn on location to report",
    message:
      "Every sighting comes from a hunter at the shelf, so we check that you're at the store.",
  },
  preciseLocation: {
    icon: "crosshairs-question",
    title: "Turn on precise location",
    message: "An approximate location can be a mile off, so we can't tell which store you're in.",
  },
  camera: {
    icon: "camera-off-outline",
    title: "Turn on the camera to report",
    message: "You take one photo, and we read the labels and the price tags.",
  },
} as const;

/** Replaces its children with a settings link while a permission that reports need is refused. */
export function PermissionGate({ children }: PropsWithChildren): ReactNode {
  const location = useLocationPermission();
  const camera = useCameraPermission();

  function findMissingPermission(): keyof typeof EXPLANATIONS | null {
    if (location.status === "denied" || location.status === "blocked") return "location";
    if (location.status === "approximate") return "preciseLocation";
    if (camera.status === "denied" || camera.status === "blocked") return "camera";
    return null;
  }

  const missingPermission = findMissingPermission();
  if (!missingPermission) return children;
  return (
    <Card>
      <EmptyState
        {...EXPLANATIONS[missingPermission]}
        tone="aging"
        action={{ label: "Open Settings", onPress: () => void location.openSettings() }}
      />
    </Card>
  );
}
