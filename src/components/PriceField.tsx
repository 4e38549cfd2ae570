import { useState, type ReactNode } from "react";
import { StyleSheet, TextInput, View, type StyleProp, type ViewStyle } from "react-native";
import { useAppTheme } from "@/hooks/use-app-theme";
import { fontFamily, MIN_TOUCH_TARGET, radius, spacing } from "@/theme/tokens";
import { FieldMessage } from "./FieldMessage";
import { FieldOutline } from "./FieldOutline";
import { Text } from "./Text";

const MAX_PRICE_TEXT_LENGTH = 12;

interface PriceFieldProps {
  accessibilityLabel: string;
  /** The typed text; `parsePrice` converts it to cents. */
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  onSubmitEditing?: () => void;
  error?: string;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function PriceField({ error, style, onBlur, ...inputProps }: PriceFieldProps): ReactNode {
  const { colors, dark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isEmpty = inputProps.value === "";

  return (
    <View style={style}>
      <View style={[styles.box, { backgroundColor: colors.surface }]}>
        <Text variant="titleMedium" color={isEmpty ? "onSurfaceVariant" : "onSurface"} aria-hidden>
          $
        </Text>
        <TextInput
          inputMode="decimal"
          returnKeyType="done"
          keyboardAppearance={dark ? "dark" : "light"}
          maxLength={MAX_PRICE_TEXT_LENGTH}
          placeholder="Price"
          placeholderTextColor={colors.onSurfaceVariant}
          selectTextOnFocus
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[
            styles.input,
            {
              color: colors.onSurface,
              fontFamily: isEmpty ? fontFamily.regular : fontFamily.semiBold,
            },
          ]}
          {...inputProps}
        />
        <FieldOutline isFocused={isFocused} hasError={Boolean(error)} />
      </View>
      <FieldMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.md,
    borderRadius: radius.field,
  },
  input: {
    flexGrow: 1,
    flexShrink: 1,
    width: 76,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: 2,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});
