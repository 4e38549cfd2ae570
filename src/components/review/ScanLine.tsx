import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { brand } from "@/theme/tokens";

const SWEEP_DURATION_MS = 1400;
const START_PERCENT = 8;
const END_PERCENT = 92;

/** Sweeps over the photo while it is being read. Reanimated holds it still for reduced motion. */
export function ScanLine(): ReactNode {
  const topPercent = useSharedValue(START_PERCENT);
  const sweepStyle = useAnimatedStyle(() => ({ top: `${topPercent.get()}%` }));
  useEffect(() => {
    topPercent.set(withRepeat(withTiming(END_PERCENT, { duration: SWEEP_DURATION_MS }), -1, true));
  }, [topPercent]);

  return (
    <View style={styles.scrim}>
      <Animated.View style={[styles.line, sweepStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: "absolute", inset: 0, backgroundColor: `${brand.navyDeep}40` },
  line: { height: 2, backgroundColor: brand.amber, boxShadow: `0 0 14px 4px ${brand.amber}99` },
});
