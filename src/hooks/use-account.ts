import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { Image } from "expo-image";

import { useAdapters } from "@/contexts/adapters-context";
import { useApiClient, useAuth } from "@/contexts/auth-context";
import { useUploadQueue } from "@/contexts/upload-queue-context";
import { deleteMe, deleteSession } from "@/lib/api/generated";

/** Returns the function that removes everything of the account from this device. */
function useLocalSignOut(): () => Promise<void> {
  const { signOut } = useAuth();
  const queue = useUploadQueue();
  return async () => {
    await queue.discardAllPhotos();
    await signOut();
    await Image.clearDiskCache();
  };
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  const client = useApiClient();
  const signOutLocally = useLocalSignOut();
  return useMutation({
    mutationFn: () => {
      // Sign-out must work offline. Once the device deletes the token, nobody holds it.
      deleteSession({ client }).catch(() => undefined);
      return signOutLocally();
    },
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const client = useApiClient();
  const { toast } = useAdapters();
  const signOutLocally = useLocalSignOut();
  return useMutation({
    mutationFn: async () => {
      await deleteMe({ client });
      toast.show("Your account is deleted.");
      await signOutLocally();
    },
  });
}
