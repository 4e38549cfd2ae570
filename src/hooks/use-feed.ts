import { useInfiniteQuery, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useApiClient } from "@/contexts/auth-context";
import {
  listSightings,
  type BottleCategory,
  type FeedType,
  type Sighting,
} from "@/lib/api/generated";
import type { FeedFilter } from "@/lib/feed";
import { PAGING_OPTIONS } from "@/lib/paging";
import { useOrigin } from "./use-origin";
import { SIGHTINGS_QUERY_KEY, type SightingsQuery } from "./use-sightings";

const CAROUSEL_SIGHTING_COUNT = 10;
const SECTION_SIGHTING_COUNT = 3;

export interface FeedHighlights {
  rareFinds: Sighting[];
  goodPrices: Sighting[];
  newArrivals: Sighting[];
  /** The newest sightings that none of the other lists holds. */
  others: Sighting[];
}

export function useFeed(filter: FeedFilter): SightingsQuery {
  const client = useApiClient();
  const origin = useOrigin();
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: [...SIGHTINGS_QUERY_KEY, "feed", filter],
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await listSightings({ client, query: { ...filter, ...origin, cursor }, signal })).data,
    meta: { usesOrigin: true },
  });
}

/** The start of each feed, in one query, so that the lists appear together. */
export function useFeedHighlights(
  category: BottleCategory | undefined,
): UseQueryResult<FeedHighlights> {
  const client = useApiClient();
  const origin = useOrigin();

  async function fetchHighlights({ signal }: { signal: AbortSignal }): Promise<FeedHighlights> {
    async function fetchList(feedType: FeedType | undefined, limit?: number): Promise<Sighting[]> {
      const query = { ...origin, feedType, category, limit };
      return (await listSightings({ client, query, signal })).data.items;
    }

    const [rareFinds, goodPrices, newArrivals, newest] = await Promise.all([
      fetchList("rare", CAROUSEL_SIGHTING_COUNT),
      fetchList("good_price", SECTION_SIGHTING_COUNT),
      fetchList("new_arrival", SECTION_SIGHTING_COUNT),
      fetchList(undefined),
    ]);
    const listedIds = new Set([...rareFinds, ...goodPrices, ...newArrivals].map(({ id }) => id));
    const others = newest.filter(({ id }) => !listedIds.has(id)).slice(0, SECTION_SIGHTING_COUNT);
    return { rareFinds, goodPrices, newArrivals, others };
  }

  return useQuery({
    queryKey: [...SIGHTINGS_QUERY_KEY, "highlights", category],
    queryFn: fetchHighlights,
    meta: { usesOrigin: true },
  });
}
