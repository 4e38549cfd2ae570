import type { ComponentProps, ReactNode } from "react";
import { Badge } from "@/components/Badge";
import { SightingCard } from "@/components/sighting/SightingCard";
import type { FeedType, Sighting } from "@/lib/api/generated";
import { formatPriceComparison } from "@/lib/price-comparison";

interface FeedBadge extends Required<ComponentProps<typeof Badge>> {
  feedType: FeedType;
}

function getFeedBadges(sighting: Sighting): FeedBadge[] {
  const badges: FeedBadge[] = [];
  if (sighting.isRare) badges.push({ feedType: "rare", kind: "rare", label: "Rare" });
  if (sighting.isGoodPrice) {
    const label = formatPriceComparison(sighting) ?? "Good price";
    badges.push({ feedType: "good_price", kind: "goodPrice", label });
  }
  if (sighting.isNewArrival) {
    badges.push({ feedType: "new_arrival", kind: "newArrival", label: "New arrival" });
  }
  return badges;
}

interface FeedCardProps {
  sighting: Sighting;
  /** The list that holds the card. Its badge takes precedence over the sighting's others. */
  feedType: FeedType | undefined;
  /** Defaults to the store and its distance. */
  subtitle?: string;
}

export function FeedCard({ feedType, ...cardProps }: FeedCardProps): ReactNode {
  const badges = getFeedBadges(cardProps.sighting);
  const badge = badges.find((candidate) => candidate.feedType === feedType) ?? badges[0];
  if (!badge) return <SightingCard {...cardProps} />;

  return (
    <SightingCard
      {...cardProps}
      badges={<Badge kind={badge.kind} label={badge.label} />}
      statusLabel={badge.label}
    />
  );
}
