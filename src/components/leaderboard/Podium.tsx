import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { LeaderboardEntry } from "@/lib/api/generated";
import { brand, radius, spacing } from "@/theme/tokens";
import { PodiumColumn } from "./PodiumColumn";

/** The entries' indexes from left to right: the leader stands in the middle. */
const COLUMN_ORDER = [1, 0, 2];

export const PODIUM_ENTRY_COUNT = COLUMN_ORDER.length;

export function Podium({ entries }: { entries: LeaderboardEntry[] }): ReactNode {
  return (
    <View style={styles.podium}>
      {COLUMN_ORDER.map((index) => (
        <PodiumColumn key={index} entry={entries[index]} rank={entries[index]?.rank ?? index + 1} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  podium: {
    flexDirection: "row",
    alignItems: "flex-end",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    borderRadius: radius.card,
    backgroundColor: brand.navy,
    overflow: "hidden",
  },
});
