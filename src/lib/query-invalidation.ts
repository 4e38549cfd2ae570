import type { QueryClient } from "@tanstack/react-query";

/** The first key segment of queries that read or update the phone's own state. */
export const DEVICE_QUERY_SCOPE = "device";

/** For a write that can change nearly every resource. Only mounted queries refetch. */
export function invalidateServerQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => queryKey[0] !== DEVICE_QUERY_SCOPE,
  });
}
