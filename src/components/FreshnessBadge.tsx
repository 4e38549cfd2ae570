import type { ReactNode } from "react";
import { useNow } from "@/hooks/use-now";
import { getFreshness } from "@/lib/freshness";
import { Badge } from "./Badge";

export function FreshnessBadge({ lastConfirmedAt }: { lastConfirmedAt: string }): ReactNode {
  const now = useNow();
  return <Badge kind={getFreshness(lastConfirmedAt, now)} />;
}
