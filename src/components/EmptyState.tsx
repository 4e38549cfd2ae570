import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsShort } from "@/hooks/use-is-short";
import { brand, spacing } from "@/theme/tokens";
import type { Tone } from "@/theme/tones";
import { Button } from "./Button";
import { Circle } from "./Circle";
import type { IconName } from "./Icon";
import { IconCircle } from "./IconCircle";
import { Logo } from "./Logo";
import { Text } from "./Text";

const ICON_CIRCLE_SIZE = 88;
const LOGO_CIRCLE_SIZE = 136;
const LOGO_SIZE_RATIO = 0.7;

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
  const logoCircleSize = useIsShort() ? ICON_CIRCLE_SIZE : LOGO_CIRCLE_SIZE;
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        {icon ? (
          <IconCircle icon={icon} tone={tone} size={ICON_CIRCLE_SIZE} />
        ) : (
          <Circle size={logoCircleSize} backgroundColor={brand.navy}>
            <Logo size={logoCircleSize * LOGO_SIZE_RATIO} />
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
  container: { flexGrow: 1, justifyContent: "center", gap: spacing.sm, padding: spacing.md },
  illustration: { alignItems: "center", paddingBottom: spacing.sm },
  message: { alignSelf: "center", width: "100%", maxWidth: 300 },
  action: { marginTop: spacing.sm },
});
