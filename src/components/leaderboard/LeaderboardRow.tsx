import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar } from "@/components/Avatar";
import { Text } from "@/components/Text";
import { useAppTheme } from "@/hooks/use-app-theme";
import type { LeaderboardEntry } from "@/lib/api/generated";
import { describeEntry } from "@/lib/leaderboard";
import { radius, spacing } from "@/theme/tokens";

interface LeaderboardRowProps {
  entry: LeaderboardEntry;
  isFirst: boolean;
  isLast: boolean;
}

/** The list is virtualized, so each row draws its own part of the surrounding card. */
export function LeaderboardRow({ entry, isFirst, isLast }: LeaderboardRowProps): ReactNode {
  const { colors } = useAppTheme();
  const { rank, handle, points, isCurrentUser } = entry;
  return (
    <View
      accessible
      role="group"
      aria-label={describeEntry(entry)}
      style={[
        styles.row,
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
        {
          backgroundColor: isCurrentUser ? colors.tertiaryContainer : colors.surface,
          borderColor: colors.outlineVariant,
        },
      ]}
    >
      <Text
        variant="titleSmall"
        color={isCurrentUser ? "onTertiaryContainer" : "onSurfaceVariant"}
        style={styles.rank}
      >
        {rank}
      </Text>
      <Avatar handle={handle} size={34} />
      <Text variant="labelLarge" style={styles.handle}>
        {isCurrentUser ? "You" : handle}
      </Text>
      <Text variant="price">{points.toLocaleString("en-US")}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  rank: { minWidth: 20, fontVariant: ["tabular-nums"] },
  handle: { flex: 1 },
});
