import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { LIMITED_FONT_SCALE, spacing } from "@/theme/tokens";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface DetailHeaderProps {
  title?: string;
  actions?: ReactNode;
  backIcon?: "arrow-left" | "close";
  onBack?: () => void;
}

/** A screen opened by a deep link has no history, so it returns to the Hunt tab. */
function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function DetailHeader({
  title,
  actions,
  backIcon = "arrow-left",
  onBack = navigateBack,
}: DetailHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <IconButton
        icon={backIcon}
        accessibilityLabel={backIcon === "close" ? "Close" : "Back"}
        onPress={onBack}
      />
      <View style={styles.title}>
        {title ? (
          <Text variant="titleLarge" role="heading" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {title}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
});
