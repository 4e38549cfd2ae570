import { queryOptions, skipToken, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";

import type { Coordinates } from "@/lib/coordinates";

import { useIsOnline } from "./use-is-online";
import { useMe } from "./use-me";
import { usePosition } from "./use-position";

/** About 50 m: more than the jitter between two fixes at one spot. */
const MIN_MOVE_DEGREES = 0.0005;

/** Lives in the query cache so that it is persisted together with the results that it keys. */
const deviceOriginQuery = queryOptions<Coordinates | null>({
  queryKey: ["origin"],
  queryFn: skipToken,
});

function hasMoved(from: Coordinates, to: Coordinates): boolean {
  return Math.hypot(to.lat - from.lat, to.lng - from.lng) >= MIN_MOVE_DEGREES;
}

/** Moves the origin with the device. Offline it stays, so that cached results keep their keys. */
export function useOriginSync(): void {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { position, isLoading } = usePosition();

  useEffect(() => {
    if (isLoading || !isOnline) return;
    queryClient.setQueryData(deviceOriginQuery.queryKey, (origin) => {
      if (!position) return null;
      return origin && !hasMoved(origin, position)
        ? origin
        : { lat: position.lat, lng: position.lng };
    });
  }, [isLoading, isOnline, position, queryClient]);
}

/**
 * The point that distances are measured from: the device's last known position, or else home.
 * It is available on the first render and stable enough for a query key.
 */
export function useOrigin(): Coordinates {
  const { homeLat, homeLng } = useMe();
  const { data: deviceOrigin } = useQuery(deviceOriginQuery);

  return useMemo(() => {
    if (homeLat === null || homeLng === null) {
      throw new Error("useOrigin requires homeLat and homeLng, which the root layout guarantees");
    }
    return deviceOrigin ?? { lat: homeLat, lng: homeLng };
  }, [deviceOrigin, homeLat, homeLng]);
}
