import { router } from "expo-router";
import type { ReactElement } from "react";

import { QueryView } from "@/components/QueryView";
import { SectionHeader } from "@/components/SectionHeader";
import { SkeletonList } from "@/components/SkeletonList";
import { useOwnSightings } from "@/hooks/use-me";
import { getPageItems } from "@/lib/paging";

import { NoReportsCard } from "./NoReportsCard";
import { OwnSightingCard } from "./OwnSightingCard";

const RECENT_REPORT_COUNT = 2;

export function RecentReports(): ReactElement {
  const query = useOwnSightings();
  const sightings = getPageItems(query.data);
  const seeAllAction = { label: "See all", onPress: (): void => router.push("/profile/reports") };

  return (
    <>
      <SectionHeader
        title="Your reports"
        action={sightings.length > RECENT_REPORT_COUNT ? seeAllAction : undefined}
      />
      <QueryView isCompact query={query} skeleton={<SkeletonList count={RECENT_REPORT_COUNT} />}>
        {() =>
          sightings.length === 0 ? (
            <NoReportsCard />
          ) : (
            sightings
              .slice(0, RECENT_REPORT_COUNT)
              .map((sighting) => <OwnSightingCard key={sighting.id} sighting={sighting} />)
          )
        }
      </QueryView>
    </>
  );
}
