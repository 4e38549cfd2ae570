import type { ReactNode } from "react";
import { Badge } from "@/components/Badge";
import { SightingCard } from "@/components/sighting/SightingCard";
import { useNow } from "@/hooks/use-now";
import type { Alert } from "@/lib/api/generated";
import { getFreshness } from "@/lib/freshness";

const NEW_ARRIVAL_BADGE = { badges: <Badge kind="newArrival" />, statusLabel: "New arrival" };

export function AlertCard({ alert: { sighting, readAt } }: { alert: Alert }): ReactNode {
  const now = useNow();
  const isFresh =
    sighting.status === "active" && getFreshness(sighting.lastConfirmedAt, now) === "fresh";
  return (
    <SightingCard
      sighting={sighting}
      isUnread={readAt === null}
      {...(isFresh && sighting.isNewArrival && NEW_ARRIVAL_BADGE)}
    />
  );
}
