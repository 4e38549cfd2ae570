import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { useApiClient } from "@/contexts/auth-context";
import { getLeaderboard, type Leaderboard } from "@/lib/api/generated";
import type { LeaderboardPeriod, LeaderboardScope } from "@/lib/leaderboard";
import { PAGING_OPTIONS } from "@/lib/paging";

export function useLeaderboard(
  period: LeaderboardPeriod,
  scope: LeaderboardScope,
): UseInfiniteQueryResult<InfiniteData<Leaderboard>> {
  const client = useApiClient();
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: ["leaderboard", period, scope],
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await getLeaderboard({ client, query: { period, scope, cursor }, signal })).data,
  });
}
