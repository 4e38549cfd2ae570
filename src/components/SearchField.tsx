import { useState, type ReactNode, type Ref } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { useAppTheme } from "@/hooks/use-app-theme";
import { fontFamily, LIMITED_FONT_SCALE, radius, spacing } from "@/theme/tokens";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  accessibilityLabel: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  /** Shown while the field is empty; the clear button replaces it. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function SearchField({ trailing, ...inputProps }: SearchFieldProps): ReactNode {
  const { colors, dark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = isFocused ? colors.primary : colors.outlineVariant;

  return (
    <View style={[styles.field, { backgroundColor: colors.surface, borderColor }]}>
      <Icon name="magnify" size={22} color="onSurfaceVariant" />
      <TextInput
        role="searchbox"
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        keyboardAppearance={dark ? "dark" : "light"}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        placeholderTextColor={colors.onSurfaceVariant}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: colors.onSurface }]}
        {...inputProps}
      />
      {inputProps.value === "" ? (
        trailing
      ) : (
        <IconButton
          icon="close"
          color="onSurfaceVariant"
          accessibilityLabel="Clear search"
          onPress={() => inputProps.onChangeText("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.full,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingLeft: spacing.md,
    fontFamily: fontFamily.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});
