import type { ReactNode } from "react";
import { IconButton } from "@/components/IconButton";
import { useAdapters } from "@/contexts/adapters-context";
import { useAddHuntItem } from "@/hooks/use-hunt-items";
import { getErrorMessage } from "@/lib/api/api-error";
import type { Bottle } from "@/lib/api/generated";
import { playSuccessHaptic } from "@/lib/haptics";

interface AddToHuntButtonProps {
  bottle: Bottle;
  isOnList?: boolean;
}

/** Stays enabled for a bottle on the list: the server then answers "Already on your list". */
export function AddToHuntButton({ bottle, isOnList = false }: AddToHuntButtonProps): ReactNode {
  const { toast } = useAdapters();
  const addition = useAddHuntItem();

  async function addBottle(): Promise<void> {
    try {
      await addition.mutateAsync({ bottleId: bottle.id });
      playSuccessHaptic();
      toast.show("Added to your hunt");
    } catch (error) {
      toast.show(getErrorMessage(error));
    }
  }

  return (
    <IconButton
      icon={isOnList ? "check" : "plus"}
      tone={isOnList ? "fresh" : "info"}
      accessibilityLabel={
        isOnList ? `${bottle.name} is on your list` : `Add ${bottle.name} to hunt`
      }
      isLoading={addition.isPending}
      onPress={() => void addBottle()}
    />
  );
}
