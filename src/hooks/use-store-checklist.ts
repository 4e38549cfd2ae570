import { useState } from "react";
import { useAdapters } from "@/contexts/adapters-context";
import type { ConfirmationKind, Sighting } from "@/lib/api/generated";
import { getPageItems } from "@/lib/paging";
import { getThankYouMessage } from "@/lib/upload-queue/thank-you-message";
import { useConfirmSighting } from "./use-confirmations";
import { useStoreSightings, type SightingsQuery } from "./use-sightings";

export interface ChecklistAnswer {
  kind: ConfirmationKind;
  /** Null while the confirmation is pending. */
  pointsEarned: number | null;
}

interface StoreChecklist {
  query: SightingsQuery;
  sightings: Sighting[];
  answersBySightingId: Record<string, ChecklistAnswer | undefined>;
  submitAnswer: (sightingId: string, kind: ConfirmationKind) => Promise<void>;
  /** Refetches the sightings and restores the server's order. */
  reload: () => Promise<void>;
}

/**
 * The server moves a confirmed sighting to the end and drops a gone one. Each answer therefore
 * freezes the rows on screen, and later results only append to them.
 */
export function useStoreChecklist(storeId: string): StoreChecklist {
  const { toast } = useAdapters();
  const query = useStoreSightings(storeId, "oldest");
  const { mutateAsync: confirmSighting } = useConfirmSighting();
  const [frozenSightings, setFrozenSightings] = useState<Sighting[]>([]);
  const [answersBySightingId, setAnswers] = useState<StoreChecklist["answersBySightingId"]>({});

  const frozenIds = new Set(frozenSightings.map(({ id }) => id));
  const sightings = [
    ...frozenSightings,
    ...getPageItems(query.data).filter(({ id }) => !frozenIds.has(id)),
  ];

  function setAnswer(sightingId: string, answer: ChecklistAnswer | undefined): void {
    setAnswers((answers) => ({ ...answers, [sightingId]: answer }));
  }

  async function submitAnswer(sightingId: string, kind: ConfirmationKind): Promise<void> {
    setFrozenSightings(sightings);
    setAnswer(sightingId, { kind, pointsEarned: null });
    await confirmSighting({ sightingId, kind }).then(
      (result) => {
        setAnswer(sightingId, { kind, pointsEarned: result.pointsEarned });
        if (result.isDailyCapReached) toast.show(getThankYouMessage([result]));
      },
      (error: Error) => {
        setAnswer(sightingId, undefined);
        toast.show(error.message);
      },
    );
  }

  async function reload(): Promise<void> {
    const { isSuccess } = await query.refetch();
    if (!isSuccess) return;
    setFrozenSightings([]);
    setAnswers({});
  }

  return { query, sightings, answersBySightingId, submitAnswer, reload };
}
