import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useApiClient } from "@/contexts/auth-context";
import { hasErrorCode } from "@/lib/api/api-error";
import {
  createFlag,
  getSighting,
  listBottleSightings,
  listStoreSightings,
  updateSighting,
  withdrawSighting,
  type FlagReason,
  type Sighting,
  type SightingDetail,
} from "@/lib/api/generated";
import { PAGING_OPTIONS } from "@/lib/paging";
import { invalidateServerQueries } from "@/lib/query-invalidation";
import { useOrigin } from "./use-origin";

export const SIGHTINGS_QUERY_KEY = ["sightings"] as const;
const DETAILS_QUERY_KEY = [...SIGHTINGS_QUERY_KEY, "detail"] as const;

export type SightingsQuery = UseInfiniteQueryResult<InfiniteData<{ items: Sighting[] }>>;

/**
 * A superseded sighting resolves to its successor. One that the user may not read resolves to
 * null: an error would leave its photo and details in the cache.
 */
export function useSighting(id: string): UseQueryResult<SightingDetail | null> {
  const client = useApiClient();
  const origin = useOrigin();

  async function fetchSighting(id: string, signal: AbortSignal): Promise<SightingDetail | null> {
    try {
      return (await getSighting({ client, path: { id }, query: origin, signal })).data;
    } catch (error) {
      if (hasErrorCode(error, "sighting_not_found")) return null;
      throw error;
    }
  }

  return useQuery({
    queryKey: [...DETAILS_QUERY_KEY, id],
    queryFn: async ({ signal }) => {
      const sighting = await fetchSighting(id, signal);
      return sighting?.supersededById ? fetchSighting(sighting.supersededById, signal) : sighting;
    },
    meta: { usesOrigin: true },
  });
}

/** Active sightings, nearest first. */
export function useBottleSightings(id: string): SightingsQuery {
  const client = useApiClient();
  const origin = useOrigin();
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: [...SIGHTINGS_QUERY_KEY, "bottle", id],
    queryFn: async ({ pageParam: cursor, signal }) => {
      const query = { ...origin, cursor };
      return (await listBottleSightings({ client, path: { id }, query, signal })).data;
    },
    meta: { usesOrigin: true },
  });
}

export function useStoreSightings(id: string, sort: "hunted_first" | "oldest"): SightingsQuery {
  const client = useApiClient();
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: [...SIGHTINGS_QUERY_KEY, "store", id, sort],
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await listStoreSightings({ client, path: { id }, query: { sort, cursor }, signal })).data,
  });
}

/** Shows a write's result at once. Matches by data, since a successor has its predecessor's key. */
export function updateCachedSighting(
  queryClient: QueryClient,
  changes: Pick<SightingDetail, "id"> & Partial<SightingDetail>,
): void {
  queryClient.setQueriesData<SightingDetail | null>({ queryKey: DETAILS_QUERY_KEY }, (sighting) =>
    sighting?.id === changes.id ? { ...sighting, ...changes } : undefined,
  );
}

/** `sendRequest` resolves to the fields that it changed. */
function useSightingMutation<Variables>(
  id: string,
  sendRequest: (variables: Variables) => Promise<Partial<SightingDetail>>,
): UseMutationResult<unknown, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendRequest,
    onSuccess: (changes) => {
      updateCachedSighting(queryClient, { ...changes, id });
      void invalidateServerQueries(queryClient);
    },
  });
}

export function useFlagSighting(id: string): UseMutationResult<unknown, Error, FlagReason> {
  const client = useApiClient();
  return useSightingMutation(id, async (reason) => {
    await createFlag({ client, path: { id }, body: { reason } });
    return { hasFlagged: true };
  });
}

export function useCorrectPrice(id: string): UseMutationResult<unknown, Error, number | null> {
  const client = useApiClient();
  return useSightingMutation(id, async (priceCents) => {
    const { data } = await updateSighting({ client, path: { id }, body: { priceCents } });
    return { priceCents: data.priceCents, reportedPriceCents: data.reportedPriceCents };
  });
}

export function useWithdrawSighting(id: string): UseMutationResult<unknown, Error, void> {
  const client = useApiClient();
  return useSightingMutation(id, async () => {
    await withdrawSighting({ client, path: { id } });
    return { status: "hidden", hiddenReason: "withdrawn" };
  });
}
