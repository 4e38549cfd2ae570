import { type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { BottleIllustration } from "@/components/bottle/BottleIllustration";
import { GradientBackground } from "@/components/GradientBackground";
import { Text } from "@/components/Text";
import { formatPrice } from "@/lib/format";
import { brand, fontFamily, spacing } from "@/theme/tokens";

const WALL_COLORS = { topColor: "#2A211A", bottomColor: "#4A3625" };
const SHELF_COLOR = "#8A6A43";
const BOTTLE_HEIGHT = 114;

const SHELF_BOTTLES = [
  { brand: "Eagle Rare", category: "bourbon", capColor: "#3A3A40", priceCents: 4499 },
  { brand: "Buffalo Trace", category: "bourbon", capColor: "#2F5D3F", priceCents: 2799 },
  { brand: "Weller", category: "bourbon", capColor: "#7A1F26", priceCents: 5999 },
  { brand: "Sazerac", category: "rye", capColor: "#24456F", priceCents: 3299 },
] as const;

/** Shows how to frame a shelf: straight on, with the price tags in view. */
export function ShelfIllustration(): ReactNode {
  return (
    <View aria-hidden>
      <GradientBackground {...WALL_COLORS} />
      <View style={[styles.row, styles.bottles]}>
        {SHELF_BOTTLES.map((bottle) => (
          <BottleIllustration
            key={bottle.brand}
            bottle={bottle}
            capColor={bottle.capColor}
            height={BOTTLE_HEIGHT}
          />
        ))}
      </View>
      <View style={[styles.row, styles.shelf]}>
        {SHELF_BOTTLES.map((bottle) => (
          <Text key={bottle.brand} variant="labelSmall" allowFontScaling={false} style={styles.tag}>
            {formatPrice(bottle.priceCents)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "space-around" },
  bottles: { paddingTop: spacing.lg, marginBottom: -2 },
  shelf: { paddingVertical: 5, backgroundColor: SHELF_COLOR },
  tag: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    backgroundColor: brand.white,
    color: brand.navyDeep,
    fontFamily: fontFamily.bold,
  },
});
