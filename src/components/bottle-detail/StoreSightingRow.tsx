import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Badge } from "@/components/Badge";
import { DirectionsButton } from "@/components/store/DirectionsButton";
import { Text } from "@/components/Text";
import { useFormatDistance } from "@/hooks/use-format-distance";
import { useIsNarrow } from "@/hooks/use-is-narrow";
import { useNow } from "@/hooks/use-now";
import type { Sighting } from "@/lib/api/generated";
import { formatCount, formatPrice, formatRelativeTime, joinDetails } from "@/lib/format";
import { getFreshness } from "@/lib/freshness";
import { PRESSED_OPACITY, spacing } from "@/theme/tokens";

/** A sighting as the store that has the bottle. */
export function StoreSightingRow({ sighting }: { sighting: Sighting }): ReactNode {
  const { id, store, priceCents, distanceMeters, lastConfirmedAt, confirmCount } = sighting;
  const formatDistance = useFormatDistance();
  const isNarrow = useIsNarrow();
  const now = useNow();
  const details = joinDetails([
    distanceMeters !== null && formatDistance(distanceMeters),
    formatRelativeTime(lastConfirmedAt, now),
    confirmCount > 0 && formatCount(confirmCount, "confirm"),
    store.isAddedByHunter && "Added by a hunter",
  ]);

  return (
    <View style={styles.row}>
      <Pressable
        role="button"
        onPress={() => router.push(`/sightings/${id}`)}
        style={({ pressed }) => [
          styles.content,
          isNarrow && styles.narrowContent,
          pressed && { opacity: PRESSED_OPACITY },
        ]}
      >
        <View style={styles.store}>
          <Text variant="titleMedium">{store.name}</Text>
          <Text variant="bodySmall">{details}</Text>
          {sighting.goneCount > 0 && (
            <Text variant="labelMedium" color="aging">
              {"1 hunter says it's gone"}
            </Text>
          )}
        </View>
        <View style={isNarrow ? styles.narrowPrice : styles.price}>
          {priceCents !== null && <Text variant="price">{formatPrice(priceCents)}</Text>}
          <Badge kind={getFreshness(lastConfirmedAt, now)} />
        </View>
      </Pressable>
      <DirectionsButton store={store} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingLeft: 14,
    paddingRight: spacing.md,
  },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
    paddingVertical: 10,
  },
  narrowContent: { flexDirection: "column", alignItems: "stretch" },
  store: { flexShrink: 1, gap: 2 },
  price: { alignItems: "flex-end" },
  narrowPrice: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
