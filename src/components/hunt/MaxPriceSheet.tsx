import { useForm } from "@tanstack/react-form";
import type { ReactNode } from "react";
import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { ErrorNotice } from "@/components/ErrorNotice";
import { PriceField } from "@/components/PriceField";
import { Text } from "@/components/Text";
import { useUpdateHuntItem } from "@/hooks/use-hunt-items";
import type { HuntItem } from "@/lib/api/generated";
import { getFieldError } from "@/lib/field-error";
import { formatRoundedPrice } from "@/lib/format";
import { formatPriceInput, parsePrice } from "@/lib/price";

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
    if (update.isPending) return;
    update.mutate({ id: huntItem.id, changes: { maxPriceCents } }, { onSuccess: onSaved });
  }

  const form = useForm({
    defaultValues: { price: formatPriceInput(huntItem.maxPriceCents) },
    onSubmit: ({ value, formApi }) => {
      const price = parsePrice(value.price);
      if ("error" in price) formApi.setErrorMap({ onSubmit: { fields: { price: price.error } } });
      else saveMaxPrice(price.priceCents);
    },
  });

  return (
    <>
      <Text color="onSurfaceVariant">
        No alerts for {name} above this price. A sighting without a price still alerts you.
      </Text>
      <form.Field name="price">
        {(field) => (
          <PriceField
            accessibilityLabel="Maximum price in dollars"
            value={field.state.value}
            onChangeText={field.handleChange}
            onSubmitEditing={() => void form.handleSubmit()}
            error={getFieldError(field.state.meta)}
            autoFocus
          />
        )}
      </form.Field>
      {medianPriceCents !== null && (
        <Text variant="bodySmall">
          Hunters usually see it for about {formatRoundedPrice(medianPriceCents)}.
        </Text>
      )}
      <ErrorNotice message={update.error?.message} />
      <Button label="Save" isLoading={update.isPending} onPress={() => void form.handleSubmit()} />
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
