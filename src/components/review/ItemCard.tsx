import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import type { Bottle } from "@/lib/api/generated";
import type { ReviewItem } from "@/lib/review/draft";
import { setItemBottle } from "@/lib/review/items";
import type { ReviewRow } from "@/lib/review/rows";
import type { QueueItem } from "@/lib/upload-queue/queue-item";
import { spacing } from "@/theme/tokens";
import { BottleChoices } from "./BottleChoices";
import { ItemFields } from "./ItemFields";
import { ItemThumbnail } from "./ItemThumbnail";
import { ItemTitle } from "./ItemTitle";
import { MARKED_CARD_STYLE } from "./marked-card-style";

interface ItemCardProps {
  photo: QueueItem;
  row: ReviewRow;
  onChange: (item: ReviewItem) => void;
  onRemove: () => void;
}

export function ItemCard({ photo, row, onChange, onRemove }: ItemCardProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const { item, detection, needsAttention } = row;
  const name = item.bottle?.name ?? `Bottle ${detection?.number}`;

  function selectBottle(bottle: Bottle): void {
    setIsExpanded(false);
    onChange(setItemBottle(item, bottle));
  }

  return (
    <Card isPadded={false} style={needsAttention && MARKED_CARD_STYLE}>
      <View role="group" aria-label={name} style={styles.content}>
        <View style={styles.header}>
          <ItemThumbnail photo={photo} row={row} />
          <ItemTitle
            row={row}
            isExpanded={isExpanded}
            onToggle={() => setIsExpanded(!isExpanded)}
          />
          <View style={styles.removeButton}>
            <IconButton
              icon="close"
              color="onSurfaceVariant"
              accessibilityLabel={`Remove ${name}`}
              onPress={onRemove}
            />
          </View>
        </View>
        <BottleChoices row={row} isVisible={isExpanded || !item.bottle} onSelect={selectBottle} />
        {item.bottle && <ItemFields row={row} onChange={onChange} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.md },
  header: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  // Negative margins keep the 44-point target from taking width from the title.
  removeButton: { marginTop: -6, marginLeft: -spacing.md, marginRight: -spacing.sm },
});
