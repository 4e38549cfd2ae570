import type { ReactNode } from "react";
import { IconButton } from "@/components/IconButton";
import type { Store } from "@/lib/api/generated";
import { openDirections } from "@/lib/directions";

export function DirectionsButton({ store, size }: { store: Store; size?: number }): ReactNode {
  return (
    <IconButton
      icon="directions"
      tone="info"
      size={size}
      accessibilityLabel={`Directions to ${store.name}`}
      onPress={() => void openDirections(store)}
    />
  );
}
