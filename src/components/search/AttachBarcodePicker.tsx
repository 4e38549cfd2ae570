import { useState, type ReactNode } from "react";
import { BottlePicker } from "@/components/bottle/BottlePicker";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { useAdapters } from "@/contexts/adapters-context";
import { useAttachBarcode } from "@/hooks/use-bottles";
import type { Bottle } from "@/lib/api/generated";
import { formatBottleFacts } from "@/lib/bottle-facts";

interface AttachBarcodePickerProps {
  /** Null hides the picker. */
  upc: string | null;
  onDismiss: () => void;
}

export function AttachBarcodePicker({ upc, onDismiss }: AttachBarcodePickerProps): ReactNode {
  const { toast } = useAdapters();
  const attachment = useAttachBarcode();
  const [bottle, setBottle] = useState<Bottle | null>(null);

  function selectBottle(selectedBottle: Bottle): void {
    attachment.reset();
    setBottle(selectedBottle);
  }

  function closePicker(): void {
    setBottle(null);
    onDismiss();
  }

  function handleSuccess(): void {
    toast.show("Barcode saved. Thanks!");
    closePicker();
  }

  return (
    <BottlePicker
      isVisible={upc !== null}
      title="Which bottle is it on?"
      canCreate={false}
      onSelect={selectBottle}
      onDismiss={closePicker}
    >
      {bottle && upc !== null && (
        <ConfirmDialog
          isVisible
          title="Save this barcode?"
          message={`Every hunter who scans it will get:\n${bottle.name}\n${formatBottleFacts(bottle)}`}
          confirmLabel="Save barcode"
          isPending={attachment.isPending}
          error={attachment.error?.message}
          onConfirm={() => attachment.mutate({ id: bottle.id, upc }, { onSuccess: handleSuccess })}
          onDismiss={() => setBottle(null)}
        />
      )}
    </BottlePicker>
  );
}
