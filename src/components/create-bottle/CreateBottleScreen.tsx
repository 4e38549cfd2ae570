import { revalidateLogic, useForm, useStore } from "@tanstack/react-form";
import {
  useImperativeHandle,
  useState,
  type ComponentProps,
  type ReactNode,
  type Ref,
} from "react";
import { StyleSheet, View } from "react-native";
import { BottleThumbnail } from "@/components/bottle/BottleThumbnail";
import { Button } from "@/components/Button";
import { ChipRow } from "@/components/ChipRow";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { DetailHeader } from "@/components/DetailHeader";
import { ErrorNotice } from "@/components/ErrorNotice";
import { FieldMessage } from "@/components/FieldMessage";
import { GroupLabel } from "@/components/GroupLabel";
import { Screen } from "@/components/Screen";
import { ScanBarcodeButton } from "@/components/search/ScanBarcodeButton";
import { TextField } from "@/components/TextField";
import { useBottles, useCreateBottle, useSimilarBottles } from "@/hooks/use-bottles";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { ApiError } from "@/lib/api/api-error";
import type { Bottle } from "@/lib/api/generated";
import { zBottleName, zBrandName } from "@/lib/api/generated/zod.gen";
import { parseBarcode } from "@/lib/barcode";
import { CATEGORY_OPTIONS } from "@/lib/bottle-facts";
import { bottleFormSchema, type BottleFormValues } from "@/lib/bottle-form";
import { getFieldError } from "@/lib/field-error";
import { getPageItems } from "@/lib/paging";
import { spacing } from "@/theme/tokens";
import { DuplicateBottles } from "./DuplicateBottles";

const EMPTY_VALUES: BottleFormValues = {
  name: "",
  brand: "",
  category: null,
  proof: "",
  sizeMl: "",
  upc: "",
};

const NAME_INPUT_PROPS = { autoCapitalize: "words", autoCorrect: false } as const;

const TEXT_FIELDS = {
  name: {
    ...NAME_INPUT_PROPS,
    label: "Name on the label",
    maxLength: zBottleName.maxLength ?? undefined,
  },
  brand: { ...NAME_INPUT_PROPS, label: "Brand", maxLength: zBrandName.maxLength ?? undefined },
  proof: { label: "Proof", inputMode: "decimal", style: { flex: 1 } },
  sizeMl: { label: "Size in mL", inputMode: "numeric", style: { flex: 1 } },
  upc: { label: "Barcode", inputMode: "numeric", style: { flex: 1 } },
} satisfies Record<string, ComponentProps<typeof TextField>>;

export interface CreateBottleHandle {
  /** Closes the screen, after a confirmation if the user has typed anything. */
  requestClose: () => void;
}

interface CreateBottleScreenProps {
  draft: Partial<BottleFormValues>;
  /** Receives the created bottle, or the existing one that the user chose instead. */
  onDone: (bottle: Bottle) => void;
  onClose: () => void;
  ref: Ref<CreateBottleHandle>;
}

export function CreateBottleScreen({
  draft,
  onDone,
  onClose,
  ref,
}: CreateBottleScreenProps): ReactNode {
  const creation = useCreateBottle();
  const [isDiscardVisible, setIsDiscardVisible] = useState(false);
  const form = useForm({
    defaultValues: { ...EMPTY_VALUES, ...draft },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: bottleFormSchema },
    listeners: { onChange: () => creation.isError && creation.reset() },
    onSubmit: ({ value }) => creation.mutate(bottleFormSchema.parse(value), { onSuccess: onDone }),
  });
  const values = useStore(form.store, (state) => state.values);
  const { data: similarBottles = [] } = useSimilarBottles(
    useDebouncedValue(values.name.trim()),
    useDebouncedValue(values.brand.trim()),
  );
  const upc = parseBarcode(useDebouncedValue(values.upc));
  const barcodeBottles = getPageItems(useBottles(upc ? { upc } : null).data);
  const rejectedField = creation.error instanceof ApiError ? creation.error.body?.field : undefined;

  function requestClose(): void {
    if (form.state.isDefaultValue) onClose();
    else setIsDiscardVisible((isVisible) => !isVisible);
  }
  useImperativeHandle(ref, () => ({ requestClose }));

  function renderTextField(name: keyof typeof TEXT_FIELDS): ReactNode {
    return (
      <form.Field name={name}>
        {(field) => (
          <TextField
            {...TEXT_FIELDS[name]}
            value={field.state.value}
            onChangeText={field.handleChange}
            error={
              name === rejectedField ? creation.error?.message : getFieldError(field.state.meta)
            }
          />
        )}
      </form.Field>
    );
  }

  return (
    <Screen
      isScrollable
      hasBottomInset
      header={<DetailHeader title="Create bottle" backIcon="close" onBack={requestClose} />}
      footer={
        <>
          {!(rejectedField && rejectedField in TEXT_FIELDS) && (
            <ErrorNotice message={creation.error?.message} />
          )}
          <Button
            label={similarBottles.length > 0 ? "Mine is different, create it" : "Create bottle"}
            isLoading={creation.isPending}
            onPress={() => void form.handleSubmit()}
          />
        </>
      }
    >
      <View style={styles.row}>
        <BottleThumbnail
          bottle={{ brand: values.brand, category: values.category ?? "bourbon" }}
          width={76}
          height={124}
        />
        <View style={styles.names}>
          {renderTextField("name")}
          {renderTextField("brand")}
        </View>
      </View>
      <DuplicateBottles
        title="Is it already in the catalog?"
        bottles={similarBottles}
        onSelect={onDone}
      />

      <GroupLabel>Category</GroupLabel>
      <form.Field name="category">
        {(field) => (
          <View>
            <ChipRow
              accessibilityLabel="Category"
              layout="wrap"
              options={CATEGORY_OPTIONS}
              value={field.state.value}
              onChange={(category) => field.handleChange(category)}
            />
            <FieldMessage error={getFieldError(field.state.meta)} />
          </View>
        )}
      </form.Field>

      <GroupLabel>Optional</GroupLabel>
      <View style={styles.row}>
        {renderTextField("proof")}
        {renderTextField("sizeMl")}
      </View>
      <View style={styles.row}>
        {renderTextField("upc")}
        <View style={styles.scanButton}>
          <ScanBarcodeButton
            tone="info"
            onScan={(scannedUpc) => form.setFieldValue("upc", scannedUpc)}
          />
        </View>
      </View>
      <DuplicateBottles
        title="That barcode is on this bottle"
        bottles={barcodeBottles}
        onSelect={onDone}
      />

      <ConfirmDialog
        isVisible={isDiscardVisible}
        title="Discard this bottle?"
        message="What you typed won't be saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={onClose}
        onDismiss={() => setIsDiscardVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  names: { flex: 1, gap: spacing.md },
  scanButton: { paddingTop: 6 },
});
