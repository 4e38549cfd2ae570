import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from "@tanstack/react-query";

import { useApiClient } from "@/contexts/auth-context";
import { blockUser, listBlocks, unblockUser, type Hunter } from "@/lib/api/generated";
import { PAGING_OPTIONS } from "@/lib/paging";
import { invalidateServerQueries } from "@/lib/query-invalidation";

/** Takes the other user's id. */
type BlockMutation = UseMutationResult<unknown, Error, string>;

export function useBlockedUsers(): UseInfiniteQueryResult<InfiniteData<{ items: Hunter[] }>> {
  const client = useApiClient();
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: ["blocks"],
    queryFn: async ({ pageParam, signal }) =>
      (await listBlocks({ client, query: { cursor: pageParam }, signal })).data,
  });
}

function useBlockMutation(sendRequest: typeof blockUser | typeof unblockUser): BlockMutation {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id) => sendRequest({ client, path: { id } }),
    // A handle or photo of that user can be in any response.
    onSuccess: () => invalidateServerQueries(queryClient),
  });
}

export function useBlockUser(): BlockMutation {
  return useBlockMutation(blockUser);
}

export function useUnblockUser(): BlockMutation {
  return useBlockMutation(unblockUser);
}
