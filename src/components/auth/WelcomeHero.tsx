import { useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BottleIllustration } from "@/components/bottle/BottleIllustration";
import { GradientBackground } from "@/components/GradientBackground";
import { Logo } from "@/components/Logo";
import { Text } from "@/components/Text";
import { brand, LIMITED_FONT_SCALE, radius, spacing } from "@/theme/tokens";

const BOTTLES = [
  { brand: "L", category: "scotch", capColor: "#8A6A45", scale: 0.82 },
  { brand: "B", category: "bourbon", capColor: "#7A1F24", scale: 1 },
  { brand: "T", category: "tequila", capColor: "#3B6E48", scale: 0.82 },
] as const;

const MAX_BOTTLE_HEIGHT = 188;
const MIN_BOTTLE_HEIGHT = 72;
/** The part of an illustration's height that lies under the bottle's base. */
const BOTTLE_BASE_RATIO = 0.06;
const MIN_TALL_WINDOW_HEIGHT = 700;

/** Fills the height that the title and the sheet leave, and is empty if that is too little. */
function BottleRow(): ReactElement {
  const [availableHeight, setAvailableHeight] = useState(0);
  const height = Math.min(availableHeight, MAX_BOTTLE_HEIGHT);

  return (
    <View
      style={styles.bottleArea}
      onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}
    >
      {height >= MIN_BOTTLE_HEIGHT && (
        <View style={[styles.bottleRow, { bottom: -height * BOTTLE_BASE_RATIO }]}>
          {BOTTLES.map(({ capColor, scale, ...bottle }) => (
            <BottleIllustration
              key={bottle.brand}
              bottle={bottle}
              capColor={capColor}
              height={height * scale}
            />
          ))}
        </View>
      )}
    </View>
  );
}

export function WelcomeHero(): ReactElement {
  const insets = useSafeAreaInsets();
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;

  return (
    <View style={[styles.hero, { paddingTop: insets.top }]}>
      <GradientBackground topColor={brand.navyDeep} bottomColor={brand.navyLight} />
      <View style={styles.title}>
        <Logo size={isTall ? 92 : 56} />
        <Text
          variant={isTall ? "displayMedium" : "headlineLarge"}
          role="heading"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={styles.name}
        >
          Bluetick
        </Text>
        <Text
          variant="bodyLarge"
          align="center"
          style={styles.tagline}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {"Real shelves, real prices.\nFind the bottle you're chasing."}
        </Text>
      </View>
      <BottleRow />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, paddingBottom: radius.sheet, backgroundColor: brand.navy },
  title: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.lg,
  },
  name: { color: brand.cream },
  tagline: { color: brand.mist, paddingTop: spacing.xs },
  bottleArea: { flexGrow: 3 },
  bottleRow: {
    position: "absolute",
    left: 0,
    right: 0,
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "center",
  },
});
