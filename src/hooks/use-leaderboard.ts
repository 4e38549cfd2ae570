import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { useApiClient } from "@/contexts/auth-context";
import { getLeaderboard, type Leaderboard } from "@/lib/api/generated";
import type { LeaderboardPeriod, LeaderboardScope } from "@/lib/leaderboard";
import { PAGING_OPTIONS } from "@/lib/paging";
import { ME_QUERY_KEY } from "./use-me";

export function useLeaderboard(
  period: LeaderboardPeriod,
  scope: LeaderboardScope,
): UseInfiniteQueryResult<InfiniteData<Leaderboard>> {
  const client = useApiClient();
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    // Every write that changes the user's points invalidates ME_QUERY_KEY.
    queryKey: [...ME_QUERY_KEY, "leaderboard", period, scope],
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await getLeaderboard({ client, query: { period, scope, cursor }, signal })).data,
  });
}
