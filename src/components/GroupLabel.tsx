import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "@/theme/tokens";
import { Text } from "./Text";

/** The small heading over a group of rows, such as "Today". */
export function GroupLabel({ children }: PropsWithChildren): ReactNode {
  return (
    <Text variant="labelMedium" color="onSurfaceVariant" role="heading" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs, marginBottom: -spacing.xs },
});
