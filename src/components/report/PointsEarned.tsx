import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Circle } from "@/components/Circle";
import { Text } from "@/components/Text";
import { useMe } from "@/hooks/use-me";
import { brand, radius } from "@/theme/tokens";

const DURATION_MS = 2000;
/** Fractions of the duration: the medal pops in, settles, holds, and then floats away. */
const KEYFRAMES = [0, 0.1, 0.16, 0.82, 1];

function Medal({ points }: { points: number }): ReactNode {
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), KEYFRAMES, [0, 1, 1, 1, 0]),
    transform: [
      { translateY: interpolate(progress.get(), KEYFRAMES, [0, 0, 0, 0, -48]) },
      { scale: interpolate(progress.get(), KEYFRAMES, [0.4, 1.1, 1, 1, 0.8]) },
    ],
  }));
  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear }));
  }, [progress]);

  return (
    <Animated.View aria-hidden style={[styles.medal, { marginTop: insets.top }, animatedStyle]}>
      <Circle size={120} backgroundColor={brand.amber}>
        <Text variant="displaySmall" color="onAccent" allowFontScaling={false}>
          +{points}
        </Text>
        <Text variant="labelMedium" color="onAccent" allowFontScaling={false}>
          pts
        </Text>
      </Circle>
    </Animated.View>
  );
}

/** Celebrates a rise in the user's points. It is decorative: the toast says the same in words. */
export function PointsEarned(): ReactNode {
  const { points } = useMe();
  const [change, setChange] = useState({ points, earnedPoints: 0 });
  if (points !== change.points) setChange({ points, earnedPoints: points - change.points });
  return change.earnedPoints > 0 && <Medal key={points} points={change.earnedPoints} />;
}

const styles = StyleSheet.create({
  medal: {
    position: "absolute",
    top: 96,
    alignSelf: "center",
    pointerEvents: "none",
    borderWidth: 4,
    borderColor: brand.cream,
    borderRadius: radius.full,
    boxShadow: `0 8px 24px ${brand.navyDeep}80`,
  },
});
