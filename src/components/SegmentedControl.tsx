import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { useAppTheme } from "@/hooks/use-app-theme";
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
              { borderColor: colors.surfaceVariant },
              isSelected && { backgroundColor: colors.surface },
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
  track: { flexDirection: "row", borderRadius: radius.sheet },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: "center",
    padding: spacing.xs,
    borderWidth: 3,
    borderRadius: radius.sheet,
  },
});
