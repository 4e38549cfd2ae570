import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Circle } from "@/components/Circle";
import { Text } from "@/components/Text";
import { brand, fontFamily, radius } from "@/theme/tokens";

const SIZE = 22;
const OVERHANGS = { inside: 6, outside: 17 };

interface BoxNumberProps {
  number: number;
  needsAttention: boolean;
  placement: keyof typeof OVERHANGS;
}

/** Sits on the top left corner of a box on the photo, and of that box's crop. */
export function BoxNumber({ number, needsAttention, placement }: BoxNumberProps): ReactNode {
  const offset = -OVERHANGS[placement];
  return (
    <View style={[styles.badge, { top: offset, left: offset }]}>
      <Circle size={SIZE} backgroundColor={needsAttention ? brand.amber : brand.white}>
        <Text variant="labelSmall" allowFontScaling={false} style={styles.number}>
          {number}
        </Text>
      </Circle>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    borderRadius: radius.full,
    boxShadow: `0 1px 3px ${brand.navyDeep}66`,
  },
  number: { color: brand.navyDeep, fontFamily: fontFamily.bold },
});
