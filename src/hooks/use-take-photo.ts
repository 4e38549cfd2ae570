import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useAdapters } from "@/contexts/adapters-context";
import { useUploadQueue } from "@/contexts/upload-queue-context";
import type { CaptureRequest } from "@/lib/upload-queue/queued-photo";

import { useCameraPermission, useLocationPermission } from "./use-permissions";
import { usePosition } from "./use-position";

type PhotoRequest = Omit<CaptureRequest, "position">;

/**
 * Asks for any missing permission, opens the camera and queues the photo. Resolves to the photo's
 * id, or to null if the user cancels, a permission is refused or there is no position.
 */
export function useTakePhoto(): UseMutationResult<string | null, Error, PhotoRequest> {
  const { crashReporter, location, toast } = useAdapters();
  const { capturePhoto } = useUploadQueue();
  const permissions = [useLocationPermission(), useCameraPermission()];
  const { position: knownPosition } = usePosition();

  return useMutation({
    mutationFn: async (request) => {
      for (const permission of permissions) {
        const status =
          permission.status === "granted" ? "granted" : await permission.requestPermission();
        if (status !== "granted") return null;
      }
      const position = knownPosition ?? (await location.getPosition());
      if (position) return capturePhoto({ ...request, position });
      toast.show("We need your location before you take the photo.");
      return null;
    },
    onError: (error) => {
      crashReporter.recordError(error);
      toast.show("We couldn't save that photo. Check your free space and try again.");
    },
  });
}
