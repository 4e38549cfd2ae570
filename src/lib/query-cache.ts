import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient, type Query } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from "@tanstack/react-query-persist-client";

import { isTransientError } from "./api/api-error";
import { DEVICE_QUERY_SCOPE } from "./query-invalidation";

/** Increment when the shape of a cached response changes. */
const CACHE_VERSION = "1";
const MAX_CACHE_AGE_MS = 14 * 24 * 60 * 60 * 1000;
/** Android cannot read an AsyncStorage value above 2 MB. */
const MAX_CACHE_CHARACTER_COUNT = 1_000_000;
const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 1;

export interface AccountCache {
  queryClient: QueryClient;
  /** Deletes the cache from memory and from storage. */
  clearCache: () => Promise<void>;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: MAX_CACHE_AGE_MS,
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
      },
      // Offline, a write fails at once instead of pausing unseen. Only the upload queue waits.
      mutations: { networkMode: "always" },
    },
  });
}

/** Includes a query whose refetch failed: on a weak signal its last data is the best there is. */
function shouldPersistQuery({ queryKey, meta, state }: Query): boolean {
  return (
    state.data !== undefined && queryKey[0] !== DEVICE_QUERY_SCOPE && meta?.isPersisted !== false
  );
}

/** Keeps the most recently updated queries that fit in MAX_CACHE_CHARACTER_COUNT. */
function serializeCache({ clientState, ...metadata }: PersistedClient): string {
  let remainingCharacterCount = MAX_CACHE_CHARACTER_COUNT;
  const queries = clientState.queries
    .map((query) => ({
      ...query,
      // Saves are throttled and can miss the last write, so restored data is always refetched.
      state: { ...query.state, status: "success", error: null, isInvalidated: true },
    }))
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter((query) => {
      const characterCount = JSON.stringify(query).length;
      if (characterCount > remainingCharacterCount) return false;
      remainingCharacterCount -= characterCount;
      return true;
    });
  return JSON.stringify({ ...metadata, clientState: { mutations: [], queries } });
}

export async function openAccountCache(
  userId: string,
  onRestoreError: (error: unknown) => void,
): Promise<AccountCache> {
  const queryClient = createQueryClient();
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: `query-cache:${userId}`,
    serialize: serializeCache,
  });
  const options = {
    queryClient,
    persister,
    buster: CACHE_VERSION,
    maxAge: MAX_CACHE_AGE_MS,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  };

  await persistQueryClientRestore(options).catch(onRestoreError);
  const unsubscribe = persistQueryClientSubscribe(options);

  async function clearCache(): Promise<void> {
    unsubscribe();
    queryClient.clear();
    await persister.removeClient();
  }

  return { queryClient, clearCache };
}
