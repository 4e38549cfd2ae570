import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useAppTheme } from "@/hooks/use-app-theme";
import { fontFamily, MIN_TOUCH_TARGET, PRESSED_OPACITY, radius, spacing } from "@/theme/tokens";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  role?: "button" | "radio" | "checkbox";
  accessibilityLabel?: string;
}

/** The visible pill is 36 points high inside a 44-point touch target. */
export function Chip({
  label,
  onPress,
  isSelected = false,
  role = "button",
  icon = role === "checkbox" && isSelected ? "check" : undefined,
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const { colors } = useAppTheme();
  const color = isSelected ? "onPrimary" : "onSurface";
  const pillColors = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };

  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && { opacity: PRESSED_OPACITY }]}
    >
      <View style={[styles.pill, pillColors]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="titleSmall" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_TARGET, maxWidth: "100%", paddingVertical: spacing.xs },
  pill: {
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.sheet,
  },
  label: { flexShrink: 1, fontFamily: fontFamily.medium },
});
