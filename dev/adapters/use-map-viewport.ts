import { useRef, useState } from "react";
import type { LayoutChangeEvent, ViewProps } from "react-native";

import type { Coordinates } from "@/lib/coordinates";
import type { MapRegion } from "@/lib/map-region";

const MAX_TAP_DISTANCE_POINTS = 6;
const FITTED_CAMERA = { panX: 0, panY: 0, zoom: 1 };

export interface ViewPoint {
  left: number;
  top: number;
}

interface MapViewport {
  height: number;
  zoom: number;
  zoomBy: (factor: number) => void;
  getViewPoint: (position: Coordinates) => ViewPoint;
  onLayout: (event: LayoutChangeEvent) => void;
  gestureHandlers: ViewProps;
}

/** An equirectangular projection of `region` that the user can pan, zoom and tap. */
export function useMapViewport(
  region: MapRegion,
  onTap: (position: Coordinates) => void,
): MapViewport {
  const [{ width, height }, setSize] = useState({ width: 360, height: 200 });
  const regionKey = JSON.stringify(region);
  const [movedCamera, setMovedCamera] = useState({ ...FITTED_CAMERA, regionKey });
  const { panX, panY, zoom } = movedCamera.regionKey === regionKey ? movedCamera : FITTED_CAMERA;
  const gestureStart = useRef({ pageX: 0, pageY: 0, panX, panY });

  const lngScale = Math.cos((region.lat * Math.PI) / 180);
  const pointsPerDegree =
    zoom * Math.min(height / region.latSpanDegrees, width / (region.lngSpanDegrees * lngScale));
  const centerX = width / 2 + panX;
  const centerY = height / 2 + panY;

  return {
    height,
    zoom,
    zoomBy: (factor) =>
      setMovedCamera({ regionKey, panX: panX * factor, panY: panY * factor, zoom: zoom * factor }),
    getViewPoint: ({ lat, lng }) => ({
      left: centerX + (lng - region.lng) * lngScale * pointsPerDegree,
      top: centerY - (lat - region.lat) * pointsPerDegree,
    }),
    onLayout: (event) => setSize(event.nativeEvent.layout),
    gestureHandlers: {
      onStartShouldSetResponder: () => true,
      onResponderGrant: ({ nativeEvent: { pageX, pageY } }) => {
        gestureStart.current = { pageX, pageY, panX, panY };
      },
      onResponderMove: ({ nativeEvent: { pageX, pageY } }) => {
        const start = gestureStart.current;
        setMovedCamera({
          regionKey,
          panX: start.panX + pageX - start.pageX,
          panY: start.panY + pageY - start.pageY,
          zoom,
        });
      },
      onResponderRelease: ({ nativeEvent: { pageX, pageY, locationX, locationY } }) => {
        const start = gestureStart.current;
        if (Math.hypot(pageX - start.pageX, pageY - start.pageY) > MAX_TAP_DISTANCE_POINTS) return;
        onTap({
          lat: region.lat - (locationY - centerY) / pointsPerDegree,
          lng: region.lng + (locationX - centerX) / (pointsPerDegree * lngScale),
        });
      },
    },
  };
}
