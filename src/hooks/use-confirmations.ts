import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import { useAdapters } from "@/contexts/adapters-context";
import { useApiClient } from "@/contexts/auth-context";
import {
  createConfirmation,
  type ConfirmationKind,
  type ConfirmationResult,
} from "@/lib/api/generated";
import type { Coordinates } from "@/lib/coordinates";
import { playSuccessHaptic } from "@/lib/haptics";
import { PositionError } from "@/lib/position-error";
import { invalidateServerQueries } from "@/lib/query-invalidation";
import { isPrecisePosition } from "@/lib/store-proximity";
import { useLocationPermission } from "./use-permissions";
import { updateCachedSighting } from "./use-sightings";

const CONFIRMATIONS_MUTATION_KEY = ["confirmations"] as const;

interface NewConfirmation {
  sightingId: string;
  kind: ConfirmationKind;
}

/** Confirm and Mark gone. Each takes a new fix, because the server checks it for proximity. */
export function useConfirmSighting(): UseMutationResult<
  ConfirmationResult,
  Error,
  NewConfirmation
> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const { location } = useAdapters();
  const permission = useLocationPermission();

  async function getPrecisePosition(): Promise<Coordinates> {
    const status =
      permission.status === "granted" ? "granted" : await permission.requestPermission();
    if (status === "approximate") throw new PositionError("approximate");
    if (status !== "granted") throw new PositionError("denied");
    const position = await location.getPosition();
    if (!position || !isPrecisePosition(position)) throw new PositionError("noFix");
    return { lat: position.lat, lng: position.lng };
  }

  return useMutation({
    mutationKey: CONFIRMATIONS_MUTATION_KEY,
    mutationFn: async ({ sightingId, kind }) => {
      const body = { kind, ...(await getPrecisePosition()) };
      return (await createConfirmation({ client, path: { id: sightingId }, body })).data;
    },
    onSuccess: ({ sighting }) => {
      playSuccessHaptic();
      updateCachedSighting(queryClient, sighting);
    },
    // A failure can mean that the sighting has changed, or that only the response was lost.
    onSettled: () => {
      // A checklist sends several at once, and one refetch covers them all.
      if (queryClient.isMutating({ mutationKey: CONFIRMATIONS_MUTATION_KEY }) === 1) {
        void invalidateServerQueries(queryClient);
      }
    },
  });
}
