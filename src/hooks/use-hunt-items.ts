import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from "@tanstack/react-query";
import { useApiClient } from "@/contexts/auth-context";
import {
  createHuntItem,
  deleteHuntItem,
  listHuntItems,
  updateHuntItem,
  type BottleDetail,
  type CreateHuntItemData,
  type HuntItem,
  type HuntItemPage,
  type OwnHuntItem,
  type UpdateHuntItemData,
} from "@/lib/api/generated";
import { findHuntItem, replaceHuntItem } from "@/lib/hunt-list";
import { PAGING_OPTIONS } from "@/lib/paging";
import { BOTTLES_QUERY_KEY } from "./use-bottles";
import { useOrigin } from "./use-origin";
import { useNotificationPrompt } from "./use-permissions";
import { SIGHTINGS_QUERY_KEY } from "./use-sightings";
import { STORES_QUERY_KEY } from "./use-stores";

/** The key omits the origin, so that the list stays available when the user moves on a weak signal. */
const HUNT_ITEMS_QUERY_KEY = ["hunt-items"] as const;

const BOTTLE_DETAIL_QUERIES = { queryKey: [...BOTTLES_QUERY_KEY, "detail"] };

const PAGE_SIZE = 100;

/** Bottles, sightings and stores all say whether the user hunts a bottle. */
const AFFECTED_QUERY_KEYS = [
  HUNT_ITEMS_QUERY_KEY,
  BOTTLES_QUERY_KEY,
  SIGHTINGS_QUERY_KEY,
  STORES_QUERY_KEY,
];

/** The scope sends writes in order, so that an undo cannot overtake the change that it reverts. */
const MUTATION_OPTIONS = { mutationKey: HUNT_ITEMS_QUERY_KEY, scope: { id: "hunt-items" } };

type HuntList = InfiniteData<HuntItemPage>;

interface HuntItemUpdate {
  id: string;
  changes: UpdateHuntItemData["body"];
}

export function useHuntItems(): UseInfiniteQueryResult<HuntList> {
  const client = useApiClient();
  const origin = useOrigin();
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: HUNT_ITEMS_QUERY_KEY,
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await listHuntItems({ client, query: { ...origin, cursor, limit: PAGE_SIZE }, signal }))
        .data,
    meta: { usesOrigin: true },
  });
}

function setCachedItem(queryClient: QueryClient, id: string, item: HuntItem | null): void {
  queryClient.setQueryData<HuntList>(
    HUNT_ITEMS_QUERY_KEY,
    (list) => list && { ...list, pages: replaceHuntItem(list.pages, id, item) },
    // A local change does not make the sightings newer, and the offline banner shows their age.
    { updatedAt: queryClient.getQueryState(HUNT_ITEMS_QUERY_KEY)?.dataUpdatedAt },
  );
}

function setCachedBottleItem(
  queryClient: QueryClient,
  bottleId: string,
  huntItem: OwnHuntItem | null,
): void {
  queryClient.setQueriesData<BottleDetail>(BOTTLE_DETAIL_QUERIES, (bottle) =>
    bottle?.id === bottleId ? { ...bottle, huntItem } : undefined,
  );
}

/**
 * Changes the item in the cached list and bottle ahead of the server, and returns the function
 * that reverts it. Null `changes` remove the item.
 */
async function applyOptimisticChange(
  queryClient: QueryClient,
  id: string,
  changes: HuntItemUpdate["changes"] | null,
): Promise<() => void> {
  await queryClient.cancelQueries({ queryKey: HUNT_ITEMS_QUERY_KEY });
  await queryClient.cancelQueries(BOTTLE_DETAIL_QUERIES);
  const item = findHuntItem(
    queryClient.getQueryData<HuntList>(HUNT_ITEMS_QUERY_KEY)?.pages ?? [],
    id,
  );
  const bottle = queryClient
    .getQueriesData<BottleDetail>(BOTTLE_DETAIL_QUERIES)
    .map(([, data]) => data)
    .find((data) => data?.huntItem?.id === id);

  function writeChanges(fields: typeof changes): void {
    if (item) setCachedItem(queryClient, id, fields && { ...item, ...fields });
    if (bottle?.huntItem) {
      setCachedBottleItem(queryClient, bottle.id, fields && { ...bottle.huntItem, ...fields });
    }
  }

  writeChanges(changes);
  return () => writeChanges({});
}

/** Waits for the last pending write, because an earlier refetch would undo optimistic changes. */
function invalidateAffectedQueries(queryClient: QueryClient): void {
  if (queryClient.isMutating({ mutationKey: HUNT_ITEMS_QUERY_KEY }) > 1) return;
  for (const queryKey of AFFECTED_QUERY_KEYS) void queryClient.invalidateQueries({ queryKey });
}

export function useAddHuntItem(): UseMutationResult<HuntItem, Error, CreateHuntItemData["body"]> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const promptForNotifications = useNotificationPrompt();
  return useMutation({
    ...MUTATION_OPTIONS,
    mutationFn: async (body) => (await createHuntItem({ client, body })).data,
    onSuccess: (item) => {
      setCachedItem(queryClient, item.id, item);
      setCachedBottleItem(queryClient, item.bottleId, item);
      promptForNotifications();
    },
    onSettled: () => invalidateAffectedQueries(queryClient),
  });
}

export function useUpdateHuntItem(): UseMutationResult<HuntItem, Error, HuntItemUpdate> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    ...MUTATION_OPTIONS,
    mutationFn: async ({ id, changes }: HuntItemUpdate) =>
      (await updateHuntItem({ client, path: { id }, body: changes })).data,
    onMutate: ({ id, changes }) => applyOptimisticChange(queryClient, id, changes),
    onError: (_error, _update, revertChange) => revertChange?.(),
    onSettled: () => invalidateAffectedQueries(queryClient),
  });
}

export function useDeleteHuntItem(): UseMutationResult<unknown, Error, string> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    ...MUTATION_OPTIONS,
    mutationFn: (id: string) => deleteHuntItem({ client, path: { id } }),
    onMutate: (id) => applyOptimisticChange(queryClient, id, null),
    onError: (_error, _id, revertChange) => revertChange?.(),
    onSettled: () => invalidateAffectedQueries(queryClient),
  });
}
