import type { ReactNode } from "react";
import { View } from "react-native";
import { Skeleton } from "@/components/Skeleton";
import { radius, spacing } from "@/theme/tokens";

export function SightingSkeleton(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={{ gap: spacing.md }}>
      <Skeleton height={200} borderRadius={radius.card} />
      <Skeleton width="65%" height={24} />
      <Skeleton width="50%" height={12} />
      <Skeleton width="30%" height={22} borderRadius={radius.full} />
      <Skeleton height={66} borderRadius={radius.card} />
      <Skeleton height={136} borderRadius={radius.card} />
    </View>
  );
}
