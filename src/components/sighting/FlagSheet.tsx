import { useState, type ReactNode } from "react";
import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import type { Hunter, SightingDetail } from "@/lib/api/generated";
import { BlockForm } from "./BlockForm";
import { FlagForm } from "./FlagForm";

interface FlagSheetProps {
  sighting: SightingDetail;
  onDismiss: () => void;
}

/** Blocking is a step of this sheet, because iOS cannot present a modal while another one closes. */
export function FlagSheet({ sighting, onDismiss }: FlagSheetProps): ReactNode {
  const { reporterId, reporterHandle } = sighting;
  // A copy, because the block removes the reporter from `sighting` before the sheet closes.
  const [hunterToBlock, setHunterToBlock] = useState<Hunter | null>(null);

  if (hunterToBlock) {
    return (
      <BottomSheet isVisible title={`Block @${hunterToBlock.handle}?`} onDismiss={onDismiss}>
        <BlockForm
          hunter={hunterToBlock}
          onBlocked={onDismiss}
          onCancel={() => setHunterToBlock(null)}
        />
      </BottomSheet>
    );
  }

  return (
    <BottomSheet isVisible title="Flag this sighting" onDismiss={onDismiss}>
      {sighting.hasFlagged ? (
        <Notice tone="info" icon="flag" message="You already flagged this sighting." />
      ) : (
        <FlagForm sightingId={sighting.id} onFlagged={onDismiss} />
      )}
      {reporterId !== null && (
        <Button
          label={`Block @${reporterHandle}`}
          variant="text"
          icon="account-cancel-outline"
          onPress={() => setHunterToBlock({ id: reporterId, handle: reporterHandle })}
        />
      )}
    </BottomSheet>
  );
}
