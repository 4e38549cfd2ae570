import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/Avatar";
import { Text } from "@/components/Text";
import { useMe } from "@/hooks/use-me";
import { formatCount } from "@/lib/format";
import { brand, radius, spacing } from "@/theme/tokens";

const monthFormat = new Intl.DateTimeFormat("en-US", { month: "short", year: "numeric" });

export function ProfileCard(): ReactElement {
  const { handle, role, points, createdAt } = useMe();

  return (
    <View style={styles.card}>
      <View style={styles.avatarRing}>
        <Avatar handle={handle} size={64} />
      </View>
      <View style={styles.text}>
        <Text variant="titleMedium" role="heading" style={styles.handle}>
          @{handle}
        </Text>
        <Text variant="headlineMedium" style={styles.points}>
          {formatCount(points, "point")}
        </Text>
        <Text variant="bodySmall" style={styles.details}>
          {role === "moderator" ? "Moderator" : "Hunter"} · joined{" "}
          {monthFormat.format(new Date(createdAt))}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: 20,
    borderRadius: radius.card,
    backgroundColor: brand.navy,
  },
  avatarRing: { borderWidth: 3, borderRadius: radius.full, borderColor: brand.amber },
  text: { flex: 1, gap: 2 },
  handle: { color: brand.white },
  points: { color: brand.amber },
  details: { color: brand.mist },
});
