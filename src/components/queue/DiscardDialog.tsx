import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { useUploadQueue } from "@/contexts/upload-queue-context";
import { getErrorMessage } from "@/lib/api/api-error";

interface DiscardDialogProps {
  /** Null hides the dialog. */
  photoId: string | null;
  onDismiss: () => void;
  onDiscarded?: () => void;
}

export function DiscardDialog({
  photoId,
  onDismiss,
  onDiscarded = onDismiss,
}: DiscardDialogProps): ReactNode {
  const { discardPhoto } = useUploadQueue();
  const { mutate, isPending, error } = useMutation({
    mutationFn: discardPhoto,
    onSuccess: onDiscarded,
  });
  return (
    <ConfirmDialog
      isVisible={photoId !== null}
      title="Discard this photo?"
      message="Nothing in it will be reported, and you can't get it back."
      confirmLabel="Yes, discard it"
      cancelLabel="Keep it"
      isDestructive
      isPending={isPending}
      error={error && getErrorMessage(error)}
      onConfirm={() => photoId && mutate(photoId)}
      onDismiss={onDismiss}
    />
  );
}
