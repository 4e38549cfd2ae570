import type { ReactNode } from "react";
import { EmptyState } from "./EmptyState";

export function ErrorState({ error, onRetry }: { error: Error; onRetry: () => void }): ReactNode {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title="That didn't load"
      message={error.message}
      action={{ label: "Retry", icon: "refresh", onPress: onRetry }}
    />
  );
}
