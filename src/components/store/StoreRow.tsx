import { router } from "expo-router";
import type { ReactNode } from "react";
import { IconCircle } from "@/components/IconCircle";
import { ListRow } from "@/components/ListRow";
import { useMe } from "@/hooks/use-me";
import type { Store } from "@/lib/api/generated";
import { formatStoreFacts } from "@/lib/store-facts";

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
  const { units } = useMe();
  return (
    <ListRow
      title={store.name}
      subtitle={formatStoreFacts(store, units)}
      leading={leading}
      trailing={trailing}
      onPress={onPress}
    />
  );
}
