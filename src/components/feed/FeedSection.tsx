import { router } from "expo-router";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SectionHeader } from "@/components/SectionHeader";
import { useAdapters } from "@/contexts/adapters-context";
import type { BottleCategory, FeedType, Sighting } from "@/lib/api/generated";
import { spacing } from "@/theme/tokens";
import { FeedCard } from "./FeedCard";
import { RareFindCard } from "./RareFindCard";

interface FeedSectionProps {
  title: string;
  sightings: Sighting[];
  feedType?: FeedType;
  category: BottleCategory | undefined;
}

/** The start of one feed, with a link to all of it. Rare finds are a carousel and link to the map. */
export function FeedSection({ title, sightings, feedType, category }: FeedSectionProps): ReactNode {
  const { MapView } = useAdapters();
  if (sightings.length === 0) return null;
  const view = feedType === "rare" && MapView ? "map" : "list";
  const label = view === "map" ? "Map" : "See all";

  return (
    <View role="region" aria-label={title} style={styles.section}>
      <SectionHeader
        title={title}
        action={{
          label,
          accessibilityLabel: `${label}: ${title}`,
          onPress: () => router.push({ pathname: "/feed", params: { feedType, category, view } }),
        }}
      />
      {feedType === "rare" ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.carousel}
          contentContainerStyle={styles.carouselContent}
        >
          {sightings.map((sighting) => (
            <RareFindCard key={sighting.id} sighting={sighting} />
          ))}
        </ScrollView>
      ) : (
        sightings.map((sighting) => (
          <FeedCard key={sighting.id} sighting={sighting} feedType={feedType} />
        ))
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  // Cancels the screen's padding, so that cards scroll to its edges.
  carousel: { marginHorizontal: -spacing.lg },
  carouselContent: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: 2 },
});
