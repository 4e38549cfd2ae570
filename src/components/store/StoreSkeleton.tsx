import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Skeleton } from "@/components/Skeleton";
import { SkeletonList } from "@/components/SkeletonList";
import { radius, spacing } from "@/theme/tokens";

export function StoreSkeleton(): ReactNode {
  return (
    <View style={styles.screen}>
      <View style={styles.header}>
        <Skeleton width={56} height={56} borderRadius={radius.full} />
        <View style={styles.lines}>
          <Skeleton width="75%" height={24} />
          <Skeleton width="45%" height={12} />
        </View>
      </View>
      <Skeleton height={108} borderRadius={radius.card} />
      <Skeleton height={50} borderRadius={radius.full} />
      <Skeleton width="40%" height={20} />
      <SkeletonList count={3} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { gap: spacing.lg },
  header: { flexDirection: "row", alignItems: "center", gap: 14 },
  lines: { flex: 1, gap: spacing.sm },
});
