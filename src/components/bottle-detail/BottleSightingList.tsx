import { router } from "expo-router";
import type { ReactNode } from "react";
import { CardSegment } from "@/components/CardSegment";
import { PagedList } from "@/components/PagedList";
import { SectionHeader } from "@/components/SectionHeader";
import { SightingsMap } from "@/components/sighting/SightingsMap";
import { SkeletonList } from "@/components/SkeletonList";
import { useAdapters } from "@/contexts/adapters-context";
import { useMe } from "@/hooks/use-me";
import type { SightingsQuery } from "@/hooks/use-sightings";
import type { Sighting } from "@/lib/api/generated";
import { formatCount, METERS_PER_MILE } from "@/lib/format";
import { getPageItems } from "@/lib/paging";
import { StoreSightingRow } from "./StoreSightingRow";

const MAP_HEIGHT = 140;
const MAX_PIN_COUNT = 8;

function NearestStoresMap({ sightings }: { sightings: Sighting[] }): ReactNode {
  const { radiusMi } = useMe();
  // The list is nationwide, and one distant pin would collapse the nearby ones into a point.
  const nearestSightings = sightings
    .slice(0, MAX_PIN_COUNT)
    .filter(
      ({ distanceMeters }, index) =>
        index === 0 || (distanceMeters ?? 0) <= radiusMi * METERS_PER_MILE,
    );

  return (
    <SightingsMap
      accessibilityLabel="Map of the nearest stores"
      sightings={nearestSightings}
      selectedPinId={sightings[0]?.id}
      onPinPress={(id) => router.push(`/sightings/${id}`)}
      style={{ height: MAP_HEIGHT }}
    />
  );
}

interface BottleSightingListProps {
  query: SightingsQuery;
  onRefresh: () => Promise<unknown>;
  header: ReactNode;
  empty: ReactNode;
}

export function BottleSightingList({
  query,
  header,
  ...listProps
}: BottleSightingListProps): ReactNode {
  const { MapView } = useAdapters();
  const sightings = getPageItems(query.data);
  const rows: (Sighting | "map")[] =
    MapView && sightings.length > 0 ? ["map", ...sightings] : sightings;
  const storeCount = query.hasNextPage
    ? `${sightings.length}+ stores`
    : formatCount(sightings.length, "store");

  return (
    <PagedList
      {...listProps}
      query={query}
      items={rows}
      gap={0}
      keyExtractor={(row) => (row === "map" ? row : row.id)}
      getItemType={(row) => typeof row}
      renderItem={(row, index) => (
        <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          {row === "map" ? (
            <NearestStoresMap sightings={sightings} />
          ) : (
            <StoreSightingRow sighting={row} />
          )}
        </CardSegment>
      )}
      header={
        <>
          {header}
          {sightings.length > 0 && (
            <SectionHeader title={`Spotted at ${storeCount}`} note="Still there?" />
          )}
        </>
      }
      skeleton={<SkeletonList shape="row" count={3} />}
    />
  );
}
