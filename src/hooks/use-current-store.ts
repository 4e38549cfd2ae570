import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import type { Store } from "@/lib/api/generated";
import { getPageItems } from "@/lib/paging";
import { findCurrentStore } from "@/lib/review/store-choice";

import { useOrigin } from "./use-origin";
import { usePosition } from "./use-position";
import { useNearbyStores } from "./use-stores";

/** The store that the user is in. Takes a new fix each time the calling screen gains focus. */
export function useCurrentStore(): Store | null {
  const isFocused = useIsFocused();
  const { position, refreshPosition } = usePosition();
  // The origin ignores the jitter between fixes, so a known store stays named on a weak signal.
  const origin = useOrigin();
  const { data, isPlaceholderData } = useNearbyStores(position && origin);

  const handleFocus = useEffectEvent(() => void refreshPosition());
  useEffect(() => {
    if (isFocused) handleFocus();
  }, [isFocused]);

  // Placeholder data holds the distances from the previous position.
  return position && !isPlaceholderData ? findCurrentStore(getPageItems(data), position) : null;
}
