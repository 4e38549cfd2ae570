import type { ReactNode } from "react";
import { Card } from "@/components/Card";
import { useAdapters } from "@/contexts/adapters-context";
import { usePosition } from "@/hooks/use-position";
import type { Store } from "@/lib/api/generated";
import { openDirections } from "@/lib/directions";

const MAP_HEIGHT = 112;

/** Renders nothing in a build without a map key. */
export function StoreMap({ store }: { store: Store }): ReactNode {
  const { id, lat, lng, name } = store;
  const { MapView } = useAdapters();
  const { position } = usePosition();
  if (!MapView) return null;

  return (
    <Card isPadded={false}>
      <MapView
        accessibilityLabel="Map of the store"
        pins={[{ id, lat, lng, label: name, accessibilityLabel: `Open ${name} in Maps` }]}
        selectedPinId={id}
        onPinPress={() => void openDirections(store)}
        userPosition={position}
        style={{ height: MAP_HEIGHT }}
      />
    </Card>
  );
}
