import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Badge } from "@/components/Badge";
import { BottleThumbnail } from "@/components/bottle/BottleThumbnail";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { useFormatDistance } from "@/hooks/use-format-distance";
import { useNow } from "@/hooks/use-now";
import type { Sighting } from "@/lib/api/generated";
import { formatPrice, formatRelativeTime, joinDetails } from "@/lib/format";
import { spacing } from "@/theme/tokens";

export const RARE_FIND_CARD_WIDTH = 162;

export function RareFindCard({ sighting }: { sighting: Sighting }): ReactNode {
  const { id, bottle, priceCents, distanceMeters, lastConfirmedAt } = sighting;
  const { fontScale } = useWindowDimensions();
  const formatDistance = useFormatDistance();
  const now = useNow();
  const price = priceCents === null ? "No price" : formatPrice(priceCents);
  const details = joinDetails([
    distanceMeters !== null && formatDistance(distanceMeters),
    formatRelativeTime(lastConfirmedAt, now),
  ]);

  return (
    <Card
      accessibilityLabel={[bottle.name, price, details, "Rare"].join(", ")}
      onPress={() => router.push(`/sightings/${id}`)}
      style={[styles.card, { width: RARE_FIND_CARD_WIDTH * Math.max(fontScale, 1) }]}
    >
      <BottleThumbnail bottle={bottle} width="100%" height={122} />
      <View style={styles.badge}>
        <Badge kind="rare" />
      </View>
      <View style={styles.text}>
        <Text variant="titleSmall">{bottle.name}</Text>
        <Text variant="bodySmall">{details}</Text>
        <Text variant={priceCents === null ? "bodySmall" : "price"} style={styles.price}>
          {price}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
  badge: { position: "absolute", top: spacing.md, left: spacing.md },
  text: { flexGrow: 1, gap: 2, padding: spacing.xs, paddingTop: spacing.sm, paddingRight: 0 },
  price: { marginTop: "auto" },
});
