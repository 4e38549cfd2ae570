import type { ReactNode } from "react";
import { IconButton } from "@/components/IconButton";
import { useAdapters } from "@/contexts/adapters-context";
import { useBarcodeScan } from "@/hooks/use-barcode-scan";
import { getErrorMessage } from "@/lib/api/api-error";
import type { Tone } from "@/theme/tones";

interface ScanBarcodeButtonProps {
  onScan: (upc: string) => void;
  tone?: Tone;
}

export function ScanBarcodeButton({ onScan, tone }: ScanBarcodeButtonProps): ReactNode {
  const { toast } = useAdapters();
  const scan = useBarcodeScan();

  function scanBarcode(): void {
    scan.mutate(undefined, {
      onSuccess: (upc) => {
        if (upc) onScan(upc);
      },
      onError: (error) => toast.show(getErrorMessage(error)),
    });
  }

  return (
    <IconButton
      icon="barcode-scan"
      tone={tone}
      accessibilityLabel="Photograph a barcode"
      isLoading={scan.isPending}
      onPress={scanBarcode}
    />
  );
}
