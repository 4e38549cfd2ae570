import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { HunterAvatar } from "@/components/HunterAvatar";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import type { LeaderboardEntry } from "@/lib/api/generated";
import { formatCount } from "@/lib/format";
import { describeEntry, formatOrdinal } from "@/lib/leaderboard";
import { addLineBreakHints } from "@/lib/line-breaks";
import { brand, LIMITED_FONT_SCALE, MOTION_DURATION_MS, radius, spacing } from "@/theme/tokens";

const AVATAR_SIZE = 54;
const RING_WIDTH = 3;
const RING_SIZE = AVATAR_SIZE + 2 * RING_WIDTH;

function getMedal(rank: number): { color: string; stepHeight: number } {
  if (rank === 1) return { color: brand.amber, stepHeight: 70 };
  if (rank === 2) return { color: brand.silver, stepHeight: 50 };
  return { color: brand.bronze, stepHeight: 40 };
}

interface PodiumColumnProps {
  rank: number;
  /** Undefined when the leaderboard has too few entries to fill this column. */
  entry: LeaderboardEntry | undefined;
}

export function PodiumColumn({ rank, entry }: PodiumColumnProps): ReactNode {
  const { color, stepHeight } = getMedal(rank);
  return (
    <Animated.View
      accessible
      role="group"
      aria-label={entry ? describeEntry(entry) : `${formatOrdinal(rank)}, up for grabs`}
      entering={FadeInDown.duration(MOTION_DURATION_MS)}
      style={styles.column}
    >
      {entry ? (
        <>
          {rank === 1 && (
            <View style={styles.crown}>
              <Icon name="crown" size={24} color="accent" />
            </View>
          )}
          <View style={[styles.ring, { borderColor: color }]}>
            <HunterAvatar userId={entry.userId} handle={entry.handle} size={AVATAR_SIZE} />
          </View>
          <Text
            variant="labelMedium"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            align="center"
            style={entry.isCurrentUser ? styles.ownHandle : styles.handle}
          >
            {entry.isCurrentUser ? "You" : addLineBreakHints(entry.handle)}
          </Text>
        </>
      ) : (
        <View style={[styles.ring, styles.emptyRing]} />
      )}
      <Text
        variant="bodySmall"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        align="center"
        style={styles.points}
      >
        {entry ? formatCount(entry.points, "pt") : "Up for grabs"}
      </Text>
      <View style={[styles.step, { minHeight: stepHeight }]}>
        <Text
          variant="headlineMedium"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          align="center"
          style={{ color }}
        >
          {rank}
        </Text>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: "center" },
  crown: { marginBottom: -spacing.xs },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    marginBottom: spacing.xs,
    borderWidth: RING_WIDTH,
    borderRadius: radius.full,
  },
  emptyRing: { borderWidth: 2, borderStyle: "dashed", borderColor: brand.mist, opacity: 0.4 },
  handle: { alignSelf: "stretch", color: brand.white },
  ownHandle: {
    paddingHorizontal: spacing.sm,
    borderRadius: radius.field,
    overflow: "hidden",
    color: brand.navyDeep,
    backgroundColor: brand.amber,
  },
  points: { color: brand.mist },
  step: {
    alignSelf: "stretch",
    marginTop: 6,
    paddingTop: spacing.xs,
    borderTopLeftRadius: radius.field,
    borderTopRightRadius: radius.field,
    backgroundColor: `${brand.white}1A`,
  },
});
