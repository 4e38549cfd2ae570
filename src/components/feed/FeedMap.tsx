import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ErrorNotice } from "@/components/ErrorNotice";
import { GroupLabel } from "@/components/GroupLabel";
import { OfflineBanner } from "@/components/OfflineBanner";
import { SightingsMap } from "@/components/sighting/SightingsMap";
import type { SightingsQuery } from "@/hooks/use-sightings";
import type { FeedType } from "@/lib/api/generated";
import { getFirstSightingPerStore } from "@/lib/feed";
import { formatCount } from "@/lib/format";
import { getPageItems } from "@/lib/paging";
import { spacing } from "@/theme/tokens";
import { StoreCarousel } from "./StoreCarousel";

interface FeedMapProps {
  query: SightingsQuery;
  feedType: FeedType | undefined;
}

export function FeedMap({ query, feedType }: FeedMapProps): ReactNode {
  const [pressedPinId, setPressedPinId] = useState<string>();
  const sightings = getPageItems(query.data);
  const selected = sightings.find(({ id }) => id === pressedPinId) ?? sightings[0];
  if (!selected) return null;
  const storeSightings = sightings.filter(({ storeId }) => storeId === selected.storeId);

  return (
    <>
      <View style={styles.content}>
        <OfflineBanner updatedAtMs={query.dataUpdatedAt} />
        <ErrorNotice message={query.error?.message} />
        <Card isPadded={false} style={styles.fill}>
          <SightingsMap
            accessibilityLabel="Map of finds"
            sightings={getFirstSightingPerStore(sightings)}
            selectedPinId={storeSightings[0]?.id}
            onPinPress={setPressedPinId}
            isInteractive
            style={styles.fill}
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
        <GroupLabel>
          {formatCount(storeSightings.length, "find")} at {selected.store.name}
        </GroupLabel>
      </View>
      <StoreCarousel sightings={storeSightings} feedType={feedType} />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  fill: { flex: 1 },
  moreButton: { position: "absolute", bottom: spacing.md, alignSelf: "center" },
});
