import { useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { GroupLabel } from "@/components/GroupLabel";
import { RetryNotice } from "@/components/RetryNotice";
import { SightingsMap } from "@/components/sighting/SightingsMap";
import { StaleDataNotice } from "@/components/StaleDataNotice";
import { useFormatDistance } from "@/hooks/use-format-distance";
import type { SightingsQuery } from "@/hooks/use-sightings";
import type { FeedType } from "@/lib/api/generated";
import { getFirstSightingPerStore } from "@/lib/feed";
import { formatCount, joinDetails } from "@/lib/format";
import { getPageItems } from "@/lib/paging";
import { spacing } from "@/theme/tokens";
import { StoreCarousel } from "./StoreCarousel";

interface FeedMapProps {
  query: SightingsQuery;
  feedType: FeedType | undefined;
}

export function FeedMap({ query, feedType }: FeedMapProps): ReactNode {
  const [pressedPinId, setPressedPinId] = useState<string>();
  const formatDistance = useFormatDistance();
  const sightings = getPageItems(query.data);
  const selectedSighting = sightings.find(({ id }) => id === pressedPinId) ?? sightings[0];
  if (!selectedSighting) return null;
  const storeSightings = sightings.filter(({ storeId }) => storeId === selectedSighting.storeId);
  const storeSummary = joinDetails([
    `${formatCount(storeSightings.length, "find")} at ${selectedSighting.store.name}`,
    selectedSighting.distanceMeters !== null && formatDistance(selectedSighting.distanceMeters),
  ]);

  return (
    // Scrolls only when large text or a small screen leaves the map its minimum height.
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.container}>
      <View style={styles.content}>
        <StaleDataNotice query={query} errorMessage="Couldn't update the map." />
        {query.isFetchNextPageError && (
          <RetryNotice message="Couldn't load more." onRetry={() => void query.fetchNextPage()} />
        )}
        <Card isPadded={false} style={styles.mapCard}>
          <SightingsMap
            accessibilityLabel="Map of finds"
            sightings={getFirstSightingPerStore(sightings)}
            selectedPinId={storeSightings[0]?.id}
            onPinPress={setPressedPinId}
            isInteractive
            style={StyleSheet.absoluteFill}
          />
          {query.hasNextPage && (
            <Button
              label="Show more finds"
              isCompact
              isLoading={query.isFetchingNextPage}
              style={styles.moreButton}
              onPress={() => void query.fetchNextPage()}
            />
          )}
        </Card>
        <GroupLabel>{storeSummary}</GroupLabel>
      </View>
      <StoreCarousel sightings={storeSightings} feedType={feedType} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  mapCard: { flexGrow: 1, minHeight: 180 },
  moreButton: { position: "absolute", bottom: spacing.md, alignSelf: "center" },
});
