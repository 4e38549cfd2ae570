import { useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";
import { isTransientError } from "@/lib/api/api-error";
import type { Bottle, BottleCategory, BottleResult } from "@/lib/api/generated";
import { isSameBarcode, parseBarcode } from "@/lib/barcode";
import { collectBottles, filterBottles } from "@/lib/offline-search";
import { getPageItems } from "@/lib/paging";
import { useBottles, type BottlesQuery } from "./use-bottles";
import { useDebouncedValue } from "./use-debounced-value";
import { useIsOnline } from "./use-is-online";

/** A match from the cache has no availability and no hunt item. */
export type BottleMatch = Bottle & Partial<BottleResult>;

interface BottleSearch {
  query: BottlesQuery;
  matches: BottleMatch[];
  /** Set when the text is a barcode. */
  upc: string | undefined;
  isFromCache: boolean;
}

/** Searches the catalog, or every cached bottle when the server cannot be reached. */
export function useBottleSearch(text: string, category?: BottleCategory): BottleSearch {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const searchText = useDebouncedValue(text.trim());
  const upc = parseBarcode(searchText);
  const query = useBottles(upc ? { upc } : { query: searchText, category });
  const isFromCache = !isOnline || isTransientError(query.failureReason);
  const hasExactResults = query.data !== undefined && !query.isPlaceholderData;

  const cachedBottles = useMemo(
    () =>
      isFromCache ? collectBottles(queryClient.getQueriesData({}).map(([, data]) => data)) : [],
    [isFromCache, queryClient],
  );

  if (!isFromCache || hasExactResults) {
    return { query, upc, matches: getPageItems(query.data), isFromCache: false };
  }
  const matches = upc
    ? cachedBottles.filter((bottle) => isSameBarcode(bottle.upc, upc))
    : filterBottles(cachedBottles, searchText, category);
  return { query, upc, matches, isFromCache };
}
