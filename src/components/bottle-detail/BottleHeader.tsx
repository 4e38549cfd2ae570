import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";
import { Badge } from "@/components/Badge";
import { BottleThumbnail } from "@/components/bottle/BottleThumbnail";
import { Text } from "@/components/Text";
import type { BottleDetail } from "@/lib/api/generated";
import { formatBottleFacts } from "@/lib/bottle-facts";
import { MOTION_DURATION_MS, spacing } from "@/theme/tokens";

const LONG_NAME_LENGTH = 32;

export function BottleHeader({
  bottle,
  action,
}: {
  bottle: BottleDetail;
  action: ReactNode;
}): ReactNode {
  const { name, isAllocated, huntItem } = bottle;
  return (
    <View style={styles.header}>
      <BottleThumbnail bottle={bottle} width="28%" height={128} />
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
  facts: { flex: 1, justifyContent: "flex-end", gap: 2 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  action: { paddingTop: spacing.sm },
});
