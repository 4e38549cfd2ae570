import type { ReactNode } from "react";
import { useIsOnline } from "@/hooks/use-is-online";
import { EmptyState } from "./EmptyState";
import { ErrorState } from "./ErrorState";

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => Promise<unknown> };
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's state. Cached data takes precedence over a failed or paused refetch. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  const isOnline = useIsOnline();
  if (query.data !== undefined) return children(query.data);
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="aging"
        title="You're offline"
        message="This isn't saved on your phone yet. It will load as soon as you have a signal."
      />
    );
  }
  if (query.error) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  return skeleton;
}
