import { useState } from "react";
import { useAdapters } from "@/contexts/adapters-context";
import { getErrorMessage } from "@/lib/api/api-error";
import type { HuntItem } from "@/lib/api/generated";
import { playSuccessHaptic } from "@/lib/haptics";
import type { UndoableAction } from "@/lib/undoable-action";
import { useAddHuntItem, useDeleteHuntItem, useUpdateHuntItem } from "./use-hunt-items";

type ActionTarget = Pick<HuntItem, "id" | "bottleId" | "bottle" | "status" | "maxPriceCents">;

export interface HuntActions {
  /** Both resolve when the write has succeeded, or has failed and been reverted. */
  toggleBagged: (item: ActionTarget) => Promise<void>;
  deleteItem: (item: ActionTarget) => Promise<void>;
  lastAction: UndoableAction | null;
  dismissLastAction: () => void;
  /** The bottle whose row was last moved or restored. */
  changedBottleId: string | null;
}

/** The optimistic actions on a hunt item, each with its undo. */
export function useHuntActions(): HuntActions {
  const { toast } = useAdapters();
  const addition = useAddHuntItem();
  const update = useUpdateHuntItem();
  const deletion = useDeleteHuntItem();
  const [lastAction, setLastAction] = useState<UndoableAction | null>(null);
  const [changedBottleId, setChangedBottleId] = useState<string | null>(null);

  function showFailure(error: unknown): void {
    setLastAction(null);
    toast.show(getErrorMessage(error));
  }

  function announceAction(
    item: ActionTarget,
    message: string,
    revertAction: () => Promise<unknown>,
  ): void {
    playSuccessHaptic();
    setChangedBottleId(item.bottleId);
    setLastAction({ message, onUndo: () => void revertAction().catch(showFailure) });
  }

  async function toggleBagged(item: ActionTarget): Promise<void> {
    const { id, bottle } = item;
    const status = item.status === "hunting" ? "bagged" : "hunting";
    const message = status === "bagged" ? `Bagged ${bottle.name}` : `Hunting ${bottle.name} again`;
    announceAction(item, message, () =>
      update.mutateAsync({ id, changes: { status: item.status } }),
    );
    await update.mutateAsync({ id, changes: { status } }).catch(showFailure);
  }

  async function deleteItem(item: ActionTarget): Promise<void> {
    const { bottleId, status, maxPriceCents } = item;
    announceAction(item, `Deleted ${item.bottle.name}`, () =>
      addition.mutateAsync({ bottleId, status, maxPriceCents }),
    );
    await deletion.mutateAsync(item.id).catch(showFailure);
  }

  return {
    toggleBagged,
    deleteItem,
    lastAction,
    dismissLastAction: () => setLastAction(null),
    changedBottleId,
  };
}
