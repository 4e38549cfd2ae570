import { useForm } from "@tanstack/react-form";
import type { ReactNode } from "react";
import { getFieldError } from "@/lib/field-error";
import { formatPriceInput, parsePrice } from "@/lib/price";
import { Button } from "./Button";
import { ErrorNotice } from "./ErrorNotice";
import { PriceField } from "./PriceField";
import { Text } from "./Text";

interface PriceFormProps {
  accessibilityLabel: string;
  initialPriceCents: number | null;
  hint?: string;
  /** The state of the write that `onSubmit` starts. */
  mutation: { isPending: boolean; error: Error | null };
  /** Receives null for an empty field. */
  onSubmit: (priceCents: number | null) => void;
}

/** One validated price field and its Save button. */
export function PriceForm({
  accessibilityLabel,
  initialPriceCents,
  hint,
  mutation,
  onSubmit,
}: PriceFormProps): ReactNode {
  const form = useForm({
    defaultValues: { price: formatPriceInput(initialPriceCents) },
    onSubmit: ({ value, formApi }) => {
      const price = parsePrice(value.price);
      if ("error" in price) formApi.setErrorMap({ onSubmit: { fields: { price: price.error } } });
      else if (!mutation.isPending) onSubmit(price.priceCents);
    },
  });

  return (
    <>
      <form.Field name="price">
        {(field) => (
          <PriceField
            accessibilityLabel={accessibilityLabel}
            value={field.state.value}
            onChangeText={field.handleChange}
            onSubmitEditing={() => void form.handleSubmit()}
            error={getFieldError(field.state.meta)}
            autoFocus
          />
        )}
      </form.Field>
      {hint ? <Text variant="bodySmall">{hint}</Text> : null}
      <ErrorNotice message={mutation.error?.message} />
      <Button
        label="Save"
        isLoading={mutation.isPending}
        onPress={() => void form.handleSubmit()}
      />
    </>
  );
}
