import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { FAB } from "react-native-paper";
import { useAppTheme } from "@/hooks/use-app-theme";
import { spacing } from "@/theme/tokens";

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

interface FloatingAddButtonProps {
  label: string;
  onPress: () => void;
}

export function FloatingAddButton({ label, onPress }: FloatingAddButtonProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <FAB
      icon="plus"
      label={label}
      onPress={onPress}
      color={colors.onPrimary}
      style={[styles.button, { backgroundColor: colors.primary }]}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: "absolute", right: spacing.lg, bottom: spacing.lg },
});
