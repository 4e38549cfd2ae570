import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useMe } from "@/hooks/use-me";
import { LIMITED_FONT_SCALE, MIN_TOUCH_TARGET, PRESSED_OPACITY, spacing } from "@/theme/tokens";
import { Avatar } from "./Avatar";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  subtitleIcon?: IconName;
  /** Makes the subtitle a link. */
  onSubtitlePress?: () => void;
}

export function TabHeader({
  title,
  subtitle,
  subtitleIcon,
  onSubtitlePress,
}: TabHeaderProps): ReactNode {
  const { handle } = useMe();
  const subtitleColor = onSubtitlePress ? "secondary" : "onSurfaceVariant";
  const subtitleLine = subtitle ? (
    <View style={styles.subtitle}>
      {subtitleIcon && <Icon name={subtitleIcon} size={14} color={subtitleColor} />}
      <Text
        variant="bodySmall"
        color={subtitleColor}
        style={styles.subtitleText}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      >
        {subtitle}
      </Text>
      {onSubtitlePress && <Icon name="chevron-right" size={16} color={subtitleColor} />}
    </View>
  ) : null;

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text variant="headlineLarge" role="heading" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {title}
        </Text>
        {onSubtitlePress ? (
          <Pressable
            role="link"
            onPress={onSubtitlePress}
            style={({ pressed }) => [styles.link, pressed && styles.pressed]}
          >
            {subtitleLine}
          </Pressable>
        ) : (
          subtitleLine
        )}
      </View>
      <Pressable
        role="button"
        aria-label="Profile"
        onPress={() => router.push("/profile")}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <Avatar handle={handle} size={MIN_TOUCH_TARGET} />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: 20,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1, gap: 2 },
  subtitle: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  subtitleText: { flexShrink: 1 },
  // The padding gives a 44-point target and the margin cancels its effect on the layout.
  link: { paddingVertical: 13, marginVertical: -13 },
  pressed: { opacity: PRESSED_OPACITY },
});
