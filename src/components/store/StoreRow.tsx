import { router } from "expo-router";
import type { ReactNode } from "react";
import { IconCircle } from "@/components/IconCircle";
import { ListRow } from "@/components/ListRow";
import { useFormatDistance } from "@/hooks/use-format-distance";
import type { Store } from "@/lib/api/generated";
import { joinDetails } from "@/lib/format";

interface StoreRowProps {
  store: Store;
  /** Defaults to a store icon. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Defaults to opening the store. */
  onPress?: () => void;
}

export function StoreRow({
  store,
  leading = <IconCircle icon="storefront-outline" />,
  trailing,
  onPress = () => router.push(`/stores/${store.id}`),
}: StoreRowProps): ReactNode {
  const formatDistance = useFormatDistance();
  const subtitle = joinDetails([
    store.addressLine,
    store.isAddedByHunter && "Added by a hunter",
    store.distanceMeters !== null && formatDistance(store.distanceMeters),
  ]);
  return (
    <ListRow
      title={store.name}
      subtitle={subtitle}
      leading={leading}
      trailing={trailing}
      onPress={onPress}
    />
  );
}
