import type { ReactNode } from "react";
import { StyleSheet, View, type DimensionValue } from "react-native";
import { useAppTheme } from "@/hooks/use-app-theme";
import { radius } from "@/theme/tokens";
import { BottleIllustration, type IllustratedBottle } from "./BottleIllustration";

const ILLUSTRATION_HEIGHT_RATIO = 0.84;

interface BottleThumbnailProps {
  bottle: IllustratedBottle;
  width?: DimensionValue;
  height?: number;
}

export function BottleThumbnail({
  bottle,
  width = 58,
  height = 74,
}: BottleThumbnailProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View
      aria-hidden
      style={[styles.tile, { width, height, backgroundColor: colors.surfaceVariant }]}
    >
      <BottleIllustration bottle={bottle} height={height * ILLUSTRATION_HEIGHT_RATIO} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", borderRadius: radius.field },
});
