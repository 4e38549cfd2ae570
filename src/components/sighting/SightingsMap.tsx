import type { ReactNode } from "react";
import type { MapPin, MapViewProps } from "@/adapters/map-view";
import { useAdapters } from "@/contexts/adapters-context";
import { usePosition } from "@/hooks/use-position";
import type { Sighting } from "@/lib/api/generated";
import { formatRoundedPrice } from "@/lib/format";

interface SightingsMapProps extends Omit<MapViewProps, "pins" | "userPosition"> {
  /** Each becomes a pin with the sighting's id. */
  sightings: Sighting[];
}

function createPricePin({ id, store, priceCents }: Sighting): MapPin {
  const label = priceCents === null ? "No price" : formatRoundedPrice(priceCents);
  return {
    id,
    lat: store.lat,
    lng: store.lng,
    label,
    accessibilityLabel: `${label} at ${store.name}`,
  };
}

/** Renders nothing in a build without a map key. */
export function SightingsMap({ sightings, ...mapProps }: SightingsMapProps): ReactNode {
  const { MapView } = useAdapters();
  const { position } = usePosition();
  if (!MapView) return null;
  return <MapView pins={sightings.map(createPricePin)} userPosition={position} {...mapProps} />;
}
