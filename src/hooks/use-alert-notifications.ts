import { useQuery, useQueryClient } from "@tanstack/react-query";
import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { useAdapters } from "@/contexts/adapters-context";
import { useApiClient } from "@/contexts/auth-context";
import { showNewAlerts } from "@/lib/alert-notifications";
import { updatePushToken } from "@/lib/api/generated";
import { DEVICE_QUERY_SCOPE, invalidateServerQueries } from "@/lib/query-invalidation";

import { useNotificationPermission } from "./use-permissions";

const ALERT_CHECK_INTERVAL_MS = 30_000;

/** A query, so that it waits for a connection, is retried, and succeeds once per app start. */
function usePushTokenRegistration(userId: string): void {
  const { notifications } = useAdapters();
  const client = useApiClient();
  const { status } = useNotificationPermission();

  useQuery({
    queryKey: [DEVICE_QUERY_SCOPE, "push-token", userId],
    queryFn: async ({ signal }) => {
      const token = await notifications.getPushToken();
      if (token !== null) await updatePushToken({ client, body: { token }, signal });
      return token;
    },
    enabled: status === "granted",
    staleTime: Infinity,
  });
}

function useAlertCheck(userId: string): void {
  const { notifications } = useAdapters();
  const client = useApiClient();
  const queryClient = useQueryClient();

  useQuery({
    queryKey: [DEVICE_QUERY_SCOPE, "alert-check", userId],
    queryFn: async ({ signal }) => {
      const alertCount = await showNewAlerts({ client, notifications, userId, signal });
      if (alertCount > 0) void invalidateServerQueries(queryClient);
      return alertCount;
    },
    notifyOnChangeProps: [],
    refetchInterval: ALERT_CHECK_INTERVAL_MS,
    retry: false,
    staleTime: 0,
  });
}

function useNotificationTaps(): void {
  const { notifications } = useAdapters();
  const pathname = usePathname();

  const openSighting = useEffectEvent((sightingId: string) => {
    // A push from Review would mount the tabs a second time above it. The queue keeps its draft.
    if (pathname.startsWith("/review/")) router.back();
    router.push(`/(app)/(tabs)/(inbox)/sightings/${encodeURIComponent(sightingId)}`, {
      withAnchor: true,
    });
  });
  useEffect(() => notifications.subscribeToTaps(openSighting), [notifications]);
}

/** Mount once, in the signed-in layout, so that a tap from a cold start finds its route. */
export function useAlertNotifications(userId: string): void {
  const { backgroundTask, crashReporter } = useAdapters();
  usePushTokenRegistration(userId);
  useAlertCheck(userId);
  useNotificationTaps();

  // The task outlives this component. It unregisters itself when it finds no session.
  useEffect(() => {
    backgroundTask.register().catch(crashReporter.recordError);
  }, [backgroundTask, crashReporter]);
}
