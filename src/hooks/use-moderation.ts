import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useAdapters } from "@/contexts/adapters-context";
import { useApiClient } from "@/contexts/auth-context";
import {
  dismissFlags,
  hideSighting,
  listFlaggedSightings,
  listSuspensions,
  listUserBottles,
  mergeBottles,
  previewMerge,
  reinstateUser,
  suspendUser,
  type Bottle,
  type FlaggedSighting,
  type Hunter,
  type MergeBottlesData,
  type MergeSummary,
} from "@/lib/api/generated";
import { PAGING_OPTIONS } from "@/lib/paging";
import { invalidateServerQueries } from "@/lib/query-invalidation";

const MODERATION_QUERY_KEY = ["moderation"] as const;

type ListQuery<Item> = UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
export type Decision = UseMutationResult<unknown, Error, void>;
export type MergeRequest = MergeBottlesData["body"];

export function useFlaggedSightings(): ListQuery<FlaggedSighting> {
  const client = useApiClient();
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: [...MODERATION_QUERY_KEY, "flags"],
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await listFlaggedSightings({ client, query: { cursor }, signal })).data,
  });
}

export function useUserBottles(): ListQuery<Bottle> {
  const client = useApiClient();
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: [...MODERATION_QUERY_KEY, "bottles"],
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await listUserBottles({ client, query: { cursor }, signal })).data,
  });
}

export function useSuspendedUsers(): ListQuery<Hunter> {
  const client = useApiClient();
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: [...MODERATION_QUERY_KEY, "suspensions"],
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await listSuspensions({ client, query: { cursor }, signal })).data,
  });
}

export function useMergePreview(request: MergeRequest): UseQueryResult<MergeSummary> {
  const client = useApiClient();
  return useQuery({
    queryKey: [...MODERATION_QUERY_KEY, "merge-preview", request],
    queryFn: async ({ signal }) => (await previewMerge({ client, query: request, signal })).data,
    // A merge cannot be undone, so its preview never comes from the cache.
    gcTime: 0,
    meta: { isPersisted: false },
    // The invalidation after the merge must skip this query, which the server would then reject.
    staleTime: "static",
  });
}

/** Stays pending until the lists have refetched, so that a decided row cannot be decided again. */
function useDecision(mutationFn: () => Promise<unknown>, successMessage: string): Decision {
  const queryClient = useQueryClient();
  const { toast } = useAdapters();
  return useMutation({
    mutationFn,
    onSuccess: () => {
      toast.show(successMessage);
      return invalidateServerQueries(queryClient);
    },
  });
}

export function useHideSighting(id: string): Decision {
  const client = useApiClient();
  return useDecision(() => hideSighting({ client, path: { id } }), "Sighting hidden");
}

export function useDismissFlags(id: string): Decision {
  const client = useApiClient();
  return useDecision(() => dismissFlags({ client, path: { id } }), "Flags dismissed");
}

export function useSuspendUser({ id, handle }: Hunter): Decision {
  const client = useApiClient();
  return useDecision(() => suspendUser({ client, path: { id } }), `@${handle} is suspended`);
}

export function useReinstateUser({ id, handle }: Hunter): Decision {
  const client = useApiClient();
  return useDecision(() => reinstateUser({ client, path: { id } }), `@${handle} is reinstated`);
}

export function useMergeBottles(body: MergeRequest): Decision {
  const client = useApiClient();
  return useDecision(() => mergeBottles({ client, body }), "Bottles merged");
}
