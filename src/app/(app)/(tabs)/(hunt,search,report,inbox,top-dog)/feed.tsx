import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { z } from "zod";
import { ChipRow } from "@/components/ChipRow";
import { DetailHeader } from "@/components/DetailHeader";
import { EmptyFeed } from "@/components/feed/EmptyFeed";
import { FeedCard } from "@/components/feed/FeedCard";
import { FeedFilterButton } from "@/components/feed/FeedFilterButton";
import { FeedMap } from "@/components/feed/FeedMap";
import { IconButton } from "@/components/IconButton";
import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { useAdapters } from "@/contexts/adapters-context";
import { useFeed } from "@/hooks/use-feed";
import { useMe } from "@/hooks/use-me";
import { zBottleCategory, zFeedType } from "@/lib/api/generated/zod.gen";
import { describeFeedFilter, FEED_TYPE_OPTIONS, type FeedFilter } from "@/lib/feed";
import { getPageItems } from "@/lib/paging";
import { spacing } from "@/theme/tokens";

/** A deep link can hold any text, so an unknown value is ignored. */
const initialFilterSchema = z.object({
  feedType: zFeedType.optional().catch(undefined),
  category: zBottleCategory.optional().catch(undefined),
});

export default function FeedScreen(): ReactNode {
  const params = useLocalSearchParams();
  const user = useMe();
  const hasMap = useAdapters().MapView !== null;
  const [filter, setFilter] = useState<FeedFilter>(() => initialFilterSchema.parse(params));
  const [isMapSelected, setIsMapSelected] = useState(hasMap && params.view === "map");
  const query = useFeed(filter);
  const sightings = getPageItems(query.data);

  const actions = (
    <>
      {hasMap && (
        <IconButton
          icon={isMapSelected ? "format-list-bulleted" : "map-outline"}
          accessibilityLabel={isMapSelected ? "Show list" : "Show map"}
          onPress={() => setIsMapSelected(!isMapSelected)}
        />
      )}
      <FeedFilterButton filter={filter} onChange={setFilter} />
    </>
  );

  return (
    <Screen header={<DetailHeader title="Near you" actions={actions} />}>
      <ChipRow
        accessibilityLabel="Kind of find"
        options={FEED_TYPE_OPTIONS}
        value={filter.feedType}
        onChange={(feedType) => setFilter({ ...filter, feedType })}
      />
      <Text variant="bodySmall" style={styles.summary}>
        {describeFeedFilter(filter, user)}
      </Text>
      {isMapSelected && sightings.length > 0 ? (
        <FeedMap query={query} feedType={filter.feedType} />
      ) : (
        <PagedList
          // Another filter starts at the top.
          key={JSON.stringify(filter)}
          query={query}
          items={sightings}
          keyExtractor={(sighting) => sighting.id}
          renderItem={(sighting) => <FeedCard sighting={sighting} feedType={filter.feedType} />}
          empty={<EmptyFeed filter={filter} onClear={() => setFilter({})} />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: 20, paddingVertical: spacing.xs },
});
