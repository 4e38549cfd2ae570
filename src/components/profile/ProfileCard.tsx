import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/Avatar";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { useMe } from "@/hooks/use-me";
import { formatCount } from "@/lib/format";
import { brand, LIMITED_FONT_SCALE, radius, spacing } from "@/theme/tokens";

const monthFormat = new Intl.DateTimeFormat("en-US", { month: "long", year: "numeric" });

export function ProfileCard(): ReactElement {
  const { handle, points, createdAt } = useMe();

  return (
    <View style={styles.card}>
      <View style={styles.avatarRing}>
        <Avatar handle={handle} size={60} />
      </View>
      <Text
        variant="titleLarge"
        role="heading"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        align="center"
        style={styles.handle}
      >
        @{handle}
      </Text>
      <Text variant="bodySmall" align="center" style={styles.details}>
        Hunting since {monthFormat.format(new Date(createdAt))}
      </Text>
      <View style={styles.points}>
        <Icon name="trophy" size={18} color="onAccent" />
        <Text variant="price" color="onAccent">
          {formatCount(points, "point")}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: "center",
    paddingHorizontal: spacing.md,
    paddingVertical: 20,
    borderRadius: radius.card,
    backgroundColor: brand.navy,
  },
  avatarRing: {
    marginBottom: spacing.sm,
    borderWidth: 3,
    borderRadius: radius.full,
    borderColor: brand.amber,
  },
  handle: { color: brand.white },
  details: { color: brand.mist },
  points: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginTop: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    borderRadius: radius.full,
    backgroundColor: brand.amber,
  },
});
