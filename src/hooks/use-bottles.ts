import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useApiClient } from "@/contexts/auth-context";
import {
  attachBarcode,
  createBottle,
  resolveBottleSize,
  getBottle,
  listHuntSuggestions,
  listSimilarBottles,
  searchBottles,
  type Bottle,
  type BottleCategory,
  type BottleDetail,
  type BottleResult,
  type NewBottle,
} from "@/lib/api/generated";
import { PAGING_OPTIONS } from "@/lib/paging";
import { useOrigin } from "./use-origin";

export const BOTTLES_QUERY_KEY = ["bottles"] as const;

const MIN_SIMILAR_NAME_LENGTH = 3;

interface BottleFilter {
  query?: string;
  category?: BottleCategory;
  upc?: string;
}

export type BottlesQuery = UseInfiniteQueryResult<InfiniteData<{ items: BottleResult[] }>>;

export function useBottle(id: string): UseQueryResult<BottleDetail> {
  const client = useApiClient();
  return useQuery({
    queryKey: [...BOTTLES_QUERY_KEY, "detail", id],
    queryFn: async ({ signal }) => (await getBottle({ client, path: { id }, signal })).data,
  });
}

/** A null `filter` disables the query. The previous results stay while the next ones load. */
export function useBottles(filter: BottleFilter | null): BottlesQuery {
  const client = useApiClient();
  const origin = useOrigin();
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: [...BOTTLES_QUERY_KEY, "search", filter],
    meta: { usesOrigin: true },
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await searchBottles({ client, query: { ...filter, ...origin, cursor }, signal })).data,
    enabled: filter !== null,
    placeholderData: filter ? keepPreviousData : undefined,
  });
}

/** The most hunted bottles, or allocated ones on a new server. */
export function useSuggestedBottles(): UseQueryResult<Bottle[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: [...BOTTLES_QUERY_KEY, "suggested"],
    queryFn: async ({ signal }) => (await listHuntSuggestions({ client, signal })).data.items,
  });
}

export function useSimilarBottles(name: string, brand: string): UseQueryResult<Bottle[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: [...BOTTLES_QUERY_KEY, "similar", name, brand],
    queryFn: async ({ signal }) => {
      if (name.length < MIN_SIMILAR_NAME_LENGTH) return [];
      return (await listSimilarBottles({ client, query: { name, brand }, signal })).data.items;
    },
    placeholderData: keepPreviousData,
    meta: { isPersisted: false },
  });
}

function useCatalogMutation<Data, Variables>(
  mutationFn: (variables: Variables) => Promise<Data>,
): UseMutationResult<Data, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    // A failure can mean that only the response was lost.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: BOTTLES_QUERY_KEY }),
  });
}

export function useCreateBottle(): UseMutationResult<Bottle, Error, NewBottle> {
  const client = useApiClient();
  return useCatalogMutation(async (body) => (await createBottle({ client, body })).data);
}

/** Resolves to the same product in another size, which is created if the catalog lacks it. */
export function useBottleSize(): UseMutationResult<Bottle, Error, { id: string; sizeMl: number }> {
  const client = useApiClient();
  return useCatalogMutation(
    async ({ id, sizeMl }) =>
      (await resolveBottleSize({ client, path: { id }, body: { sizeMl } })).data,
  );
}

export function useAttachBarcode(): UseMutationResult<void, Error, { id: string; upc: string }> {
  const client = useApiClient();
  return useCatalogMutation(
    async ({ id, upc }) => (await attachBarcode({ client, path: { id }, body: { upc } })).data,
  );
}
