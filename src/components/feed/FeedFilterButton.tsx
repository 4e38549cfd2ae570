import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "react-native-paper";
import { BottomSheet } from "@/components/BottomSheet";
import { IconButton } from "@/components/IconButton";
import { countActiveFilters, type FeedFilter } from "@/lib/feed";
import { brand, fontFamily } from "@/theme/tokens";
import { FeedFilterForm } from "./FeedFilterForm";

interface FeedFilterButtonProps {
  filter: FeedFilter;
  onChange: (filter: FeedFilter) => void;
}

export function FeedFilterButton({ filter, onChange }: FeedFilterButtonProps): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const filterCount = countActiveFilters(filter);

  function applyFilter(nextFilter: FeedFilter): void {
    setIsSheetVisible(false);
    onChange(nextFilter);
  }

  return (
    <View>
      <IconButton
        icon="tune-variant"
        accessibilityLabel={filterCount > 0 ? `Filters, ${filterCount} on` : "Filters"}
        tone={filterCount > 0 ? "info" : undefined}
        onPress={() => setIsSheetVisible(true)}
      />
      {filterCount > 0 && (
        <Badge aria-hidden size={18} style={styles.count}>
          {filterCount}
        </Badge>
      )}
      <BottomSheet
        isVisible={isSheetVisible}
        title="Filters"
        onDismiss={() => setIsSheetVisible(false)}
      >
        <FeedFilterForm initialFilter={filter} onApply={applyFilter} />
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    position: "absolute",
    top: -2,
    right: -2,
    pointerEvents: "none",
    fontFamily: fontFamily.bold,
    fontSize: 11,
    color: brand.navyDeep,
    backgroundColor: brand.amber,
  },
});
