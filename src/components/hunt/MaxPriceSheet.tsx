import type { ReactNode } from "react";
import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { PriceForm } from "@/components/PriceForm";
import { Text } from "@/components/Text";
import { useUpdateHuntItem } from "@/hooks/use-hunt-items";
import type { HuntItem } from "@/lib/api/generated";
import { formatRoundedPrice } from "@/lib/format";

type PricedHuntItem = Pick<HuntItem, "id" | "maxPriceCents" | "bottle">;

function MaxPriceForm({
  huntItem,
  onSaved,
}: {
  huntItem: PricedHuntItem;
  onSaved: () => void;
}): ReactNode {
  const { name, medianPriceCents } = huntItem.bottle;
  const update = useUpdateHuntItem();

  function saveMaxPrice(maxPriceCents: number | null): void {
    update.mutate({ id: huntItem.id, changes: { maxPriceCents } }, { onSuccess: onSaved });
  }

  return (
    <>
      <Text color="onSurfaceVariant">
        No alerts for {name} above this price. A sighting without a price still alerts you.
      </Text>
      <PriceForm
        accessibilityLabel="Maximum price in dollars"
        initialPriceCents={huntItem.maxPriceCents}
        hint={
          medianPriceCents === null
            ? undefined
            : `Hunters usually see it for about ${formatRoundedPrice(medianPriceCents)}.`
        }
        mutation={update}
        onSubmit={saveMaxPrice}
      />
      {huntItem.maxPriceCents !== null && (
        <Button
          label="Alert me at any price"
          variant="text"
          isDisabled={update.isPending}
          onPress={() => saveMaxPrice(null)}
        />
      )}
    </>
  );
}

interface MaxPriceSheetProps {
  /** Null hides the sheet. */
  huntItem: PricedHuntItem | null;
  onDismiss: () => void;
}

export function MaxPriceSheet({ huntItem, onDismiss }: MaxPriceSheetProps): ReactNode {
  return (
    <BottomSheet isVisible={huntItem !== null} title="Maximum price" onDismiss={onDismiss}>
      {huntItem && <MaxPriceForm huntItem={huntItem} onSaved={onDismiss} />}
    </BottomSheet>
  );
}
