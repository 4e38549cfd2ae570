import { router } from "expo-router";
import type { ComponentProps, ReactNode } from "react";
import { Badge } from "@/components/Badge";
import { BottleRowCard } from "@/components/bottle/BottleRowCard";
import { useFormatDistance } from "@/hooks/use-format-distance";
import { useNow } from "@/hooks/use-now";
import type { Sighting } from "@/lib/api/generated";
import { formatRelativeTime, joinDetails } from "@/lib/format";
import { getFreshness } from "@/lib/freshness";

interface SightingCardProps extends Pick<
  Partial<ComponentProps<typeof BottleRowCard>>,
  "subtitle" | "badges" | "note" | "status" | "statusLabel" | "isUnread"
> {
  sighting: Sighting;
}

/** Opens the sighting. Shows its store, distance, freshness and age unless props replace them. */
export function SightingCard({ sighting, ...cardProps }: SightingCardProps): ReactNode {
  const { id, bottle, store, distanceMeters, priceCents, status, lastConfirmedAt } = sighting;
  const formatDistance = useFormatDistance();
  const now = useNow();
  const freshness = getFreshness(lastConfirmedAt, now);
  const isActive = status === "active";

  return (
    <BottleRowCard
      bottle={bottle}
      subtitle={joinDetails([
        store.name,
        distanceMeters !== null && formatDistance(distanceMeters),
      ])}
      priceCents={priceCents}
      badges={<Badge kind={isActive ? freshness : status} />}
      statusLabel={isActive ? freshness : undefined}
      note={formatRelativeTime(lastConfirmedAt, now)}
      isGone={!isActive}
      onPress={() => router.push(`/sightings/${id}`)}
      {...cardProps}
    />
  );
}
