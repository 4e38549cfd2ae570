import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/Text";
import type { Leaderboard } from "@/lib/api/generated";
import { formatCount, formatInteger } from "@/lib/format";
import { formatOrdinal, formatRankProgress } from "@/lib/leaderboard";
import { brand, radius, spacing } from "@/theme/tokens";

/** How far the bar covers the list above it, so that rows scroll behind its rounded corners. */
export const OWN_RANK_BAR_OVERLAP = radius.card;

export function OwnRankBar({ leaderboard }: { leaderboard: Leaderboard }): ReactNode {
  const { rank, points } = leaderboard.currentUserEntry;
  const isRanked = points > 0;
  const progress = formatRankProgress(leaderboard);
  const standing = isRanked
    ? `${formatOrdinal(rank)} with ${formatCount(points, "point")}`
    : "no points yet";

  return (
    <View
      accessible
      role="group"
      aria-label={`Your rank: ${standing}. ${progress}`}
      style={styles.bar}
    >
      <Text variant="price" color="onAccent" style={styles.rank}>
        {isRanked ? formatInteger(rank) : "–"}
      </Text>
      <View style={styles.text}>
        <Text variant="titleMedium" color="onAccent">
          You
        </Text>
        <Text variant="bodySmall" color="onAccent">
          {progress}
        </Text>
      </View>
      <Text variant="price" color="onAccent">
        {formatInteger(points)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    marginTop: -OWN_RANK_BAR_OVERLAP,
    marginBottom: spacing.md,
    paddingHorizontal: 15,
    paddingVertical: 10,
    borderRadius: radius.card,
    backgroundColor: brand.amber,
    boxShadow: "0 4px 12px rgba(15, 21, 30, 0.2)",
  },
  rank: { minWidth: 20 },
  text: { flex: 1 },
});
