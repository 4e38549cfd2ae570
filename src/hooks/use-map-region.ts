import { useState } from "react";

import type { MapViewProps } from "@/adapters/map-view";
import type { Coordinates } from "@/lib/coordinates";
import { getMapRegion, type MapRegion } from "@/lib/map-region";

interface MapRegionState {
  region: MapRegion;
  moveHome: (position: Coordinates) => void;
}

/** Fits the map's content, but holds the region still when the user moves the home pin. */
export function useMapRegion(
  { pins = [], userPosition, homePosition, onHomePositionChange }: MapViewProps,
  defaultRegion: MapRegion,
): MapRegionState {
  const [lastMove, setLastMove] = useState<(Coordinates & { region: MapRegion }) | null>(null);

  const points = [...pins, userPosition ?? [], homePosition ?? []].flat();
  const isMovedByUser =
    lastMove !== null && lastMove.lat === homePosition?.lat && lastMove.lng === homePosition.lng;
  const region = isMovedByUser ? lastMove.region : (getMapRegion(points) ?? defaultRegion);

  function moveHome(position: Coordinates): void {
    setLastMove({ ...position, region });
    onHomePositionChange?.(position);
  }

  return { region, moveHome };
}
