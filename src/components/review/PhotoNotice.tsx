import type { ReactNode } from "react";
import { Notice } from "@/components/Notice";
import { getQueueStatus } from "@/components/queue/queue-status";
import { useUploadQueue } from "@/contexts/upload-queue-context";
import { useIsOnline } from "@/hooks/use-is-online";
import { MAX_ITEM_COUNTS, SHELF_LIMIT_MESSAGE } from "@/lib/review/photo-modes";
import type { QueueItem } from "@/lib/upload-queue/queue-item";

/** Says how far the photo is on its way to being read, or that it held too many bottles. */
export function PhotoNotice({ photo }: { photo: QueueItem }): ReactNode {
  const { retryPhoto } = useUploadQueue();
  const isOnline = useIsOnline();
  const { analysis, failure } = photo;

  if (analysis) {
    if (analysis.totalDetectionCount <= MAX_ITEM_COUNTS.shelf) return null;
    return (
      <Notice
        tone="info"
        icon="information-outline"
        title={SHELF_LIMIT_MESSAGE}
        message={`We saw ${analysis.totalDetectionCount} and kept the clearest. Take another photo for the rest.`}
      />
    );
  }

  const { icon, tone, title, action } = getQueueStatus(photo, isOnline);
  const retryAction =
    action === "retry" ? { label: "Retry", onPress: () => void retryPhoto(photo.id) } : undefined;
  if (failure)
    return <Notice tone={tone} icon={icon} message={failure.message} action={retryAction} />;
  if (isOnline && !retryAction) {
    return (
      <Notice
        tone={tone}
        icon={icon}
        title={title}
        message="You can close this and finish later."
      />
    );
  }
  return (
    <Notice
      icon={icon}
      title={isOnline ? "Weak signal" : "Waiting for a connection"}
      message="Your photo is saved. We'll read it as soon as it gets through."
      action={retryAction}
    />
  );
}
