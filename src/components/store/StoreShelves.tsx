import type { ReactNode } from "react";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { PagedList } from "@/components/PagedList";
import { SectionHeader } from "@/components/SectionHeader";
import { SightingCard } from "@/components/sighting/SightingCard";
import type { SightingsQuery } from "@/hooks/use-sightings";
import type { Sighting, Store } from "@/lib/api/generated";
import { formatBottleFacts } from "@/lib/bottle-facts";
import { openDirections } from "@/lib/directions";
import { getPageItems } from "@/lib/paging";
import { StoreHeader } from "./StoreHeader";
import { StoreMap } from "./StoreMap";

const HUNTING_STATUS = { status: <Badge kind="hunting" />, statusLabel: "Hunting" };

function renderSighting(sighting: Sighting): ReactNode {
  return (
    <SightingCard
      sighting={sighting}
      subtitle={formatBottleFacts(sighting.bottle)}
      {...(sighting.isHunted && HUNTING_STATUS)}
    />
  );
}

interface StoreShelvesProps {
  store: Store;
  query: SightingsQuery;
  refreshStore: () => Promise<unknown>;
}

export function StoreShelves({ store, query, refreshStore }: StoreShelvesProps): ReactNode {
  const sightings = getPageItems(query.data);
  return (
    <PagedList
      query={query}
      items={sightings}
      onRefresh={() => Promise.all([refreshStore(), query.refetch()])}
      renderItem={renderSighting}
      keyExtractor={(sighting) => sighting.id}
      header={
        <>
          <StoreHeader store={store} />
          <StoreMap store={store} />
          <Button label="Directions" icon="directions" onPress={() => void openDirections(store)} />
          {sightings.length > 0 && <SectionHeader title="On the shelves" />}
        </>
      }
      empty={
        <EmptyState
          title="Nothing spotted here yet"
          message="Stop by and be the first to report."
        />
      }
    />
  );
}
