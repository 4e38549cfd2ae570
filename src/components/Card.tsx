import type { ReactNode } from "react";
import {
  StyleSheet,
  View,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { TouchableRipple } from "react-native-paper";
import { useAppTheme } from "@/hooks/use-app-theme";
import { radius, spacing } from "@/theme/tokens";

export type AccessibilityActionProps = Pick<
  AccessibilityProps,
  "accessibilityActions" | "onAccessibilityAction"
>;

interface PressProps extends AccessibilityActionProps {
  onPress: () => void;
  onLongPress?: () => void;
  accessibilityLabel: string;
}

type CardProps = (PressProps | { onPress?: undefined }) & {
  children: ReactNode;
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Card({ children, isPadded = true, style, ...pressProps }: CardProps): ReactNode {
  const { colors } = useAppTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
    isPadded && styles.padded,
    style,
  ];
  if (!pressProps.onPress) return <View style={cardStyle}>{children}</View>;

  return (
    <TouchableRipple role="button" borderless style={cardStyle} {...pressProps}>
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: "hidden",
    boxShadow: "0 1px 2px rgba(23, 32, 44, 0.06)",
  },
  padded: { padding: spacing.lg },
});
