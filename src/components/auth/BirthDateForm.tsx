import { revalidateLogic, useForm, useStore } from "@tanstack/react-form";
import { useRef, type ReactElement } from "react";
import { Platform, StyleSheet, View, type TextInput } from "react-native";

import { Button } from "@/components/Button";
import { FieldMessage } from "@/components/FieldMessage";
import { FieldOutline } from "@/components/FieldOutline";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { MIN_AGE_YEARS, validateBirthDate, type BirthDateFields } from "@/lib/auth/birth-date";
import { extractDigits } from "@/lib/digits";
import { spacing } from "@/theme/tokens";

const FIELDS = [
  { name: "month", label: "Month", digitCount: 2, flex: 3 },
  { name: "day", label: "Day", digitCount: 2, flex: 3 },
  { name: "year", label: "Year", digitCount: 4, flex: 4 },
] as const;

export function BirthDateForm({
  onSubmit,
}: {
  onSubmit: (fields: BirthDateFields) => void;
}): ReactElement {
  const inputRefs = useRef<(Pick<TextInput, "focus"> | null)[]>([]);
  const form = useForm({
    defaultValues: { month: "", day: "", year: "" },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: ({ value }) => validateBirthDate(value, new Date()) },
    onSubmit: ({ value }) => onSubmit(value),
  });
  const error = useStore(form.store, (state) => state.errorMap.onDynamic);

  return (
    <>
      <View style={styles.heading}>
        <Text variant="titleLarge" role="heading">
          When were you born?
        </Text>
        <Text color="onSurfaceVariant">You must be {MIN_AGE_YEARS} or older to use Bluetick.</Text>
      </View>
      <View>
        <View style={styles.fields}>
          {FIELDS.map(({ name, label, digitCount, flex }, index) => (
            <form.Field key={name} name={name}>
              {(field) => (
                <View style={{ flex }}>
                  <TextField
                    ref={(input: Pick<TextInput, "focus"> | null) => {
                      inputRefs.current[index] = input;
                    }}
                    label={label}
                    value={field.state.value}
                    onChangeText={(text) => {
                      const digits = extractDigits(text, digitCount);
                      field.handleChange(digits);
                      if (digits.length === digitCount) inputRefs.current[index + 1]?.focus();
                    }}
                    onSubmitEditing={() => void form.handleSubmit()}
                    keyboardType="number-pad"
                    // These hints are not valid in HTML.
                    autoComplete={Platform.OS === "web" ? undefined : `birthdate-${name}`}
                    selectTextOnFocus
                  />
                  {error?.field === name && <FieldOutline isFocused={false} hasError />}
                </View>
              )}
            </form.Field>
          ))}
        </View>
        <FieldMessage error={error?.message} />
      </View>
      <Button label="Continue" onPress={form.handleSubmit} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  fields: { flexDirection: "row", gap: spacing.sm },
});
