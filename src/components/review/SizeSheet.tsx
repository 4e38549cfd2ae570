import { revalidateLogic, useForm } from "@tanstack/react-form";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { z } from "zod";
import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { ChipRow } from "@/components/ChipRow";
import { ErrorNotice } from "@/components/ErrorNotice";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { useBottleSize } from "@/hooks/use-bottles";
import type { Bottle } from "@/lib/api/generated";
import { zSizeMl } from "@/lib/api/generated/zod.gen";
import { formatSize } from "@/lib/bottle-facts";
import { getFieldError } from "@/lib/field-error";
import { spacing } from "@/theme/tokens";

const COMMON_SIZES_ML = [50, 200, 375, 700, 750, 1000, 1750];
const SIZE_OPTIONS = COMMON_SIZES_ML.map((value) => ({ value, label: formatSize(value) }));

const sizeFormSchema = z.object({
  sizeText: z
    .string()
    .refine(
      (text) => zSizeMl.safeParse(Number(text)).success,
      `Enter ${zSizeMl.minValue} to ${zSizeMl.maxValue}`,
    ),
});

interface SizeFormProps {
  bottle: Bottle;
  /** Receives the same product in the chosen size. */
  onSelect: (bottle: Bottle) => void;
}

function SizeForm({ bottle, onSelect }: SizeFormProps): ReactNode {
  const { mutate, isPending, variables, error } = useBottleSize();
  const form = useForm({
    defaultValues: { sizeText: "" },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: sizeFormSchema },
    onSubmit: ({ value }) => selectSize(Number(value.sizeText)),
  });

  function selectSize(sizeMl: number | null): void {
    if (sizeMl !== null && !isPending) mutate({ id: bottle.id, sizeMl }, { onSuccess: onSelect });
  }

  return (
    <>
      <Text color="onSurfaceVariant">Which size of {bottle.name} is on the shelf?</Text>
      <ChipRow
        accessibilityLabel="Size"
        layout="wrap"
        options={SIZE_OPTIONS}
        value={isPending ? variables.sizeMl : bottle.sizeMl}
        onChange={selectSize}
      />
      <View style={styles.row}>
        <form.Field name="sizeText">
          {(field) => (
            <TextField
              label="Other size in mL"
              inputMode="numeric"
              value={field.state.value}
              onChangeText={field.handleChange}
              error={getFieldError(field.state.meta)}
              style={styles.field}
            />
          )}
        </form.Field>
        <Button
          label="Use size"
          variant="tonal"
          isLoading={isPending}
          onPress={() => void form.handleSubmit()}
          style={styles.button}
        />
      </View>
      <ErrorNotice message={error?.message} />
    </>
  );
}

interface SizeSheetProps extends SizeFormProps {
  isVisible: boolean;
  onDismiss: () => void;
}

export function SizeSheet({ isVisible, onDismiss, ...formProps }: SizeSheetProps): ReactNode {
  return (
    <BottomSheet isVisible={isVisible} title="Different size" onDismiss={onDismiss}>
      <SizeForm {...formProps} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  field: { flex: 1 },
  button: { marginTop: 3 },
});
