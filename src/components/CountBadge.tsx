import type { ReactNode } from "react";
import { StyleSheet, type StyleProp, type TextStyle } from "react-native";
import { Badge } from "react-native-paper";
import { fontFamily } from "@/theme/tokens";

const SIZE = 18;
const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  /** Sets the offsets and colors. */
  style: StyleProp<TextStyle>;
}

/** A count on the corner of an icon. The enclosing control's label announces it. */
export function CountBadge({ count, style }: CountBadgeProps): ReactNode {
  if (count === 0) return null;
  return (
    <Badge aria-hidden size={SIZE} allowFontScaling={false} style={[styles.badge, style]}>
      {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
    </Badge>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    pointerEvents: "none",
    fontFamily: fontFamily.bold,
    fontSize: 11,
    // Paper divides its line height by the font scale, even without font scaling.
    lineHeight: SIZE,
  },
});
