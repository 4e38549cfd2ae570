import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Badge } from "@/components/Badge";
import { LinkTitle } from "@/components/LinkTitle";
import { Text } from "@/components/Text";
import { useIsNarrow } from "@/hooks/use-is-narrow";
import { useNow } from "@/hooks/use-now";
import type { SightingDetail } from "@/lib/api/generated";
import { formatPrice, formatRelativeTime, joinDetails } from "@/lib/format";
import { getFreshness } from "@/lib/freshness";
import { formatHunterName } from "@/lib/hunter-name";
import { formatPriceComparison } from "@/lib/price-comparison";
import { PRESSED_OPACITY, spacing } from "@/theme/tokens";

/** The bottle, its newest price, who saw each, and the sighting's badges. */
export function SightingSummary({ sighting }: { sighting: SightingDetail }): ReactNode {
  const { bottle, priceCents, status, reporterId, reporterHandle } = sighting;
  const isNarrow = useIsNarrow();
  const now = useNow();
  const reporterName = sighting.isOwn ? "you" : formatHunterName(reporterId, reporterHandle);
  const priceSource = sighting.confirmations.find(
    (confirmation) => confirmation.priceCents !== null,
  );
  const priceNote = priceCents === null ? "No price" : formatPriceComparison(sighting);
  const isActive = status === "active";

  return (
    <View style={styles.summary}>
      <View style={[styles.columns, !isNarrow && styles.row]}>
        <View style={styles.bottleColumn}>
          <Pressable
            role="link"
            aria-label={bottle.name}
            onPress={() => router.push(`/bottles/${bottle.id}`)}
            style={({ pressed }) => [styles.link, pressed && { opacity: PRESSED_OPACITY }]}
          >
            <LinkTitle variant="headlineSmall" title={bottle.name} />
          </Pressable>
          <Text variant="bodySmall">
            {joinDetails([`Spotted by ${reporterName}`, formatRelativeTime(sighting.takenAt, now)])}
          </Text>
        </View>
        <View style={isNarrow ? styles.priceLine : styles.priceColumn}>
          {priceCents !== null && (
            <Text
              variant="priceLarge"
              color={isActive ? "onSurface" : "onSurfaceVariant"}
              style={!isActive && styles.inactivePrice}
            >
              {formatPrice(priceCents)}
            </Text>
          )}
          {priceNote ? (
            <Text
              variant={sighting.isGoodPrice ? "labelMedium" : "bodySmall"}
              color={sighting.isGoodPrice ? "fresh" : "onSurfaceVariant"}
            >
              {priceNote}
            </Text>
          ) : null}
        </View>
      </View>
      {priceSource && (
        <Text variant="bodySmall">
          {joinDetails([
            `Price seen by ${formatHunterName(priceSource.userId, priceSource.handle)}`,
            formatRelativeTime(priceSource.createdAt, now),
          ])}
        </Text>
      )}
      <View style={styles.badges}>
        <Badge
          kind={isActive ? getFreshness(sighting.lastConfirmedAt, now) : status}
          label={sighting.hiddenReason === "withdrawn" ? "Withdrawn" : undefined}
        />
        {sighting.isRare && <Badge kind="rare" />}
        {sighting.isNewArrival && <Badge kind="newArrival" />}
        {sighting.isHunted && <Badge kind="hunting" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2, paddingHorizontal: spacing.xs },
  columns: { gap: spacing.sm },
  row: { flexDirection: "row", justifyContent: "space-between" },
  bottleColumn: { flexShrink: 1, gap: spacing.xs },
  priceLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: spacing.sm,
  },
  priceColumn: { alignItems: "flex-end", gap: 2 },
  // The padding gives a 44-point target and the margin cancels its effect on the layout.
  link: { paddingVertical: spacing.sm, marginVertical: -spacing.sm },
  inactivePrice: { textDecorationLine: "line-through" },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 6, paddingTop: 6 },
});
