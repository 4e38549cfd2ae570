import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAppTheme } from "@/hooks/use-app-theme";
import { radius, spacing } from "@/theme/tokens";
import { TONES, type Tone } from "@/theme/tones";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface NoticeProps {
  tone?: Tone;
  icon: IconName;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** An inline banner. */
export function Notice({ tone = "aging", icon, title, message, action }: NoticeProps): ReactNode {
  const { colors } = useAppTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View
      role={tone === "error" ? "alert" : "status"}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={18} color={foreground} />
      <View style={styles.text}>
        {title ? (
          <Text variant="labelMedium" color={foreground}>
            {title}
          </Text>
        ) : null}
        <Text variant="bodySmall" color={foreground}>
          {message}
        </Text>
      </View>
      {action && <Button variant="text" isCompact {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radius.field,
  },
  text: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
    paddingVertical: 10,
  },
});
