import { useEffect, useMemo, useRef, useState, type ReactElement } from "react";
import MapView, { Marker, PROVIDER_GOOGLE, type LatLng } from "react-native-maps";

import { HomePin } from "@/components/map/HomePin";
import { PinLabel } from "@/components/map/PinLabel";
import { UserDot } from "@/components/map/UserDot";
import { useMapRegion } from "@/hooks/use-map-region";
import type { Coordinates } from "@/lib/coordinates";

import type { MapViewProps } from "../map-view";

const UNITED_STATES_REGION = { lat: 38, lng: -96, latSpanDegrees: 30, lngSpanDegrees: 60 };
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const ANIMATION_DURATION_MS = 250;

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function GoogleMap(props: MapViewProps): ReactElement {
  const { pins = [], selectedPinId, onPinPress, userPosition, homePosition } = props;
  const isHomeMovable = props.onHomePositionChange !== undefined;
  const isInteractive = props.isInteractive ?? isHomeMovable;
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);

  const { region, moveHome } = useMapRegion(props, UNITED_STATES_REGION);
  const nativeRegion = useMemo(
    () => ({
      latitude: region.lat,
      longitude: region.lng,
      latitudeDelta: region.latSpanDegrees,
      longitudeDelta: region.lngSpanDegrees,
    }),
    [region.lat, region.lng, region.latSpanDegrees, region.lngSpanDegrees],
  );

  useEffect(() => {
    if (isReady) mapRef.current?.animateToRegion(nativeRegion, ANIMATION_DURATION_MS);
  }, [isReady, nativeRegion]);

  function handleHomeMove({ nativeEvent }: { nativeEvent: { coordinate: LatLng } }): void {
    moveHome({ lat: nativeEvent.coordinate.latitude, lng: nativeEvent.coordinate.longitude });
  }

  return (
    <MapView
      accessibilityLabel={props.accessibilityLabel}
      initialRegion={nativeRegion}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onPoiClick={isHomeMovable ? handleHomeMove : undefined}
      onPress={isHomeMovable ? handleHomeMove : undefined}
      pitchEnabled={false}
      provider={PROVIDER_GOOGLE}
      ref={mapRef}
      rotateEnabled={false}
      scrollEnabled={isInteractive}
      style={props.style}
      toolbarEnabled={false}
      userInterfaceStyle="light"
      zoomEnabled={isInteractive}
    >
      {userPosition && (
        <Marker
          accessibilityLabel="Your location"
          anchor={CENTER_ANCHOR}
          coordinate={toLatLng(userPosition)}
        >
          <UserDot />
        </Marker>
      )}
      {homePosition && (
        <Marker
          accessibilityLabel="Home"
          coordinate={toLatLng(homePosition)}
          draggable={isHomeMovable}
          onDragEnd={handleHomeMove}
        >
          <HomePin />
        </Marker>
      )}
      {pins.map((pin) => {
        const isSelected = pin.id === selectedPinId;
        return (
          // Android draws a marker's view into a bitmap, so a new look needs a new marker.
          <Marker
            key={`${pin.id}:${pin.label}:${isSelected}`}
            accessibilityLabel={pin.accessibilityLabel}
            anchor={CENTER_ANCHOR}
            coordinate={toLatLng(pin)}
            onPress={() => onPinPress?.(pin.id)}
            zIndex={isSelected ? 2 : 1}
          >
            <PinLabel isSelected={isSelected} label={pin.label} />
          </Marker>
        );
      })}
    </MapView>
  );
}
