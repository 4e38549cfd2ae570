import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "@/theme/tokens";
import { Text } from "./Text";

/** The line under a field: its error, or else its hint. */
export function FieldMessage({ error, hint }: { error?: string; hint?: string }): ReactNode {
  if (error) {
    return (
      <Text
        variant="bodySmall"
        color="error"
        role="alert"
        aria-live="polite"
        style={styles.message}
      >
        {error}
      </Text>
    );
  }
  return hint ? (
    <Text variant="bodySmall" style={styles.message}>
      {hint}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
});
