import {
  queryOptions,
  skipToken,
  useQuery,
  useQueryClient,
  type QueryFilters,
} from "@tanstack/react-query";
import { useEffect, useMemo, useRef } from "react";

import type { Coordinates } from "@/lib/coordinates";

import { useMe } from "./use-me";
import { usePosition } from "./use-position";

/** About 50 m: more than the jitter between two fixes at one spot. */
const MIN_MOVE_DEGREES = 0.0005;

/** Lives in the query cache so that it is persisted, and a restart need not wait for a fix. */
const deviceOriginQuery = queryOptions<Coordinates | null>({
  queryKey: ["origin"],
  queryFn: skipToken,
});

const ORIGIN_DEPENDENT_QUERIES: QueryFilters = {
  predicate: ({ meta }) => meta?.usesOrigin === true,
};

function hasMoved(from: Coordinates, to: Coordinates): boolean {
  return Math.hypot(to.lat - from.lat, to.lng - from.lng) >= MIN_MOVE_DEGREES;
}

/**
 * The point that distances are measured from: the device's last known position, or else home.
 * A query that sends it sets `meta.usesOrigin` and leaves it out of its key, so that its cached
 * data stays readable after the user has moved.
 */
export function useOrigin(): Coordinates {
  const { homeLat, homeLng } = useMe();
  const { data: deviceOrigin = null } = useQuery(deviceOriginQuery);

  return useMemo(() => {
    if (homeLat === null || homeLng === null) {
      throw new Error("useOrigin requires homeLat and homeLng, which the root layout guarantees");
    }
    return deviceOrigin ?? { lat: homeLat, lng: homeLng };
  }, [deviceOrigin, homeLat, homeLng]);
}

/** Moves the origin with the device, and refetches the queries that use it. Mount once. */
export function useOriginSync(): void {
  const queryClient = useQueryClient();
  const { position, isLoading } = usePosition();
  const origin = useOrigin();
  const previousOriginRef = useRef(origin);

  useEffect(() => {
    if (isLoading) return;
    queryClient.setQueryData(deviceOriginQuery.queryKey, (deviceOrigin) => {
      if (!position) return null;
      if (deviceOrigin && !hasMoved(deviceOrigin, position)) return deviceOrigin;
      return { lat: position.lat, lng: position.lng };
    });
  }, [isLoading, position, queryClient]);

  useEffect(() => {
    if (previousOriginRef.current === origin) return;
    previousOriginRef.current = origin;
    // Invalidation alone would reuse a first fetch that is still running with the old origin.
    void queryClient
      .cancelQueries(ORIGIN_DEPENDENT_QUERIES)
      .then(() => queryClient.invalidateQueries(ORIGIN_DEPENDENT_QUERIES));
  }, [origin, queryClient]);
}
