import { FlashList } from "@shopify/flash-list";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { useIsOnline } from "@/hooks/use-is-online";
import { useRefreshControl } from "@/hooks/use-refresh-control";
import { spacing } from "@/theme/tokens";
import { OfflineBanner } from "./OfflineBanner";
import { QueryView } from "./QueryView";
import { RetryNotice } from "./RetryNotice";
import { SkeletonList } from "./SkeletonList";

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
  refresh?: () => Promise<unknown>;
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
  refresh = query.refetch,
  gap = spacing.md,
  bottomPadding = spacing.xl,
}: PagedListProps<Row>): ReactNode {
  const isOnline = useIsOnline();
  const refreshControl = useRefreshControl(refresh);
  const hasContent = query.data !== undefined || items.length > 0;

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  function renderRetryNotice(message: string, onPress: () => void): ReactElement {
    return (
      <View style={styles.block}>
        <RetryNotice message={message} onRetry={onPress} />
      </View>
    );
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
          {!isOnline && hasContent && (
            <View style={styles.block}>
              <OfflineBanner updatedAtMs={query.dataUpdatedAt} />
            </View>
          )}
          {isOnline &&
            hasContent &&
            query.isError &&
            !query.isFetchNextPageError &&
            renderRetryNotice("Couldn't refresh this list.", () => void query.refetch())}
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
          {query.isFetchNextPageError && renderRetryNotice("Couldn't load more.", loadNextPage)}
          {footer}
        </>
      }
      onEndReached={loadNextPage}
      refreshControl={refreshControl}
      // The default anchors the first visible row, which hides a row inserted above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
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
