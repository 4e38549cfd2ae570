import type { ReactNode } from "react";
import { EmptyState } from "@/components/EmptyState";
import { countActiveFilters, type FeedFilter } from "@/lib/feed";
import { FirstReportInvitation } from "./FirstReportInvitation";

interface EmptyFeedProps {
  filter: FeedFilter;
  onClear: () => void;
}

export function EmptyFeed({ filter, onClear }: EmptyFeedProps): ReactNode {
  if (filter.feedType || countActiveFilters(filter) > 0) {
    return (
      <EmptyState
        title="No finds match"
        message="Try a longer distance or fewer filters."
        action={{ label: "Show all finds", onPress: onClear }}
      />
    );
  }
  return <FirstReportInvitation />;
}
