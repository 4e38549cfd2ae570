import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card, type AccessibilityActionProps } from "@/components/Card";
import { Text } from "@/components/Text";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useIsNarrow } from "@/hooks/use-is-narrow";
import { formatPrice } from "@/lib/format";
import { radius, spacing } from "@/theme/tokens";
import type { IllustratedBottle } from "./BottleIllustration";
import { BottleThumbnail } from "./BottleThumbnail";

interface BottleRowCardProps extends AccessibilityActionProps {
  bottle: IllustratedBottle & { name: string };
  subtitle: string;
  priceCents?: number | null;
  /** Shown under the price. */
  priceNote?: string;
  /** The last line holds `badges`, then `note`, then `status` at the right edge. */
  badges?: ReactNode;
  note?: string;
  status?: ReactNode;
  /** What a screen reader says for `badges` and `status`. */
  statusLabel?: string;
  isUnread?: boolean;
  isGone?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
  /** Defaults to the card's text. */
  accessibilityLabel?: string;
}

export function BottleRowCard({
  bottle,
  subtitle,
  priceCents = null,
  priceNote,
  badges,
  note,
  status,
  statusLabel,
  isUnread = false,
  isGone = false,
  accessibilityLabel,
  ...pressProps
}: BottleRowCardProps): ReactNode {
  const { colors } = useAppTheme();
  const isStacked = useIsNarrow();
  const price = priceCents === null ? null : formatPrice(priceCents);
  const color = isGone ? "onSurfaceVariant" : "onSurface";
  const labelParts = [
    isUnread && "Unread",
    bottle.name,
    price,
    subtitle,
    isGone && "Gone",
    note,
    priceNote,
    statusLabel,
  ];
  const priceText = price !== null && (
    <Text variant="price" color={color} style={isGone && styles.gonePrice}>
      {price}
    </Text>
  );
  const priceNoteText = priceNote ? <Text variant="bodySmall">{priceNote}</Text> : null;
  const statusView = status ? <View style={styles.status}>{status}</View> : null;

  return (
    <Card
      {...pressProps}
      accessibilityLabel={accessibilityLabel ?? labelParts.filter(Boolean).join(", ")}
      style={styles.card}
    >
      <View style={isGone && styles.goneThumbnail}>
        <BottleThumbnail bottle={bottle} />
      </View>
      <View style={styles.body}>
        <View style={styles.line}>
          {isUnread && <View style={[styles.unreadDot, { backgroundColor: colors.accent }]} />}
          <Text variant="titleMedium" color={color} style={styles.fill}>
            {bottle.name}
          </Text>
          {!isStacked && priceText}
        </View>
        <View style={styles.line}>
          <Text variant="bodySmall" style={styles.fill}>
            {subtitle}
          </Text>
          {!isStacked && priceNoteText}
        </View>
        <View style={styles.badgeLine}>
          {badges}
          {note ? <Text variant="bodySmall">{note}</Text> : null}
          {!isStacked && statusView}
        </View>
        {isStacked && (
          <View style={styles.badgeLine}>
            {priceText}
            {priceNoteText}
            {statusView}
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // flexGrow gives the cards of a carousel the same height.
  card: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
  },
  body: { flex: 1, gap: 2 },
  line: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
  fill: { flex: 1 },
  unreadDot: { width: 8, height: 8, marginTop: 7, borderRadius: radius.full },
  badgeLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 6,
    paddingTop: spacing.xs,
  },
  status: { marginLeft: "auto" },
  goneThumbnail: { opacity: 0.5 },
  gonePrice: { textDecorationLine: "line-through" },
});
