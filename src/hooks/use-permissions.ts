import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

import type { LocationPermissionStatus } from "@/adapters/location";
import type { PermissionAdapter, PermissionStatus } from "@/adapters/permission";
import { useAdapters } from "@/contexts/adapters-context";
import { DEVICE_QUERY_SCOPE } from "@/lib/query-invalidation";

interface Permission<Status> {
  /** Undefined until the device has answered. */
  status: Status | undefined;
  requestPermission: () => Promise<Status>;
  openSettings: () => Promise<void>;
}

function usePermission<Status extends string>(
  name: string,
  adapter: PermissionAdapter<Status>,
): Permission<Status> {
  const { settings } = useAdapters();
  const queryClient = useQueryClient();
  const { data: status } = useQuery({
    queryKey: [DEVICE_QUERY_SCOPE, "permission", name],
    queryFn: () => adapter.getPermission(),
    networkMode: "always",
    // The user can change a permission in Settings while the app is in the background.
    refetchOnWindowFocus: "always",
    staleTime: Infinity,
  });

  const requestPermission = useCallback(async (): Promise<Status> => {
    const queryKey = [DEVICE_QUERY_SCOPE, "permission", name];
    const newStatus = await adapter.requestPermission();
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, newStatus);
    return newStatus;
  }, [adapter, name, queryClient]);

  return { status, requestPermission, openSettings: settings.open };
}

export function useCameraPermission(): Permission<PermissionStatus> {
  return usePermission("camera", useAdapters().camera);
}

export function useLocationPermission(): Permission<LocationPermissionStatus> {
  return usePermission("location", useAdapters().location);
}

export function useNotificationPermission(): Permission<PermissionStatus> {
  return usePermission("notifications", useAdapters().notifications);
}

/**
 * Returns the function to call after a hunt item is added, when the purpose of notifications is
 * evident.
 */
export function useNotificationPrompt(): () => void {
  const { status, requestPermission } = useNotificationPermission();
  return useCallback(() => {
    // Android 13 and later report "denied" before the first prompt, and allow two prompts.
    if (status === "undetermined" || status === "denied") void requestPermission();
  }, [requestPermission, status]);
}
