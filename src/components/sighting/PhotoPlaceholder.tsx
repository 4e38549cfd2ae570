import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { BottleIllustration, type IllustratedBottle } from "@/components/bottle/BottleIllustration";
import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { useAppTheme } from "@/hooks/use-app-theme";
import { radius, spacing } from "@/theme/tokens";

interface PhotoPlaceholderProps {
  bottle: IllustratedBottle;
  message: string;
  onRetry?: () => void;
}

export function PhotoPlaceholder({ bottle, message, onRetry }: PhotoPlaceholderProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors.surfaceVariant }]}>
      <BottleIllustration bottle={bottle} height={116} />
      <View style={styles.caption}>
        <Text variant="bodySmall">{message}</Text>
        {onRetry && (
          <Button
            label="Retry"
            accessibilityLabel="Retry the photo"
            variant="text"
            isCompact
            onPress={onRetry}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", paddingTop: spacing.lg, borderRadius: radius.card },
  caption: {
    minHeight: 40,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "center",
  },
});
