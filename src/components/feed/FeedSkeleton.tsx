import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/Card";
import { Skeleton } from "@/components/Skeleton";
import { SkeletonList } from "@/components/SkeletonList";
import { radius, spacing } from "@/theme/tokens";
import { RARE_FIND_CARD_WIDTH } from "./RareFindCard";

export function FeedSkeleton(): ReactNode {
  return (
    <View style={styles.skeleton}>
      <Skeleton width="55%" height={22} />
      <View style={styles.carousel}>
        {[0, 1, 2].map((index) => (
          <Card key={index} style={styles.card}>
            <Skeleton height={122} borderRadius={radius.field} />
            <Skeleton width="85%" height={16} />
            <Skeleton width="65%" height={12} />
            <Skeleton width="45%" height={20} />
          </Card>
        ))}
      </View>
      <Skeleton width="35%" height={22} />
      <SkeletonList count={2} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg, paddingTop: spacing.xs },
  carousel: { flexDirection: "row", gap: spacing.md, marginRight: -spacing.lg, overflow: "hidden" },
  card: { width: RARE_FIND_CARD_WIDTH, gap: spacing.sm, padding: spacing.sm },
});
