import { useId, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { useAppTheme } from "@/hooks/use-app-theme";
import { brand } from "@/theme/tokens";

const TRACK_HEIGHT = 8;
const MARKER_SIZE = 18;
const LOW_PRICE_COLOR = "#46A57B";
const HIGH_PRICE_COLOR = "#C8553D";

/** Decorative. `markerFraction` is 0 at the lowest price and 1 at the highest. */
export function PriceScale({ markerFraction }: { markerFraction: number }): ReactNode {
  const { colors } = useAppTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.scale}>
      <View style={styles.track}>
        <Svg width="100%" height={TRACK_HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
              <Stop offset="0" stopColor={LOW_PRICE_COLOR} />
              <Stop offset="0.55" stopColor={brand.amber} />
              <Stop offset="1" stopColor={HIGH_PRICE_COLOR} />
            </LinearGradient>
          </Defs>
          <Rect
            width="100%"
            height={TRACK_HEIGHT}
            rx={TRACK_HEIGHT / 2}
            fill={`url(#${gradientId})`}
          />
        </Svg>
      </View>
      <View style={{ flexGrow: markerFraction }} />
      <View
        style={[styles.marker, { backgroundColor: colors.surface, borderColor: colors.primary }]}
      />
      <View style={{ flexGrow: 1 - markerFraction }} />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: "row" },
  track: { position: "absolute", left: 0, right: 0, top: (MARKER_SIZE - TRACK_HEIGHT) / 2 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderWidth: 4,
    borderRadius: MARKER_SIZE / 2,
  },
});
