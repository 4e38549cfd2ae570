import { useState, type ComponentProps, type ReactNode } from "react";
import { Button } from "@/components/Button";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import type { Decision } from "@/hooks/use-moderation";

interface DecisionButtonProps extends Omit<ComponentProps<typeof Button>, "onPress"> {
  mutation: Decision;
  dialog: { title: string; message: string; confirmLabel: string };
  onSuccess?: () => void;
}

/** A button that runs a destructive `mutation` after the moderator confirms it in a dialog. */
export function DecisionButton({
  mutation,
  dialog,
  onSuccess,
  ...buttonProps
}: DecisionButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDecision(): void {
    mutation.mutate(undefined, {
      onSuccess: () => {
        setIsConfirming(false);
        onSuccess?.();
      },
    });
  }

  function cancelDecision(): void {
    setIsConfirming(false);
    mutation.reset();
  }

  return (
    <>
      <Button {...buttonProps} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        {...dialog}
        isVisible={isConfirming}
        isDestructive
        isPending={mutation.isPending}
        error={mutation.error?.message}
        onConfirm={confirmDecision}
        onDismiss={cancelDecision}
      />
    </>
  );
}
