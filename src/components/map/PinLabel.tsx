import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";

import { brand, fontFamily, MIN_TOUCH_TARGET, radius, spacing } from "@/theme/tokens";

interface PinLabelProps {
  label: string;
  isSelected: boolean;
}

/** The map is light in both themes, so its markers use the brand's colors. */
export function PinLabel({ label, isSelected }: PinLabelProps): ReactElement {
  return (
    <View style={styles.touchTarget}>
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Text
          maxFontSizeMultiplier={1.3}
          numberOfLines={1}
          style={[styles.label, isSelected && styles.selectedLabel]}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    justifyContent: "center",
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.xs,
  },
  pill: {
    backgroundColor: brand.white,
    borderRadius: radius.full,
    boxShadow: `0 1px 4px ${brand.navyDeep}59`,
    maxWidth: 160,
    paddingHorizontal: 10,
    paddingVertical: 5,
  },
  selectedPill: { backgroundColor: brand.navy },
  label: {
    color: brand.navyDeep,
    fontFamily: fontFamily.bold,
    fontSize: 13,
    lineHeight: 18,
    textAlign: "center",
  },
  selectedLabel: { color: brand.white },
});
