import Slider from "@react-native-community/slider";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconCircle } from "@/components/IconCircle";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useMe } from "@/hooks/use-me";
import { zRadiusMi } from "@/lib/api/generated/zod.gen";
import { formatRadius } from "@/lib/format";
import { MIN_TOUCH_TARGET, spacing } from "@/theme/tokens";

const MIN_RADIUS_MI = Number(zRadiusMi.minValue);
const MAX_RADIUS_MI = Number(zRadiusMi.maxValue);

interface RadiusSliderProps {
  radiusMi: number;
  /** Called at the end of a drag, not during it. */
  onChange: (radiusMi: number) => void;
}

export function RadiusSlider({ radiusMi, onChange }: RadiusSliderProps): ReactElement {
  const { colors } = useAppTheme();
  const { units } = useMe();
  const [draggedRadiusMi, setDraggedRadiusMi] = useState<number | null>(null);
  const shownRadiusMi = draggedRadiusMi ?? radiusMi;
  const radiusText = formatRadius(shownRadiusMi, units);

  return (
    <View>
      <ListRow
        title="Alert radius"
        subtitle="How far you'd go for a bottle"
        leading={<IconCircle icon="radar" />}
        trailing={<Text variant="price">{radiusText}</Text>}
      />
      <Slider
        accessibilityLabel="Alert radius"
        aria-valuemin={MIN_RADIUS_MI}
        aria-valuemax={MAX_RADIUS_MI}
        aria-valuenow={shownRadiusMi}
        aria-valuetext={radiusText}
        minimumValue={MIN_RADIUS_MI}
        maximumValue={MAX_RADIUS_MI}
        step={1}
        value={shownRadiusMi}
        onSlidingStart={setDraggedRadiusMi}
        // A screen reader changes the value without a drag.
        onValueChange={draggedRadiusMi === null ? onChange : setDraggedRadiusMi}
        onSlidingComplete={(value) => {
          setDraggedRadiusMi(null);
          onChange(value);
        }}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outlineVariant}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: {
    height: MIN_TOUCH_TARGET,
    marginHorizontal: spacing.lg,
    marginTop: -spacing.sm,
    marginBottom: spacing.xs,
  },
});
