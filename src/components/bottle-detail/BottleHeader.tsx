import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";
import { Badge } from "@/components/Badge";
import { BottleIllustration } from "@/components/bottle/BottleIllustration";
import { Text } from "@/components/Text";
import { useAppTheme } from "@/hooks/use-app-theme";
import type { BottleDetail } from "@/lib/api/generated";
import { formatBottleFacts } from "@/lib/bottle-facts";
import { LIMITED_FONT_SCALE, MOTION_DURATION_MS, radius, spacing } from "@/theme/tokens";

const LONG_NAME_LENGTH = 32;

export function BottleHeader({
  bottle,
  action,
}: {
  bottle: BottleDetail;
  action: ReactNode;
}): ReactNode {
  const { name, isAllocated, huntItem } = bottle;
  const { colors } = useAppTheme();
  return (
    <View style={styles.header}>
      <View style={[styles.tile, { backgroundColor: colors.surfaceVariant }]}>
        <BottleIllustration bottle={bottle} height={112} />
      </View>
      <View style={styles.facts}>
        <View style={styles.badges}>
          {isAllocated && <Badge kind="allocated" />}
          {huntItem && (
            <Animated.View key={huntItem.status} entering={ZoomIn.duration(MOTION_DURATION_MS)}>
              <Badge kind={huntItem.status} />
            </Animated.View>
          )}
        </View>
        <Text
          variant={name.length < LONG_NAME_LENGTH ? "headlineMedium" : "titleLarge"}
          role="heading"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {name}
        </Text>
        <Text variant="bodySmall">{formatBottleFacts(bottle)}</Text>
        <View style={styles.action}>{action}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", gap: spacing.lg },
  tile: {
    width: "28%",
    maxHeight: 200,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  facts: { flex: 1, justifyContent: "flex-end", gap: 2 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  action: { paddingTop: spacing.sm },
});
