import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { QueryView } from "@/components/QueryView";
import { StaleDataNotice } from "@/components/StaleDataNotice";
import { useFeedHighlights, type FeedHighlights } from "@/hooks/use-feed";
import { useRefreshControl } from "@/hooks/use-refresh-control";
import type { BottleCategory } from "@/lib/api/generated";
import { spacing } from "@/theme/tokens";
import { FeedSection } from "./FeedSection";
import { FeedSkeleton } from "./FeedSkeleton";
import { FirstReportInvitation } from "./FirstReportInvitation";

export function NearbyFeed({ category }: { category: BottleCategory | undefined }): ReactNode {
  const query = useFeedHighlights(category);
  const refreshControl = useRefreshControl(query.refetch);

  function renderSections({
    rareFinds,
    goodPrices,
    newArrivals,
    others,
  }: FeedHighlights): ReactNode {
    const sections = [
      { title: "Rare finds near you", feedType: "rare", sightings: rareFinds },
      { title: "Good prices", feedType: "good_price", sightings: goodPrices },
      { title: "New arrivals", feedType: "new_arrival", sightings: newArrivals },
      { title: "On shelves nearby", sightings: others },
    ] as const;
    if (sections.every(({ sightings }) => sightings.length === 0)) {
      return <FirstReportInvitation category={category} />;
    }
    return sections.map((section) => (
      <FeedSection key={section.title} {...section} category={category} />
    ));
  }

  return (
    <ScrollView
      // Another category starts at the top.
      key={category}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      {query.data && <StaleDataNotice query={query} errorMessage="Couldn't refresh these finds." />}
      <QueryView query={query} skeleton={<FeedSkeleton />}>
        {renderSections}
      </QueryView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxl,
  },
});
