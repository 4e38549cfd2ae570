import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAppTheme } from "@/hooks/use-app-theme";
import { MOTION_DURATION_MS, radius, spacing } from "@/theme/tokens";
import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  onDismiss: () => void;
  children: ReactNode;
  /** Pinned under the scrolling `children`. */
  footer?: ReactNode;
}

export function BottomSheet({
  isVisible,
  title,
  onDismiss,
  children,
  footer,
}: BottomSheetProps): ReactNode {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const bottomEdgeStyle = { paddingBottom: spacing.lg + insets.bottom };
  return (
    <Overlay
      isVisible={isVisible}
      accessibilityLabel={title}
      justifyContent="flex-end"
      onDismiss={onDismiss}
    >
      <Animated.View
        entering={FadeInDown.duration(MOTION_DURATION_MS)}
        style={[
          styles.sheet,
          { backgroundColor: colors.background, borderColor: colors.outlineVariant },
        ]}
      >
        <View style={styles.header}>
          <Text variant="titleLarge" role="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton
            icon="close"
            color="onSurfaceVariant"
            accessibilityLabel="Close"
            onPress={onDismiss}
          />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !footer && bottomEdgeStyle]}
        >
          {children}
        </ScrollView>
        {footer ? (
          <View style={[styles.footer, { borderColor: colors.outlineVariant }, bottomEdgeStyle]}>
            {footer}
          </View>
        ) : null}
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, borderTopWidth: 1 },
});
