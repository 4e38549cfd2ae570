import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { CountBadge } from "@/components/CountBadge";
import { IconButton } from "@/components/IconButton";
import { countActiveFilters, type FeedFilter } from "@/lib/feed";
import { brand, spacing } from "@/theme/tokens";
import { FeedFilterFields } from "./FeedFilterFields";

interface FeedFilterButtonProps {
  filter: FeedFilter;
  onChange: (filter: FeedFilter) => void;
}

export function FeedFilterButton({ filter, onChange }: FeedFilterButtonProps): ReactNode {
  // The sheet is open while there is a draft.
  const [draft, setDraft] = useState<FeedFilter | null>(null);
  const filterCount = countActiveFilters(filter);

  function applyDraft(): void {
    if (draft) onChange(draft);
    setDraft(null);
  }

  const actions = (
    <View style={styles.actions}>
      <Button label="Reset" variant="outlined" style={styles.action} onPress={() => setDraft({})} />
      <Button label="Show finds" style={styles.action} onPress={applyDraft} />
    </View>
  );

  return (
    <View>
      <IconButton
        icon="tune-variant"
        accessibilityLabel={filterCount > 0 ? `Filters, ${filterCount} on` : "Filters"}
        tone={filterCount > 0 ? "info" : undefined}
        onPress={() => setDraft(filter)}
      />
      <CountBadge count={filterCount} style={styles.count} />
      <BottomSheet
        isVisible={draft !== null}
        footer={actions}
        title="Filters"
        onDismiss={() => setDraft(null)}
      >
        <FeedFilterFields filter={draft ?? filter} onChange={setDraft} />
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", gap: spacing.md },
  action: { flex: 1 },
  count: { top: -2, right: -2, color: brand.navyDeep, backgroundColor: brand.amber },
});
