import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useApiClient } from "@/contexts/auth-context";
import { getStore, listStores, type Store } from "@/lib/api/generated";
import type { Coordinates } from "@/lib/coordinates";
import { PAGING_OPTIONS } from "@/lib/paging";
import { useOrigin } from "./use-origin";

export const STORES_QUERY_KEY = ["stores"] as const;

export function useStore(id: string): UseQueryResult<Store> {
  const client = useApiClient();
  const origin = useOrigin();
  return useQuery({
    queryKey: [...STORES_QUERY_KEY, "detail", id],
    queryFn: async ({ signal }) =>
      (await getStore({ client, path: { id }, query: origin, signal })).data,
    meta: { usesOrigin: true },
  });
}

/**
 * Nearest to `position` first; null disables the query. While the next results load, the previous
 * ones stay, with `isPlaceholderData` set.
 */
export function useNearbyStores(
  position: Coordinates | null,
  searchText = "",
): UseInfiniteQueryResult<InfiniteData<{ items: Store[] }>> {
  const client = useApiClient();
  const filter = { lat: position?.lat, lng: position?.lng, query: searchText.trim() || undefined };
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: [...STORES_QUERY_KEY, "nearby", filter],
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await listStores({ client, query: { ...filter, cursor }, signal })).data,
    enabled: position !== null,
    placeholderData: position ? keepPreviousData : undefined,
  });
}
