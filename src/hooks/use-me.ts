import {
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from "@tanstack/react-query";

import { useApiClient, useAuth, useSession } from "@/contexts/auth-context";
import {
  getMe,
  listMySightings,
  updateLocation,
  updateMe,
  type Sighting,
  type User,
  type UserSettings,
} from "@/lib/api/generated";
import { PAGING_OPTIONS } from "@/lib/paging";
import { DEVICE_QUERY_SCOPE, invalidateServerQueries } from "@/lib/query-invalidation";

import { usePosition } from "./use-position";

/** Covers the user and their reports. */
const ME_QUERY_KEY = ["me"] as const;

/** Two decimals of a degree are about 1 km. */
const LAST_LOCATION_DECIMAL_COUNT = 2;

/** The user is part of the stored session, so it is available offline and on the first render. */
export function useMe(): User {
  return useSession().user;
}

/** Refreshes the session's user at start, on focus and when ME_QUERY_KEY is invalidated. */
export function useMeSync(): void {
  const client = useApiClient();
  const { setUser } = useAuth();
  useQuery({
    queryKey: ME_QUERY_KEY,
    queryFn: async ({ signal }) => {
      const { data: user } = await getMe({ client, signal });
      await setUser(user);
      return user;
    },
    meta: { isPersisted: false },
  });
}

/** Sends the rounded position, so that alerts follow the user away from home. */
export function useLastLocationSync(): void {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const { position } = usePosition();
  const body = position && {
    lat: Number(position.lat.toFixed(LAST_LOCATION_DECIMAL_COUNT)),
    lng: Number(position.lng.toFixed(LAST_LOCATION_DECIMAL_COUNT)),
  };

  // The PUT is idempotent. As a query it waits for a connection and repeats on focus.
  useQuery({
    queryKey: [DEVICE_QUERY_SCOPE, "last-location", body],
    queryFn: body
      ? async () => {
          await updateLocation({ client, body });
          await queryClient.invalidateQueries({ queryKey: ME_QUERY_KEY, exact: true });
          return body;
        }
      : skipToken,
    gcTime: 0,
  });
}

export function useUpdateMe(): UseMutationResult<User, Error, UserSettings> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const { setUser } = useAuth();
  return useMutation({
    // Each response holds the whole user, so changes must be applied in order.
    scope: { id: "update-me" },
    mutationFn: async (body) => (await updateMe({ client, body })).data,
    onSuccess: async (user, { homeLat, radiusMi }) => {
      await queryClient.cancelQueries({ queryKey: ME_QUERY_KEY, exact: true });
      await setUser(user);
      // Home and radius decide what "nearby" means in every list.
      if (homeLat !== undefined || radiusMi !== undefined)
        void invalidateServerQueries(queryClient);
    },
  });
}

export function useOwnSightings(): UseInfiniteQueryResult<InfiniteData<{ items: Sighting[] }>> {
  const client = useApiClient();
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: [...ME_QUERY_KEY, "sightings"],
    queryFn: async ({ pageParam, signal }) =>
      (await listMySightings({ client, query: { cursor: pageParam }, signal })).data,
  });
}

export function useRefreshMe(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: ME_QUERY_KEY });
}
