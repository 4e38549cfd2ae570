import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAppTheme } from "@/hooks/use-app-theme";
import { radius } from "@/theme/tokens";

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a card, for a virtualized list, whose rows have no common parent to style. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  const { colors } = useAppTheme();
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <View style={[styles.segment, colorStyle, isFirst && styles.first, isLast && styles.last]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { borderWidth: 1, borderBottomWidth: 0, overflow: "hidden" },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
