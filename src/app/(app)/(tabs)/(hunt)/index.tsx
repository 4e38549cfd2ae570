import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ChipRow } from "@/components/ChipRow";
import { EmptyState } from "@/components/EmptyState";
import { FLOATING_BUTTON_CLEARANCE, FloatingAddButton } from "@/components/FloatingAddButton";
import { GroupLabel } from "@/components/GroupLabel";
import { EmptyHunt } from "@/components/hunt/EmptyHunt";
import { HuntRow } from "@/components/hunt/HuntRow";
import { HuntSuggestions } from "@/components/hunt/HuntSuggestions";
import { MaxPriceSheet } from "@/components/hunt/MaxPriceSheet";
import { NearbyTabHeader } from "@/components/NearbyTabHeader";
import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { UndoSnackbar } from "@/components/UndoSnackbar";
import { useHuntActions } from "@/hooks/use-hunt-actions";
import { useHuntItems } from "@/hooks/use-hunt-items";
import { useTabNavigation } from "@/hooks/use-tab-navigation";
import type { HuntItem, HuntStatus } from "@/lib/api/generated";
import { getPageItems } from "@/lib/paging";
import { spacing } from "@/theme/tokens";

/** Gesture hints and suggestions are shown only while the list is short. */
const MAX_HINT_ITEM_COUNT = 3;

type HuntFilter = HuntStatus | "all";

/** A string is a group label. */
type HuntListRow = HuntItem | string;

function getRows(items: HuntItem[], filter: HuntFilter): HuntListRow[] {
  const huntingItems = items.filter((item) => item.status === "hunting");
  const baggedItems = items.filter((item) => item.status === "bagged");
  if (filter === "bagged") return baggedItems;
  if (filter === "hunting" || baggedItems.length === 0) return huntingItems;
  return [...huntingItems, "Bagged", ...baggedItems];
}

export default function HuntScreen(): ReactNode {
  const { startSearch } = useTabNavigation();
  const query = useHuntItems();
  const actions = useHuntActions();
  const [selectedFilter, setSelectedFilter] = useState<HuntFilter>("all");
  const [maxPriceItem, setMaxPriceItem] = useState<HuntItem | null>(null);
  const { huntingCount = 0, baggedCount = 0 } = query.data?.pages[0] ?? {};
  const itemCount = huntingCount + baggedCount;
  const filter = itemCount > 0 ? selectedFilter : "all";
  const items = getPageItems(query.data);
  const rows = getRows(items, filter);
  const isHintVisible = filter === "all" && huntingCount > 0 && itemCount <= MAX_HINT_ITEM_COUNT;

  // An empty list's suggestions outlast the first addition, so that each further one is one tap.
  const isEmpty = query.data !== undefined && rows.length === 0 && filter !== "bagged";
  const [wasEmpty, setWasEmpty] = useState(false);
  if (isEmpty && !wasEmpty) setWasEmpty(true);

  // Filters apply to the one cached list so that they work offline. Bagged items come last in it.
  const { fetchNextPage } = query;
  const needsNextPage =
    filter === "bagged" && query.hasNextPage && !query.isFetching && !query.isError;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage, query.data]);

  const filterOptions = [
    { value: "all", label: `All ${itemCount}` },
    { value: "hunting", label: `Hunting ${huntingCount}` },
    { value: "bagged", label: `Bagged ${baggedCount}` },
  ] as const;

  function renderRow(row: HuntListRow): ReactNode {
    if (typeof row === "string") return <GroupLabel>{row}</GroupLabel>;
    return (
      <HuntRow
        // The key resets the swipe position when the list recycles or moves the row.
        key={`${row.id}:${row.status}`}
        item={row}
        isEntering={row.bottleId === actions.changedBottleId}
        onToggleBagged={() => actions.toggleBagged(row)}
        onDelete={() => actions.deleteItem(row)}
        onEditMaxPrice={() => setMaxPriceItem(row)}
      />
    );
  }

  return (
    <Screen header={<NearbyTabHeader title="Your hunt" />}>
      <PagedList
        query={query}
        items={rows}
        renderItem={renderRow}
        keyExtractor={(row) => (typeof row === "string" ? row : row.id)}
        getItemType={(row) => typeof row}
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
        header={
          itemCount > 0 && (
            <View style={styles.filters}>
              <ChipRow<HuntFilter>
                accessibilityLabel="Filter by status"
                layout="wrap"
                options={filterOptions}
                value={filter}
                onChange={setSelectedFilter}
              />
            </View>
          )
        }
        empty={
          filter === "bagged" ? (
            baggedCount === 0 && (
              <EmptyState
                icon="shopping-outline"
                title="Nothing bagged yet"
                message="Swipe a bottle to the right when you bring it home."
              />
            )
          ) : (
            <EmptyHunt onAdd={startSearch} />
          )
        }
        footer={
          <>
            {isHintVisible && (
              <Text variant="bodySmall" align="center">
                {"Swipe right to bag, left to delete.\nTouch and hold to set a maximum price."}
              </Text>
            )}
            {(isEmpty || (wasEmpty && isHintVisible)) && <HuntSuggestions huntItems={items} />}
          </>
        }
      />
      {rows.length > 0 && <FloatingAddButton label="Add bottle" onPress={startSearch} />}
      <UndoSnackbar
        action={actions.lastAction}
        onDismiss={actions.dismissLastAction}
        bottomOffset={rows.length > 0 ? FLOATING_BUTTON_CLEARANCE : undefined}
      />
      <MaxPriceSheet huntItem={maxPriceItem} onDismiss={() => setMaxPriceItem(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { marginVertical: -spacing.xs },
});
