import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import type { ColorName } from "@/theme/themes";
import { PRESSED_OPACITY, spacing } from "@/theme/tokens";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Rendered outside the pressable area, so it can be a control of its own. */
  trailing?: ReactNode;
  /** Rendered under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  /** Defaults to the row's text. */
  accessibilityLabel?: string;
  titleColor?: ColorName;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  children,
  onPress,
  accessibilityLabel,
  titleColor,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text variant="titleMedium" color={titleColor}>
          {title}
        </Text>
        {subtitle ? <Text variant="bodySmall">{subtitle}</Text> : null}
        {children}
      </View>
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Pressable
          role="button"
          aria-label={accessibilityLabel}
          onPress={() => onPress()}
          style={({ pressed }) => [styles.content, pressed && { opacity: PRESSED_OPACITY }]}
        >
          {content}
          {!trailing && <Icon name="chevron-right" color="onSurfaceVariant" />}
        </Pressable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm, paddingHorizontal: 14 },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 2 },
});
