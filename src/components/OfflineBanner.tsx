import type { ReactNode } from "react";
import { useIsOnline } from "@/hooks/use-is-online";
import { useNow } from "@/hooks/use-now";
import { formatRelativeTime } from "@/lib/format";
import { Notice } from "./Notice";

interface OfflineBannerProps {
  /** A query's `dataUpdatedAt`, which is 0 when it has no data. */
  updatedAtMs?: number;
}

export function OfflineBanner({ updatedAtMs = 0 }: OfflineBannerProps): ReactNode {
  const isOnline = useIsOnline();
  const now = useNow();
  if (isOnline) return null;

  const message =
    updatedAtMs > 0
      ? `Showing what we had ${formatRelativeTime(updatedAtMs, now)}`
      : "Showing what's saved on this phone";
  return <Notice icon="cloud-off-outline" title="Offline" message={message} />;
}
