import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAppTheme } from "@/hooks/use-app-theme";
import { radius, spacing } from "@/theme/tokens";
import { TONES, type Tone } from "@/theme/tones";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

export interface PillProps {
  tone: Tone;
  label: string;
  icon?: IconName;
}

export function Pill({ tone, label, icon }: PillProps): ReactNode {
  const { colors } = useAppTheme();
  const { foreground, background } = TONES[tone];
  return (
    // The outer row keeps the pill at its content width when the parent is a column.
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor: colors[background] }]}>
        {icon && <Icon name={icon} size={13} color={foreground} />}
        <Text variant="labelSmall" color={foreground} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: "row", maxWidth: "100%" },
  pill: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.field,
  },
  label: { flexShrink: 1 },
});
