import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { HunterAvatar } from "@/components/HunterAvatar";
import { CardSegment } from "@/components/CardSegment";
import { Text } from "@/components/Text";
import { useAppTheme } from "@/hooks/use-app-theme";
import type { LeaderboardEntry } from "@/lib/api/generated";
import { formatInteger } from "@/lib/format";
import { describeEntry } from "@/lib/leaderboard";
import { spacing } from "@/theme/tokens";

interface LeaderboardRowProps {
  entry: LeaderboardEntry;
  isFirst: boolean;
  isLast: boolean;
}

export function LeaderboardRow({ entry, ...segmentProps }: LeaderboardRowProps): ReactNode {
  const { colors } = useAppTheme();
  const { rank, userId, handle, points, isCurrentUser } = entry;
  return (
    <CardSegment {...segmentProps}>
      <View
        accessible
        role="group"
        aria-label={describeEntry(entry)}
        style={[styles.row, isCurrentUser && { backgroundColor: colors.tertiaryContainer }]}
      >
        <Text
          variant="titleSmall"
          color={isCurrentUser ? "onTertiaryContainer" : "onSurfaceVariant"}
          style={styles.rank}
        >
          {rank}
        </Text>
        <HunterAvatar userId={userId} handle={handle} size={34} />
        <Text variant="labelLarge" style={styles.handle}>
          {isCurrentUser ? "You" : handle}
        </Text>
        <Text variant="price">{formatInteger(points)}</Text>
      </View>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 9,
  },
  rank: { minWidth: 20, fontVariant: ["tabular-nums"] },
  handle: { flex: 1 },
});
