import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme/tokens";
import { Button } from "./Button";
import { Text } from "./Text";

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void; accessibilityLabel?: string };
  note?: string;
}

export function SectionHeader({ title, action, note }: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <Text variant="titleLarge" role="heading" style={styles.title}>
        {title}
      </Text>
      {note ? <Text variant="bodySmall">{note}</Text> : null}
      {action && <Button variant="text" isCompact style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
  },
  title: { flex: 1 },
  // Negative margins keep the 44-point target from adding height or indenting the label.
  action: { marginVertical: -9, marginRight: -spacing.sm },
});
