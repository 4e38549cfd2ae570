import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Position } from "@/adapters/location";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { StoreRow } from "@/components/store/StoreRow";
import { ErrorNotice } from "@/components/ErrorNotice";
import { useNearbyStores } from "@/hooks/use-stores";
import { getPageItems } from "@/lib/paging";
import type { StoreChoice } from "@/lib/review/draft";
import { isAtStore, isPrecisePosition } from "@/lib/store-proximity";
import { MARKED_CARD_STYLE } from "./marked-card-style";
import { StorePicker } from "./StorePicker";

/** Says why no store is preselected. */
function getStoreHint(query: ReturnType<typeof useNearbyStores>, position: Position): string {
  if (!isPrecisePosition(position)) return "This photo has no precise location.";
  if (query.isLoading) return "Looking for it…";
  if (!query.data) return "We couldn't look up the stores here.";
  return getPageItems(query.data).some(isAtStore)
    ? "Pick it from the ones nearby."
    : "We don't know a store here yet.";
}

interface StoreChoiceCardProps {
  /** Where the photo was taken. */
  position: Position;
  choice: StoreChoice | null;
  error: string | undefined;
  onChange: (choice: StoreChoice) => void;
}

export function StoreChoiceCard({
  position,
  choice,
  error,
  onChange,
}: StoreChoiceCardProps): ReactNode {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const query = useNearbyStores(position);
  const needsAttention = choice ? error !== undefined : !query.isLoading;

  function selectStore(newChoice: StoreChoice): void {
    setIsPickerVisible(false);
    onChange(newChoice);
  }

  const openPicker = (): void => setIsPickerVisible(true);
  const rowProps = {
    onPress: openPicker,
    leading: <Icon name="store-marker-outline" size={26} color="primary" />,
    trailing: choice ? (
      <Button
        label="Change"
        accessibilityLabel="Change store"
        variant="text"
        isCompact
        onPress={openPicker}
        style={styles.link}
      />
    ) : (
      <Button
        label="Pick"
        accessibilityLabel="Pick store"
        variant="tonal"
        isCompact
        onPress={openPicker}
      />
    ),
  };

  return (
    <>
      <Card isPadded={false} style={needsAttention && MARKED_CARD_STYLE}>
        {choice?.kind === "listed" && <StoreRow store={choice.store} {...rowProps} />}
        {choice?.kind === "typed" && (
          <ListRow title={choice.name} subtitle="This spot becomes public." {...rowProps} />
        )}
        {!choice && (
          <ListRow
            title="Which store is this?"
            subtitle={getStoreHint(query, position)}
            {...rowProps}
          />
        )}
      </Card>
      <ErrorNotice message={error} />
      <StorePicker
        isVisible={isPickerVisible}
        position={position}
        initialText={choice?.kind === "typed" ? choice.name : ""}
        onSelect={selectStore}
        onDismiss={() => setIsPickerVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  link: { marginRight: -6 },
});
