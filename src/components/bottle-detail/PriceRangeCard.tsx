import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/Card";
import { IconCircle } from "@/components/IconCircle";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import type { PriceRange } from "@/lib/api/generated";
import { formatCount, formatPrice, formatRoundedPrice, joinDetails } from "@/lib/format";
import { spacing } from "@/theme/tokens";
import { PriceScale } from "./PriceScale";

export function PriceRangeCard({ priceRange }: { priceRange: PriceRange | null }): ReactNode {
  if (!priceRange) {
    return (
      <Card isPadded={false}>
        <ListRow
          title="No shelf prices yet"
          subtitle="None reported in the last 90 days"
          leading={<IconCircle icon="tag-outline" tone="stale" />}
        />
      </Card>
    );
  }

  const { minCents, medianCents, maxCents, reportCount } = priceRange;
  if (minCents === maxCents) {
    return (
      <Card isPadded={false}>
        <ListRow
          title={`Seen at ${formatPrice(medianCents)}`}
          subtitle={`${formatCount(reportCount, "report")} in the last 90 days`}
          leading={<IconCircle icon="tag-outline" />}
        />
      </Card>
    );
  }

  const statistics = [
    { label: "Min", price: formatRoundedPrice(minCents), align: "left" },
    { label: "Median", price: formatRoundedPrice(medianCents), align: "center" },
    { label: "Max", price: formatRoundedPrice(maxCents), align: "right" },
  ] as const;

  return (
    <Card style={styles.card}>
      <Text variant="bodySmall">
        {joinDetails(["Shelf prices", "last 90 days", formatCount(reportCount, "report")])}
      </Text>
      <PriceScale markerFraction={(medianCents - minCents) / (maxCents - minCents)} />
      <View style={styles.statistics}>
        {statistics.map(({ label, price, align }) => (
          <View key={label} accessible role="group" aria-label={`${label} ${price}`}>
            <Text variant="price" align={align} style={styles.price}>
              {price}
            </Text>
            <Text variant="bodySmall" align={align}>
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: 14 },
  price: { fontSize: 20, lineHeight: 24 },
  statistics: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    gap: spacing.xs,
  },
});
