import type { ReactElement } from "react";

import { DetailHeader } from "@/components/DetailHeader";
import { PagedList } from "@/components/PagedList";
import { NoReportsCard } from "@/components/profile/NoReportsCard";
import { OwnSightingCard } from "@/components/profile/OwnSightingCard";
import { Screen } from "@/components/Screen";
import { useOwnSightings } from "@/hooks/use-me";
import { getPageItems } from "@/lib/paging";

export default function OwnReportsScreen(): ReactElement {
  const query = useOwnSightings();

  return (
    <Screen header={<DetailHeader title="Your reports" />}>
      <PagedList
        query={query}
        items={getPageItems(query.data)}
        renderItem={(sighting) => <OwnSightingCard sighting={sighting} />}
        keyExtractor={(sighting) => sighting.id}
        empty={<NoReportsCard />}
      />
    </Screen>
  );
}
