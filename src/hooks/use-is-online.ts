import { useSyncExternalStore } from "react";

import { useAdapters } from "@/contexts/adapters-context";

export function useIsOnline(): boolean {
  const { connectivity } = useAdapters();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}
