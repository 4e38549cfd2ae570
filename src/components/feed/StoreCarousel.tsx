import { useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import type { FeedType, Sighting } from "@/lib/api/generated";
import { formatBottleFacts } from "@/lib/bottle-facts";
import { spacing } from "@/theme/tokens";
import { FeedCard } from "./FeedCard";

const CARD_GAP = spacing.sm;

interface StoreCarouselProps {
  sightings: Sighting[];
  feedType: FeedType | undefined;
}

/** One store's sightings, a card at a time, with the edge of the next card in view. */
export function StoreCarousel({ sightings, feedType }: StoreCarouselProps): ReactNode {
  const [width, setWidth] = useState<number>();
  const nextCardInset = sightings.length > 1 ? spacing.md : 0;
  const cardWidth = width && width - 2 * spacing.lg - nextCardInset;

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <ScrollView
        // Another store starts at its first card.
        key={sightings[0]?.storeId}
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={cardWidth && cardWidth + CARD_GAP}
        decelerationRate="fast"
        contentContainerStyle={styles.cards}
      >
        {sightings.map((sighting) => (
          <View key={sighting.id} style={{ width: cardWidth }}>
            <FeedCard
              sighting={sighting}
              feedType={feedType}
              subtitle={formatBottleFacts(sighting.bottle)}
            />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: CARD_GAP, paddingHorizontal: spacing.lg, paddingBottom: 20 },
});
