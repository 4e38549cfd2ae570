import type { ReactNode } from "react";
import { BottlePicker } from "@/components/bottle/BottlePicker";
import { useAdapters } from "@/contexts/adapters-context";
import { useAttachBarcode } from "@/hooks/use-bottles";
import type { Bottle } from "@/lib/api/generated";

interface AttachBarcodePickerProps {
  /** Null hides the picker. */
  upc: string | null;
  onDismiss: () => void;
}

export function AttachBarcodePicker({ upc, onDismiss }: AttachBarcodePickerProps): ReactNode {
  const { toast } = useAdapters();
  const attachment = useAttachBarcode();

  function attachToBottle({ id }: Bottle): void {
    if (upc === null || attachment.isPending) return;
    attachment.mutate(
      { id, upc },
      {
        onSuccess: () => {
          toast.show("Barcode saved. Thanks!");
          onDismiss();
        },
        onError: (error) => toast.show(error.message),
      },
    );
  }

  return (
    <BottlePicker
      isVisible={upc !== null}
      title="Which bottle is it on?"
      canCreate={false}
      pendingBottleId={attachment.isPending ? attachment.variables.id : undefined}
      onSelect={attachToBottle}
      onDismiss={onDismiss}
    />
  );
}
