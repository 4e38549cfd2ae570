import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { brand, spacing } from "@/theme/tokens";
import type { Tone } from "@/theme/tones";
import { Button } from "./Button";
import { Circle } from "./Circle";
import type { IconName } from "./Icon";
import { IconCircle } from "./IconCircle";
import { Logo } from "./Logo";
import { Text } from "./Text";

interface EmptyStateProps {
  title: string;
  message: string;
  /** Replaces the logo. */
  icon?: IconName;
  tone?: Tone;
  action?: { label: string; onPress: () => void; icon?: IconName };
  /** Secondary actions, under the main one. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  tone,
  action,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={[styles.illustration, icon && styles.icon]}>
        {icon ? (
          <IconCircle icon={icon} tone={tone} size={88} />
        ) : (
          <Circle size={136} backgroundColor={brand.navy}>
            <Logo size={96} />
          </Circle>
        )}
      </View>
      <Text variant="headlineSmall" role="heading" align="center">
        {title}
      </Text>
      <Text color="onSurfaceVariant" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, padding: spacing.md },
  illustration: { alignItems: "center", paddingBottom: spacing.sm },
  icon: { paddingTop: spacing.xl },
  message: { alignSelf: "center", width: "100%", maxWidth: 300 },
  action: { marginTop: spacing.sm },
});
