import { useEffect, type ReactNode } from "react";
import type { DimensionValue } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { useAppTheme } from "@/hooks/use-app-theme";

const PULSE_DURATION_MS = 800;
const PULSE_OPACITY = 0.45;

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  borderRadius?: number;
}

/** Reanimated skips the pulse when the device asks for reduced motion. */
export function Skeleton({ width = "100%", height, borderRadius = 8 }: SkeletonProps): ReactNode {
  const { colors } = useAppTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[{ width, height, borderRadius, backgroundColor: colors.outlineVariant }, pulseStyle]}
    />
  );
}
