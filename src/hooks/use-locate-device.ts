import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useAdapters } from "@/contexts/adapters-context";
import type { Coordinates } from "@/lib/coordinates";

import { useLocationPermission } from "./use-permissions";

export interface LocateResult {
  position: Coordinates | null;
  failure: "denied" | "blocked" | "noFix" | null;
}

/** Prompts for the location permission if necessary, then takes one fix. */
export function useLocateDevice(): UseMutationResult<LocateResult, Error, void> {
  const { location } = useAdapters();
  const permission = useLocationPermission();
  return useMutation({
    mutationFn: async (): Promise<LocateResult> => {
      const status = await permission.requestPermission();
      if (status === "denied" || status === "blocked") return { position: null, failure: status };
      const position = await location.getPosition();
      return { position, failure: position ? null : "noFix" };
    },
  });
}
