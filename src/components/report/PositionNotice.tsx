import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Notice } from "@/components/Notice";
import { useLocationPermission } from "@/hooks/use-permissions";
import { usePosition } from "@/hooks/use-position";
import { isPrecisePosition } from "@/lib/store-proximity";

/** Warns, before the photo is taken, that the device has no position or only a rough one. */
export function PositionNotice(): ReactNode {
  const { status } = useLocationPermission();
  const { position, isLoading, refreshPosition } = usePosition();
  const refresh = useMutation({ mutationFn: refreshPosition });

  if (status !== "granted" || isLoading || (position && isPrecisePosition(position))) return null;
  if (refresh.isPending) return <Notice icon="crosshairs-gps" message="Finding your location…" />;
  return (
    <Notice
      icon="crosshairs-question"
      title={position ? "We need a precise location" : "We can't find your location"}
      message="Check that Location and Wi-Fi are on, or step toward the door."
      action={{ label: "Retry", onPress: refresh.mutate }}
    />
  );
}
