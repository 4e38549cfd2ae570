import { useState, type ComponentProps, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { TextInput } from "react-native-paper";
import { useAppTheme } from "@/hooks/use-app-theme";
import { radius } from "@/theme/tokens";
import { FieldMessage } from "./FieldMessage";
import { FieldOutline } from "./FieldOutline";

interface TextFieldProps extends Omit<
  ComponentProps<typeof TextInput>,
  "error" | "label" | "style"
> {
  label: string;
  error?: string;
  hint?: string;
  /** Applied to the container of the input and its message. */
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  error,
  hint,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, dark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={style}>
      <View style={styles.box}>
        <TextInput
          label={label}
          accessibilityLabel={label}
          error={Boolean(error)}
          keyboardAppearance={dark ? "dark" : "light"}
          underlineStyle={styles.underline}
          style={{ backgroundColor: colors.surface }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        <FieldOutline isFocused={isFocused} hasError={Boolean(error)} />
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: radius.field, overflow: "hidden" },
  underline: { display: "none" },
});
