import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAppTheme } from "@/hooks/use-app-theme";
import { radius } from "@/theme/tokens";

interface FieldOutlineProps {
  isFocused: boolean;
  hasError: boolean;
}

/** Overlays the field, so that the thicker focused border does not shift its text. */
export function FieldOutline({ isFocused, hasError }: FieldOutlineProps): ReactNode {
  const { colors } = useAppTheme();
  const validColor = isFocused ? colors.primary : colors.outline;
  return (
    <View
      style={[
        styles.outline,
        {
          borderWidth: isFocused || hasError ? 2 : 1,
          borderColor: hasError ? colors.error : validColor,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  outline: { position: "absolute", inset: 0, borderRadius: radius.field, pointerEvents: "none" },
});
