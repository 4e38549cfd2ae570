import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Skeleton } from "@/components/Skeleton";
import { SkeletonList } from "@/components/SkeletonList";
import { radius, spacing } from "@/theme/tokens";

export function LeaderboardSkeleton(): ReactNode {
  return (
    <View style={styles.skeleton}>
      <Skeleton height={208} borderRadius={radius.card} />
      <SkeletonList shape="row" />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
