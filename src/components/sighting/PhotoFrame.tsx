import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Icon } from "@/components/Icon";
import { useAppTheme } from "@/hooks/use-app-theme";
import { PRESSED_OPACITY, radius, spacing } from "@/theme/tokens";

interface PhotoFrameProps {
  aspectRatio: number;
  onExpand: () => void;
  children: ReactNode;
}

/** The rounded frame of a photo that can be opened full screen. */
export function PhotoFrame({ aspectRatio, onExpand, children }: PhotoFrameProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Pressable
      role="button"
      aria-label="View the photo full screen"
      onPress={onExpand}
      style={({ pressed }) => [
        styles.frame,
        { aspectRatio, backgroundColor: colors.surfaceVariant },
        pressed && { opacity: PRESSED_OPACITY },
      ]}
    >
      {children}
      <View style={[styles.expandIcon, { backgroundColor: colors.surface }]}>
        <Icon name="arrow-expand" size={16} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.card, overflow: "hidden" },
  expandIcon: {
    position: "absolute",
    top: spacing.sm,
    right: spacing.sm,
    padding: 6,
    borderRadius: radius.full,
    opacity: 0.9,
  },
});
