import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { spacing } from "@/theme/tokens";
import { Chip } from "./Chip";
import type { SingleChoiceProps } from "./single-choice";

interface ChipRowProps<Value> extends SingleChoiceProps<Value> {
  /** "scroll" spans the screen and includes the edge padding; "wrap" fits its parent. */
  layout?: "scroll" | "wrap";
}

export function ChipRow<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
  layout = "scroll",
}: ChipRowProps<Value>): ReactNode {
  const chips = (
    <View role="radiogroup" aria-label={accessibilityLabel} style={[styles.row, styles[layout]]}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (layout === "wrap") return chips;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", columnGap: spacing.sm },
  scroll: { paddingHorizontal: spacing.lg },
  wrap: { flexWrap: "wrap" },
  scrollView: { flexGrow: 0, flexShrink: 0 },
});
