import { FlashList } from "@shopify/flash-list";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { useRefreshControl } from "@/hooks/use-refresh-control";
import { spacing } from "@/theme/tokens";
import { QueryView } from "./QueryView";
import { RetryNotice } from "./RetryNotice";
import { SkeletonList } from "./SkeletonList";
import { StaleDataNotice } from "./StaleDataNotice";

interface PagedListProps<Row> {
  query: UseInfiniteQueryResult<unknown>;
  /** The query's items, with any group labels inserted. */
  items: readonly Row[];
  renderItem: (row: Row, index: number) => ReactNode;
  keyExtractor: (row: Row, index: number) => string;
  getItemType?: (row: Row) => string;
  empty: ReactNode;
  skeleton?: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  /** Replaces the query's refetch for pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  gap?: number;
  bottomPadding?: number;
}

/** A virtualized list with every query state, the offline banner, pull to refresh and paging. */
export function PagedList<Row>({
  query,
  items,
  renderItem,
  keyExtractor,
  getItemType,
  empty,
  skeleton = <SkeletonList />,
  header,
  footer,
  onRefresh = query.refetch,
  gap = spacing.md,
  bottomPadding = spacing.xl,
}: PagedListProps<Row>): ReactNode {
  const refreshControl = useRefreshControl(onRefresh);
  const hasContent = query.data !== undefined || items.length > 0;

  /** FlashList calls this again after every render at the end, so a failed page waits for Retry. */
  function handleEndReached(): void {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      void query.fetchNextPage({ cancelRefetch: false });
    }
  }

  return (
    <FlashList
      data={items}
      renderItem={({ item, index }) => (
        <View style={{ paddingBottom: gap }}>{renderItem(item, index)}</View>
      )}
      keyExtractor={keyExtractor}
      getItemType={getItemType}
      ListHeaderComponent={
        <>
          {hasContent && (
            <StaleDataNotice
              query={query}
              errorMessage="Couldn't refresh this list."
              style={styles.block}
            />
          )}
          {header ? <View style={styles.block}>{header}</View> : null}
        </>
      }
      ListEmptyComponent={
        <QueryView query={query} skeleton={skeleton}>
          {() => empty}
        </QueryView>
      }
      ListFooterComponent={
        <>
          {query.isFetchingNextPage && (
            <ActivityIndicator aria-label="Loading more" style={styles.block} />
          )}
          {query.isFetchNextPageError && (
            <View style={styles.block}>
              <RetryNotice
                message="Couldn't load more."
                onRetry={() => void query.fetchNextPage()}
              />
            </View>
          )}
          {footer}
        </>
      }
      onEndReached={handleEndReached}
      refreshControl={refreshControl}
      // The default anchors the first visible row, which hides a row inserted above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        // Gives an empty or error state the space to center itself in.
        flexGrow: items.length === 0 ? 1 : 0,
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.xs,
        paddingBottom: bottomPadding,
      }}
    />
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.md, paddingBottom: spacing.md },
});
