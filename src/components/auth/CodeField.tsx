import { useState, type ReactElement } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { FieldMessage } from "@/components/FieldMessage";
import { FieldOutline } from "@/components/FieldOutline";
import { Text } from "@/components/Text";
import { useAppTheme } from "@/hooks/use-app-theme";
import { extractDigits } from "@/lib/digits";
import { radius, spacing } from "@/theme/tokens";

export const CODE_LENGTH = 6;

interface CodeFieldProps {
  value: string;
  onChange: (code: string) => void;
  error?: string;
}

/** One transparent input over six boxes, so that paste and one-time-code autofill work. */
export function CodeField({ value, onChange, error }: CodeFieldProps): ReactElement {
  const { colors, dark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);

  /** Text that is typed or pasted after a complete code replaces it. */
  function changeText(text: string): void {
    const isAppended = value.length === CODE_LENGTH && text.startsWith(value);
    onChange(extractDigits(isAppended ? text.slice(CODE_LENGTH) : text, CODE_LENGTH));
  }

  return (
    <View>
      <View>
        <View style={styles.boxes} aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View key={index} style={[styles.box, { backgroundColor: colors.surface }]}>
              <Text variant="priceLarge">{value[index]}</Text>
              <FieldOutline
                isFocused={isFocused && index === value.length}
                hasError={Boolean(error)}
              />
            </View>
          ))}
        </View>
        <TextInput
          accessibilityLabel="Six-digit code"
          value={value}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          keyboardType="number-pad"
          keyboardAppearance={dark ? "dark" : "light"}
          autoComplete="one-time-code"
          autoFocus
          style={styles.input}
        />
      </View>
      <FieldMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: "row", gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.field,
  },
  // The opacity also hides the caret, since `caretHidden` disables the Paste menu on Android.
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { position: "absolute", inset: 0, opacity: 0.02, color: "transparent" },
});
