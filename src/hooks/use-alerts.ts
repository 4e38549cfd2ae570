import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useApiClient } from "@/contexts/auth-context";
import { markPagesRead } from "@/lib/alert-list";
import { listAlerts, markAlertsRead, type AlertPage } from "@/lib/api/generated";
import { PAGING_OPTIONS } from "@/lib/paging";
import { useOrigin } from "./use-origin";

const ALERTS_QUERY_KEY = ["alerts"] as const;

type AlertList = InfiniteData<AlertPage>;

/** Without `sightingId`, every alert is marked read. */
type ReadMutation = UseMutationResult<unknown, Error, { sightingId?: string }>;

export function useAlerts(): UseInfiniteQueryResult<AlertList> {
  const client = useApiClient();
  const origin = useOrigin();
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: ALERTS_QUERY_KEY,
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await listAlerts({ client, query: { ...origin, cursor }, signal })).data,
    meta: { usesOrigin: true },
  });
}

export function useUnreadAlertCount(): number {
  return useAlerts().data?.pages[0]?.unreadCount ?? 0;
}

export function useMarkAlertsRead(): ReadMutation {
  const client = useApiClient();
  const queryClient = useQueryClient();

  function setCachedList(list: AlertList | undefined): void {
    // A local change does not make the alerts newer, and the offline banner shows their age.
    const updatedAt = queryClient.getQueryState(ALERTS_QUERY_KEY)?.dataUpdatedAt;
    queryClient.setQueryData(ALERTS_QUERY_KEY, list, { updatedAt });
  }

  return useMutation({
    // Reading works offline, so the request waits for a connection instead of failing.
    networkMode: "online",
    mutationFn: (body: { sightingId?: string }) => markAlertsRead({ client, body }),
    onMutate: async ({ sightingId }) => {
      await queryClient.cancelQueries({ queryKey: ALERTS_QUERY_KEY });
      const list = queryClient.getQueryData<AlertList>(ALERTS_QUERY_KEY);
      setCachedList(list && { ...list, pages: markPagesRead(list.pages, new Date(), sightingId) });
      return list;
    },
    onError: (_error, _body, previousList) => setCachedList(previousList),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ALERTS_QUERY_KEY }),
  });
}

/** Does not consult the cached alerts, because a notification can be newer than they are. */
export function useMarkAlertReadOnFocus(sightingId: string | undefined): void {
  const { mutate: markRead } = useMarkAlertsRead();
  useFocusEffect(
    useCallback(() => {
      if (sightingId) markRead({ sightingId });
    }, [markRead, sightingId]),
  );
}
