import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Icon } from "@/components/Icon";
import { Pill } from "@/components/Pill";
import { Text } from "@/components/Text";
import { formatSize } from "@/lib/bottle-facts";
import { formatConfidence } from "@/lib/review/detections";
import { getQuestion } from "@/lib/review/question";
import type { ReviewRow } from "@/lib/review/rows";
import { MIN_TOUCH_TARGET, PRESSED_OPACITY, spacing } from "@/theme/tokens";

function MatchPill({ row: { item, detection } }: { row: ReviewRow }): ReactNode {
  if (item.isChosenByUser || !detection) return <Pill tone="info" icon="check" label="Your pick" />;
  if (detection.candidates.length === 0) return <Pill tone="aging" label="Not in the catalog" />;
  return (
    <Pill tone={item.bottle ? "fresh" : "aging"} label={formatConfidence(detection.confidence)} />
  );
}

interface ItemTitleProps {
  row: ReviewRow;
  isExpanded: boolean;
  onToggle: () => void;
}

/** The question about an item, or its bottle, which expands to the ways of correcting it. */
export function ItemTitle({ row, isExpanded, onToggle }: ItemTitleProps): ReactNode {
  const { bottle } = row.item;
  if (!bottle) {
    return (
      <View style={styles.title}>
        <Text variant="titleMedium">{row.detection && getQuestion(row.detection).title}</Text>
        <MatchPill row={row} />
      </View>
    );
  }

  return (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      onPress={onToggle}
      style={({ pressed }) => [styles.title, pressed && { opacity: PRESSED_OPACITY }]}
    >
      <Text variant="titleMedium">{bottle.name}</Text>
      <View style={styles.details}>
        <MatchPill row={row} />
        {bottle.sizeMl !== null && <Text variant="bodySmall">{formatSize(bottle.sizeMl)}</Text>}
        <View style={styles.link}>
          <Text variant="labelMedium" color="secondary">
            Change
          </Text>
          <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={16} color="secondary" />
        </View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, minHeight: MIN_TOUCH_TARGET, alignSelf: "center", gap: spacing.xs },
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  link: { flexDirection: "row", alignItems: "center" },
});
