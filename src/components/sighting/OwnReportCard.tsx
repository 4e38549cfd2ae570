import { useState, type ReactNode } from "react";
import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { useWithdrawSighting } from "@/hooks/use-sightings";
import type { SightingDetail } from "@/lib/api/generated";
import { ActionCard } from "./ActionCard";
import { PriceCorrectionForm } from "./PriceCorrectionForm";

export function OwnReportCard({ sighting }: { sighting: SightingDetail }): ReactNode {
  const withdrawal = useWithdrawSighting(sighting.id);
  const [openDialog, setOpenDialog] = useState<"price" | "withdrawal" | null>(null);

  function closeDialog(): void {
    setOpenDialog(null);
    withdrawal.reset();
  }

  return (
    <>
      <ActionCard title="Your report" message="Made a mistake? Fix the price or take it back.">
        <Button label="Change price" variant="tonal" onPress={() => setOpenDialog("price")} />
        <Button label="Withdraw" variant="outlined" onPress={() => setOpenDialog("withdrawal")} />
      </ActionCard>
      <BottomSheet isVisible={openDialog === "price"} title="Change price" onDismiss={closeDialog}>
        <PriceCorrectionForm sighting={sighting} onSaved={closeDialog} />
      </BottomSheet>
      <ConfirmDialog
        isVisible={openDialog === "withdrawal"}
        title="Withdraw this sighting?"
        message="Other hunters won't see it anymore, and you lose the points it earned. You can't undo this."
        confirmLabel="Withdraw sighting"
        cancelLabel="Keep it"
        isDestructive
        isPending={withdrawal.isPending}
        error={withdrawal.error?.message}
        onConfirm={() => withdrawal.mutate()}
        onDismiss={closeDialog}
      />
    </>
  );
}
