import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconCircle } from "@/components/IconCircle";
import { Text } from "@/components/Text";
import { useIsNarrow } from "@/hooks/use-is-narrow";
import { useMe } from "@/hooks/use-me";
import type { Store } from "@/lib/api/generated";
import { formatStoreFacts } from "@/lib/store-facts";
import { spacing } from "@/theme/tokens";

export function StoreHeader({ store }: { store: Store }): ReactNode {
  const { units } = useMe();
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.header}>
      {!isNarrow && <IconCircle icon="storefront-outline" size={56} />}
      <View style={styles.text}>
        <Text variant="headlineMedium" role="heading">
          {store.name}
        </Text>
        <Text variant="bodySmall">{formatStoreFacts(store, units)}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: 14, paddingBottom: spacing.xs },
  text: { flex: 1, gap: 2 },
});
