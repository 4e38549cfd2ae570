import type { ReactNode } from "react";
import { EmptyState } from "@/components/EmptyState";

export function EmptyHunt({ onAdd }: { onAdd: () => void }): ReactNode {
  return (
    <EmptyState
      title="Add the bottles you're chasing"
      message="We'll tell you when another hunter spots one on a shelf near you."
      action={{ label: "Add a bottle", icon: "plus", onPress: onAdd }}
    />
  );
}
