import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { PagedList } from "@/components/PagedList";
import { Skeleton } from "@/components/Skeleton";
import { useFlaggedSightings } from "@/hooks/use-moderation";
import { getPageItems } from "@/lib/paging";
import { MIN_TOUCH_TARGET, radius, spacing } from "@/theme/tokens";
import { FlagCard } from "./FlagCard";

function FlagCardSkeleton(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <Card style={styles.skeleton}>
        <Skeleton width="45%" height={32} borderRadius={radius.full} />
        <Skeleton height={186} borderRadius={radius.card} />
        <Skeleton width="65%" height={16} />
        <Skeleton width="50%" height={12} />
        <Skeleton height={MIN_TOUCH_TARGET} borderRadius={radius.full} />
      </Card>
    </View>
  );
}

export function FlagList(): ReactNode {
  const query = useFlaggedSightings();
  return (
    <PagedList
      query={query}
      items={getPageItems(query.data)}
      keyExtractor={(flag) => flag.sighting.id}
      // The key resets the card's mutations and dialogs when the list recycles it.
      renderItem={(flag) => <FlagCard key={flag.sighting.id} flag={flag} />}
      skeleton={<FlagCardSkeleton />}
      empty={
        <EmptyState
          title="Nothing to review"
          message="Sightings that hunters flag show up here, oldest first."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, padding: spacing.md },
});
