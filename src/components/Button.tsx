import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { ActivityIndicator, TouchableRipple } from "react-native-paper";
import { useAppTheme } from "@/hooks/use-app-theme";
import type { ColorName } from "@/theme/themes";
import { MIN_TOUCH_TARGET, radius, spacing } from "@/theme/tokens";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

type ButtonVariant = "primary" | "tonal" | "outlined" | "text" | "positive" | "danger";

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: "onPrimary", background: "primary" },
  tonal: { foreground: "secondary", background: "secondaryContainer" },
  outlined: { foreground: "onSurface" },
  text: { foreground: "secondary" },
  positive: { foreground: "fresh", background: "freshContainer" },
  danger: { foreground: "onError", background: "error" },
};

const ICON_SIZE = 18;
const RIPPLE_ALPHA_HEX = "29";

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses, so that a write cannot be sent twice. */
  isLoading?: boolean;
  isDisabled?: boolean;
  isCompact?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Built on TouchableRipple because Paper's Button truncates its label at large text sizes. */
export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isLoading = false,
  isDisabled = false,
  isCompact = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useAppTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  const color = isDisabled ? "onSurfaceDisabled" : foreground;

  return (
    <TouchableRipple
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      rippleColor={`${colors[color]}${RIPPLE_ALPHA_HEX}`}
      borderless
      style={[
        styles.button,
        isCompact && styles.compact,
        variant === "text" && styles.text,
        variant === "outlined" && {
          borderWidth: 1,
          borderColor: isDisabled ? colors.outlineVariant : colors.outline,
        },
        background && { backgroundColor: colors[isDisabled ? "surfaceDisabled" : background] },
        style,
      ]}
    >
      <View style={styles.content}>
        {isLoading && <ActivityIndicator size={ICON_SIZE} color={colors[color]} aria-hidden />}
        {!isLoading && icon && <Icon name={icon} size={ICON_SIZE} color={color} />}
        <Text
          variant={isCompact ? "titleSmall" : "labelLarge"}
          color={color}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.sheet,
  },
  compact: { minHeight: MIN_TOUCH_TARGET },
  text: { minHeight: MIN_TOUCH_TARGET, minWidth: MIN_TOUCH_TARGET, paddingHorizontal: spacing.sm },
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
});
