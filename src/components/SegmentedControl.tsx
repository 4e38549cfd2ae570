import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useIsNarrow } from "@/hooks/use-is-narrow";
import { MIN_TOUCH_TARGET, radius, spacing } from "@/theme/tokens";
import type { SingleChoiceProps } from "./single-choice";
import { Text } from "./Text";

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactNode {
  const { colors } = useAppTheme();
  // Segments are equal unless that would break a label.
  const flexBasis = useIsNarrow() ? "auto" : 0;
  return (
    <View
      role="tablist"
      aria-label={accessibilityLabel}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <TouchableRipple
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            borderless
            style={[
              styles.segment,
              { flexBasis, borderColor: colors.surfaceVariant },
              isSelected && { backgroundColor: colors.selectedSegment },
            ]}
          >
            <Text
              variant="titleSmall"
              color={isSelected ? "onSurface" : "onSurfaceVariant"}
              align="center"
            >
              {option.label}
            </Text>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", flexWrap: "wrap", borderRadius: radius.sheet },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: "center",
    padding: spacing.xs,
    borderWidth: 3,
    borderRadius: radius.sheet,
  },
});
