import type { ReactElement, ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import type { MapViewProps } from "@/adapters/map-view";
import { HomePin } from "@/components/map/HomePin";
import { PinLabel } from "@/components/map/PinLabel";
import { UserDot } from "@/components/map/UserDot";
import { useMapRegion } from "@/hooks/use-map-region";

import { DEFAULT_POSITION } from "./fake-device";
import { MapBackground } from "./MapBackground";
import { useMapViewport, type ViewPoint } from "./use-map-viewport";

const DEFAULT_REGION = { ...DEFAULT_POSITION, latSpanDegrees: 0.1, lngSpanDegrees: 0.1 };
const ZOOM_FACTOR = 1.5;
const MARKER_BOX_SIZE = 200;
/** Of the height, from the center. Keeps the river in the margin above the pins. */
const RIVER_OFFSET_FRACTION = 0.35;

interface MarkerProps {
  point: ViewPoint;
  zIndex?: number;
  children: ReactNode;
}

function Marker({ point, zIndex, children }: MarkerProps): ReactElement {
  return <View style={[styles.marker, point, { zIndex }]}>{children}</View>;
}

/** Stands in for the native map: real marker positions on a drawn background. */
export function DrawnMap(props: MapViewProps): ReactElement {
  const { pins = [], selectedPinId, onPinPress, userPosition, homePosition, isInteractive } = props;
  const { region, moveHome } = useMapRegion(props, DEFAULT_REGION);
  const { height, zoom, zoomBy, getViewPoint, onLayout, gestureHandlers } = useMapViewport(
    region,
    moveHome,
  );
  const center = getViewPoint(region);
  const riverBankY = center.top - RIVER_OFFSET_FRACTION * height * zoom;

  return (
    <View
      accessibilityLabel={props.accessibilityLabel}
      onLayout={onLayout}
      role="group"
      style={[styles.map, props.style]}
    >
      <View
        style={StyleSheet.absoluteFill}
        {...(isInteractive || props.onHomePositionChange ? gestureHandlers : {})}
      >
        <MapBackground centerX={center.left} riverBankY={riverBankY} zoom={zoom} />
        {userPosition && (
          <Marker point={getViewPoint(userPosition)}>
            <UserDot />
          </Marker>
        )}
        {homePosition && (
          <Marker point={getViewPoint(homePosition)}>
            <View style={styles.homePin}>
              <HomePin />
            </View>
          </Marker>
        )}
      </View>
      {pins.map((pin) => (
        <Marker key={pin.id} point={getViewPoint(pin)} zIndex={pin.id === selectedPinId ? 2 : 1}>
          <Pressable
            accessibilityLabel={pin.accessibilityLabel}
            onPress={() => onPinPress?.(pin.id)}
            role="button"
          >
            <PinLabel isSelected={pin.id === selectedPinId} label={pin.label} />
          </Pressable>
        </Marker>
      ))}
      {isInteractive && (
        <View style={styles.zoomButtons}>
          <Pressable accessibilityLabel="Zoom in" onPress={() => zoomBy(ZOOM_FACTOR)} role="button">
            <PinLabel isSelected={false} label="+" />
          </Pressable>
          <Pressable
            accessibilityLabel="Zoom out"
            onPress={() => zoomBy(1 / ZOOM_FACTOR)}
            role="button"
          >
            <PinLabel isSelected={false} label="−" />
          </Pressable>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: "hidden", userSelect: "none" },
  marker: {
    alignItems: "center",
    height: MARKER_BOX_SIZE,
    justifyContent: "center",
    margin: -MARKER_BOX_SIZE / 2,
    pointerEvents: "box-none",
    position: "absolute",
    width: MARKER_BOX_SIZE,
  },
  homePin: { bottom: MARKER_BOX_SIZE / 2, position: "absolute" },
  zoomButtons: { position: "absolute", right: 4, top: 4, zIndex: 3 },
});
