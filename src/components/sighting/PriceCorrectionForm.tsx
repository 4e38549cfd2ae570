import type { ReactNode } from "react";
import { PriceForm } from "@/components/PriceForm";
import { Text } from "@/components/Text";
import { useAdapters } from "@/contexts/adapters-context";
import { useCorrectPrice } from "@/hooks/use-sightings";
import type { SightingDetail } from "@/lib/api/generated";

interface PriceCorrectionFormProps {
  sighting: SightingDetail;
  onSaved: () => void;
}

export function PriceCorrectionForm({ sighting, onSaved }: PriceCorrectionFormProps): ReactNode {
  const { toast } = useAdapters();
  const correction = useCorrectPrice(sighting.id);

  function handleSuccess(): void {
    toast.show("Price updated");
    onSaved();
  }

  return (
    <>
      <Text color="onSurfaceVariant">What did the tag on {sighting.bottle.name} say?</Text>
      <PriceForm
        accessibilityLabel="Price in dollars"
        initialPriceCents={sighting.reportedPriceCents}
        hint="Leave it empty if there was no tag."
        mutation={correction}
        onSubmit={(priceCents) => correction.mutate(priceCents, { onSuccess: handleSuccess })}
      />
    </>
  );
}
