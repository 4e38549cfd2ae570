import type { ReactNode } from "react";
import { useIsOnline } from "@/hooks/use-is-online";
import { EmptyState } from "./EmptyState";
import { ErrorState } from "./ErrorState";
import { Notice } from "./Notice";
import { RetryNotice } from "./RetryNotice";

const OFFLINE_MESSAGE =
  "This isn't saved on your phone yet. It will load as soon as you have a signal.";

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => Promise<unknown> };
  skeleton: ReactNode;
  /** For one section of a screen: a failure is a notice instead of an illustrated message. */
  isCompact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders a query's state. Cached data takes precedence over a failed or paused refetch. */
export function QueryView<Data>({
  query,
  skeleton,
  isCompact = false,
  children,
}: QueryViewProps<Data>): ReactNode {
  const isOnline = useIsOnline();
  if (query.data !== undefined) return children(query.data);
  if (!isOnline) {
    if (isCompact) return <Notice icon="cloud-off-outline" message={OFFLINE_MESSAGE} />;
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="aging"
        title="You're offline"
        message={OFFLINE_MESSAGE}
      />
    );
  }
  if (!query.error) return skeleton;

  const retryQuery = (): void => void query.refetch();
  if (isCompact) return <RetryNotice message={query.error.message} onRetry={retryQuery} />;
  return <ErrorState error={query.error} onRetry={retryQuery} />;
}
