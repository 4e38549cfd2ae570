import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { BottleThumbnail } from "@/components/bottle/BottleThumbnail";
import { Card } from "@/components/Card";
import { Circle } from "@/components/Circle";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { useIsShort } from "@/hooks/use-is-short";
import type { PhotoMode } from "@/lib/api/generated";
import { MAX_ITEM_COUNTS, MODE_LABELS } from "@/lib/review/photo-modes";
import { brand, spacing } from "@/theme/tokens";
import { ShelfIllustration } from "./ShelfIllustration";

const MODE_HINTS: Record<PhotoMode, string> = {
  shelf: `Up to ${MAX_ITEM_COUNTS.shelf} bottles, price tags in view.`,
  single: "Fill the frame with the label.",
};

const SINGLE_BOTTLE = { brand: "Fortaleza", category: "tequila" } as const;

interface ModeCardsProps {
  /** The mode whose photo is being taken or saved. */
  pendingMode: PhotoMode | undefined;
  onSelect: (mode: PhotoMode) => void;
}

function ModeCard({
  mode,
  pendingMode,
  onSelect,
}: ModeCardsProps & { mode: PhotoMode }): ReactNode {
  const hasIllustration = !useIsShort();

  function selectMode(): void {
    if (!pendingMode) onSelect(mode);
  }

  return (
    <Card
      isPadded={false}
      accessibilityLabel={`${MODE_LABELS[mode]}. ${MODE_HINTS[mode]}`}
      onPress={selectMode}
    >
      {mode === "shelf" && hasIllustration && <ShelfIllustration />}
      <View style={styles.row}>
        {mode === "single" && hasIllustration && <BottleThumbnail bottle={SINGLE_BOTTLE} />}
        <View style={styles.text}>
          <Text variant="titleLarge">{MODE_LABELS[mode]}</Text>
          <Text variant="bodySmall">{MODE_HINTS[mode]}</Text>
        </View>
        <Circle size={48} backgroundColor={brand.amber}>
          {mode === pendingMode ? (
            <ActivityIndicator size={20} color={brand.navyDeep} />
          ) : (
            <Icon name="camera" size={24} color="onAccent" />
          )}
        </Circle>
      </View>
    </Card>
  );
}

/** The two ways to open the camera. */
export function ModeCards(props: ModeCardsProps): ReactNode {
  return (
    <>
      <ModeCard mode="shelf" {...props} />
      <ModeCard mode="single" {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  text: { flex: 1 },
});
