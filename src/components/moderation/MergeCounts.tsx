import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { useAppTheme } from "@/hooks/use-app-theme";
import type { MergeSummary } from "@/lib/api/generated";
import { formatCount, formatInteger } from "@/lib/format";
import { radius, spacing } from "@/theme/tokens";

export function MergeCounts({ summary }: { summary: MergeSummary }): ReactNode {
  const { colors } = useAppTheme();
  const counts = [
    { noun: "sighting", count: summary.sightingCount },
    { noun: "hunt list", count: summary.huntItemCount },
    { noun: "barcode", count: summary.barcodeCount },
  ];

  return (
    <Card style={styles.card}>
      <Text variant="titleLarge" role="heading">
        What will move
      </Text>
      <View style={styles.tiles}>
        {counts.map(({ noun, count }) => (
          <View
            key={noun}
            accessible
            role="group"
            aria-label={formatCount(count, noun)}
            style={[styles.tile, { backgroundColor: colors.surfaceVariant }]}
          >
            <Text variant="priceLarge">{formatInteger(count)}</Text>
            <Text variant="bodySmall">{count === 1 ? noun : `${noun}s`}</Text>
          </View>
        ))}
      </View>
      <Text variant="bodySmall">
        Searching for “{summary.source.name}” will find {summary.target.name}.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: "30%",
    alignItems: "center",
    padding: spacing.sm,
    borderRadius: radius.field,
  },
});
