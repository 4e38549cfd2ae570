import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Skeleton } from "@/components/Skeleton";
import { SkeletonList } from "@/components/SkeletonList";
import { MIN_TOUCH_TARGET, radius, spacing } from "@/theme/tokens";

export function BottleSkeleton(): ReactNode {
  return (
    <View style={styles.screen}>
      <View style={styles.header}>
        <Skeleton width="28%" height={128} borderRadius={radius.field} />
        <View style={styles.lines}>
          <Skeleton width="85%" height={24} />
          <Skeleton width="65%" height={12} />
          <Skeleton height={MIN_TOUCH_TARGET} borderRadius={radius.full} />
        </View>
      </View>
      <Skeleton height={120} borderRadius={radius.card} />
      <Skeleton width="50%" height={20} />
      <SkeletonList shape="row" count={3} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { gap: spacing.lg },
  header: { flexDirection: "row", alignItems: "flex-end", gap: spacing.lg },
  lines: { flex: 1, gap: spacing.md },
});
