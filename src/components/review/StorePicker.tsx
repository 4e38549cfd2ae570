import { useRef, useState, type ReactNode } from "react";
import { StyleSheet, View, type TextInput } from "react-native";
import type { Position } from "@/adapters/location";
import { CardList } from "@/components/CardList";
import { DetailHeader } from "@/components/DetailHeader";
import { FullScreenModal } from "@/components/FullScreenModal";
import { GroupLabel } from "@/components/GroupLabel";
import { IconCircle } from "@/components/IconCircle";
import { Notice } from "@/components/Notice";
import { RetryNotice } from "@/components/RetryNotice";
import { Screen } from "@/components/Screen";
import { SearchField } from "@/components/SearchField";
import { SkeletonList } from "@/components/SkeletonList";
import { StoreRow } from "@/components/store/StoreRow";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useNearbyStores } from "@/hooks/use-stores";
import type { Store } from "@/lib/api/generated";
import { getPageItems } from "@/lib/paging";
import type { StoreChoice } from "@/lib/review/draft";
import { isAtStore, isPrecisePosition } from "@/lib/store-proximity";
import { spacing } from "@/theme/tokens";
import type { Tone } from "@/theme/tones";
import { NewStoreCard } from "./NewStoreCard";

const TITLE = "Which store is this?";
/** Stores beyond the reporting distance are listed only to explain why they cannot be used. */
const MAX_DISTANT_STORE_COUNT = 5;

interface StoreSearchProps {
  /** Where the photo was taken. */
  position: Position;
  initialText: string;
  onSelect: (choice: StoreChoice) => void;
  onDismiss: () => void;
}

function StoreSearch({ position, initialText, onSelect, onDismiss }: StoreSearchProps): ReactNode {
  const fieldRef = useRef<TextInput>(null);
  const [text, setText] = useState(initialText);
  const query = useNearbyStores(position, useDebouncedValue(text));
  const stores = getPageItems(query.data);
  const closeStores = stores.filter(isAtStore);
  const distantStores = stores.filter((store) => !isAtStore(store));

  function renderGroup(label: string, tone: Tone, groupStores: Store[]): ReactNode {
    if (groupStores.length === 0) return null;
    return (
      <>
        <GroupLabel>{label}</GroupLabel>
        <CardList>
          {groupStores.map((store) => (
            <StoreRow
              key={store.id}
              store={store}
              leading={<IconCircle icon="storefront-outline" tone={tone} />}
              onPress={() => onSelect({ kind: "listed", store })}
            />
          ))}
        </CardList>
      </>
    );
  }

  return (
    <Screen
      isScrollable
      hasBottomInset
      header={
        <>
          <DetailHeader title={TITLE} backIcon="close" onBack={onDismiss} />
          <View style={styles.field}>
            <SearchField
              ref={fieldRef}
              autoFocus={closeStores.length === 0}
              accessibilityLabel="Store name"
              placeholder="Type the store's name"
              value={text}
              onChangeText={setText}
            />
          </View>
        </>
      }
    >
      {query.isLoading && <SkeletonList shape="row" count={2} />}
      {query.isPaused && (
        <Notice icon="cloud-off-outline" title="Offline" message="We can't look up stores now" />
      )}
      {query.isError && !query.isPaused && (
        <RetryNotice
          message="We couldn't look up the stores here."
          onRetry={() => void query.refetch()}
        />
      )}
      {renderGroup("Where you took the photo", "info", closeStores)}
      {isPrecisePosition(position) ? (
        <NewStoreCard
          onStartTyping={() => fieldRef.current?.focus()}
          name={text.trim()}
          onAdd={(name) => onSelect({ kind: "typed", name })}
        />
      ) : (
        <Notice
          icon="crosshairs-question"
          title="This photo has no precise location"
          message="If your store isn't close enough, turn on precise location and take another."
        />
      )}
      {renderGroup(
        "Too far from your photo",
        "stale",
        distantStores.slice(0, MAX_DISTANT_STORE_COUNT),
      )}
    </Screen>
  );
}

/** The stores around the photo's position. The search text doubles as the name of a new store. */
export function StorePicker({
  isVisible,
  ...searchProps
}: StoreSearchProps & { isVisible: boolean }): ReactNode {
  return (
    <FullScreenModal
      isVisible={isVisible}
      accessibilityLabel={TITLE}
      onRequestClose={searchProps.onDismiss}
    >
      <StoreSearch {...searchProps} />
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
