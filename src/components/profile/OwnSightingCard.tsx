import { router } from "expo-router";
import type { ReactElement } from "react";

import { Badge } from "@/components/Badge";
import { BottleRowCard } from "@/components/bottle/BottleRowCard";
import { FreshnessBadge } from "@/components/FreshnessBadge";
import { useNow } from "@/hooks/use-now";
import type { Sighting } from "@/lib/api/generated";
import { formatRelativeTime, joinDetails } from "@/lib/format";

function getInactiveLabel({ status, hiddenReason }: Sighting): string {
  if (status === "gone") return "Gone";
  return hiddenReason === "withdrawn" ? "Withdrawn" : "Hidden";
}

export function OwnSightingCard({ sighting }: { sighting: Sighting }): ReactElement {
  const { id, bottle, store, status, priceCents, takenAt, lastConfirmedAt } = sighting;
  const age = formatRelativeTime(takenAt, useNow());
  const isActive = status === "active";

  return (
    <BottleRowCard
      bottle={bottle}
      subtitle={store.name}
      priceCents={priceCents}
      badges={
        isActive ? (
          <FreshnessBadge lastConfirmedAt={lastConfirmedAt} />
        ) : (
          <Badge kind={status} label={getInactiveLabel(sighting)} />
        )
      }
      note={age}
      isGone={!isActive}
      accessibilityLabel={
        isActive
          ? undefined
          : joinDetails([bottle.name, store.name, getInactiveLabel(sighting), age])
      }
      onPress={() => router.push(`/sightings/${id}`)}
    />
  );
}
