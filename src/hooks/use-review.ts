import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useMemo, useState } from "react";

import { useAdapters } from "@/contexts/adapters-context";
import { useUploadQueue } from "@/contexts/upload-queue-context";
import type { Bottle } from "@/lib/api/generated";
import { playSuccessHaptic } from "@/lib/haptics";
import { getPageItems } from "@/lib/paging";
import { mergeDetections } from "@/lib/review/detections";
import { parseDraft, type Draft, type ReviewItem, type StoreChoice } from "@/lib/review/draft";
import { addBottle, replaceItem, restoreItem, type Removal } from "@/lib/review/items";
import { findCurrentStore } from "@/lib/review/store-choice";
import type { UndoableAction } from "@/lib/undoable-action";
import type { QueueItem } from "@/lib/upload-queue/queue-item";
import type { Report } from "@/lib/upload-queue/queued-photo";
import type { SubmitResult } from "@/lib/upload-queue/upload-queue";

import { useNearbyStores } from "./use-stores";

/**
 * The photo under review. Once it is submitted or discarded, its last record is returned, so that
 * the screen keeps its content while it closes.
 */
export function useReviewPhoto(photoId: string): QueueItem | undefined {
  const { items } = useUploadQueue();
  const photo = items.find(({ id, report }) => id === photoId && !report);
  const [lastPhoto, setLastPhoto] = useState(photo);
  if (photo && photo !== lastPhoto) setLastPhoto(photo);
  return photo ?? lastPhoto;
}

/** The store that the user chose for `photo`, or else the preselected one. */
export function useStoreChoice({ draft, position }: QueueItem): StoreChoice | null {
  const { storeChoice } = useMemo(() => parseDraft(draft), [draft]);
  const store = findCurrentStore(getPageItems(useNearbyStores(position).data), position);
  return storeChoice ?? (store && { kind: "listed", store });
}

interface ReviewDraft {
  items: ReviewItem[];
  storeChoice: StoreChoice | null;
  addBottle: (bottle: Bottle) => void;
  updateItem: (item: ReviewItem) => void;
  removeItem: (item: ReviewItem) => void;
  undoableRemoval: UndoableAction | null;
  clearRemoval: () => void;
  setStoreChoice: (storeChoice: StoreChoice) => void;
}

/** The queue holds the only copy of the draft, so every edit survives a restart. */
export function useReviewDraft(photo: QueueItem): ReviewDraft {
  const { crashReporter } = useAdapters();
  const { saveDraft } = useUploadQueue();
  const draft = useMemo(
    () => mergeDetections(parseDraft(photo.draft), photo.analysis),
    [photo.draft, photo.analysis],
  );
  const { items } = draft;
  const [removal, setRemoval] = useState<Removal | null>(null);
  const storeChoice = useStoreChoice(photo);

  function updateDraft(changes: Partial<Draft>): void {
    saveDraft(photo.id, { ...draft, ...changes }).catch(crashReporter.recordError);
  }

  return {
    items,
    storeChoice,
    addBottle: (bottle) => {
      // Undoing the removal now could exceed the photo's limit.
      setRemoval(null);
      updateDraft({ items: addBottle(items, bottle, photo.mode) });
    },
    updateItem: (item) => updateDraft({ items: replaceItem(items, item) }),
    removeItem: (item) => {
      setRemoval({ item, index: items.indexOf(item) });
      updateDraft({ items: items.filter(({ id }) => id !== item.id) });
    },
    undoableRemoval: removal && {
      message: `Removed ${removal.item.bottle?.name ?? "the bottle"}`,
      onUndo: () => updateDraft({ items: restoreItem(items, removal) }),
    },
    clearRemoval: () => setRemoval(null),
    setStoreChoice: (choice) => updateDraft({ storeChoice: choice }),
  };
}

/** The queue thanks the user once the server has accepted the report. */
export function useSubmitReport(photoId: string): UseMutationResult<SubmitResult, Error, Report> {
  const { toast } = useAdapters();
  const { submitReport } = useUploadQueue();
  return useMutation({
    mutationFn: (report) => submitReport(photoId, report),
    onSuccess: ({ status }) => {
      if (status !== "rejected") playSuccessHaptic();
      if (status === "waiting") toast.show("Report saved. We'll send it as soon as we can.");
    },
  });
}
