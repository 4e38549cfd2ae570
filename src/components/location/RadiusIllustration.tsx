import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { BottleIllustration } from "@/components/bottle/BottleIllustration";
import { Circle } from "@/components/Circle";
import { Logo } from "@/components/Logo";
import { brand, radius } from "@/theme/tokens";

const RINGS = [
  { size: 380, opacity: 0.25 },
  { size: 270, opacity: 0.45 },
  { size: 160, opacity: 1 },
];

const BOTTLES = [
  { brand: "B", category: "bourbon", position: { left: "13%", top: "12%" } },
  { brand: "T", category: "tequila", position: { right: "9%", top: "20%" } },
  { brand: "L", category: "scotch", position: { right: "21%", bottom: "7%" } },
] as const;

/** The hound at the center of its alert radius, with bottles around it. */
export function RadiusIllustration(): ReactElement {
  return (
    <View style={styles.frame} aria-hidden>
      {RINGS.map(({ size, opacity }) => (
        <View key={size} style={[styles.ring, { width: size, height: size, opacity }]} />
      ))}
      <Circle size={88} backgroundColor={brand.navyDeep}>
        <Logo size={62} />
      </Circle>
      {BOTTLES.map(({ position, ...bottle }) => (
        <View key={bottle.brand} style={[styles.bottle, position]}>
          <Circle size={56} backgroundColor={brand.cream}>
            <BottleIllustration bottle={bottle} height={44} />
          </Circle>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 208,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.sheet,
    backgroundColor: brand.navy,
  },
  ring: { position: "absolute", borderRadius: radius.full, backgroundColor: brand.navyLight },
  bottle: { position: "absolute" },
});
