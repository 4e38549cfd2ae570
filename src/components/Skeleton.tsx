import type { ReactNode } from "react";
import type { DimensionValue } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { useAppTheme } from "@/hooks/use-app-theme";

const PULSE_ANIMATION = {
  animationName: { to: { opacity: 0.45 } },
  animationDuration: "800ms",
  animationDirection: "alternate",
  animationIterationCount: "infinite",
} as const;

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  borderRadius?: number;
}

export function Skeleton({ width = "100%", height, borderRadius = 8 }: SkeletonProps): ReactNode {
  const { colors } = useAppTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        { width, height, borderRadius, backgroundColor: colors.outlineVariant },
        !isMotionReduced && PULSE_ANIMATION,
      ]}
    />
  );
}
