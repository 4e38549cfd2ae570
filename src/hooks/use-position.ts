import { useQuery } from "@tanstack/react-query";

import type { Position } from "@/adapters/location";
import { useAdapters } from "@/contexts/adapters-context";
import { DEVICE_QUERY_SCOPE } from "@/lib/query-invalidation";

import { useLocationPermission } from "./use-permissions";

const POSITION_STALE_TIME_MS = 30_000;

interface PositionState {
  /** Null while loading, without the permission, and without a fix. */
  position: Position | null;
  isLoading: boolean;
  /** Takes a new fix, for actions that the server checks for proximity. */
  refreshPosition: () => Promise<Position | null>;
}

/** The device's position, shared by all screens. Never prompts for the permission. */
export function usePosition(): PositionState {
  const { location } = useAdapters();
  const { status } = useLocationPermission();
  const isAllowed = status === "granted" || status === "approximate";
  const { data, isLoading, refetch } = useQuery({
    queryKey: [DEVICE_QUERY_SCOPE, "position", status],
    queryFn: () => location.getPosition(),
    enabled: isAllowed,
    networkMode: "always",
    refetchOnWindowFocus: "always",
    staleTime: POSITION_STALE_TIME_MS,
  });

  return {
    position: isAllowed ? (data ?? null) : null,
    isLoading: status === undefined || isLoading,
    refreshPosition: async () => (await refetch()).data ?? null,
  };
}
