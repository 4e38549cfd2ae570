import { useState } from "react";
import { useAdapters } from "@/contexts/adapters-context";
import { hasErrorCode } from "@/lib/api/api-error";
import type { ConfirmationKind, Sighting } from "@/lib/api/generated";
import { getPageItems } from "@/lib/paging";
import { getThankYouMessage } from "@/lib/thank-you-message";
import { useConfirmSighting } from "./use-confirmations";
import { useStoreSightings, type SightingsQuery } from "./use-sightings";

export type ChecklistAnswer =
  | { status: "pending"; kind: ConfirmationKind }
  | { status: "saved"; kind: ConfirmationKind; pointsEarned: number }
  /** The server accepts no answer, for example because it saved one whose response was lost. */
  | { status: "closed" };

interface StoreChecklist {
  query: SightingsQuery;
  sightings: Sighting[];
  answersBySightingId: Record<string, ChecklistAnswer | undefined>;
  submitAnswer: (sightingId: string, kind: ConfirmationKind) => Promise<void>;
  /** Refetches the sightings and restores the server's order. */
  reloadSightings: () => Promise<void>;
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
    setAnswer(sightingId, { status: "pending", kind });
    await confirmSighting({ sightingId, kind }).then(
      (result) => {
        setAnswer(sightingId, { status: "saved", kind, pointsEarned: result.pointsEarned });
        if (result.isDailyCapReached) toast.show(getThankYouMessage([result]));
      },
      (error: Error) => {
        const isClosed = hasErrorCode(
          error,
          "already_confirmed",
          "sighting_gone",
          "sighting_not_found",
        );
        setAnswer(sightingId, isClosed ? { status: "closed" } : undefined);
        toast.show(error.message);
      },
    );
  }

  async function reloadSightings(): Promise<void> {
    const { isSuccess } = await query.refetch();
    if (!isSuccess) return;
    setFrozenSightings([]);
    setAnswers({});
  }

  return { query, sightings, answersBySightingId, submitAnswer, reloadSightings };
}
