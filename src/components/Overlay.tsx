import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAppTheme } from "@/hooks/use-app-theme";
import { spacing } from "@/theme/tokens";

interface OverlayProps {
  isVisible: boolean;
  accessibilityLabel: string;
  justifyContent: ViewStyle["justifyContent"];
  /** Called for a press on the backdrop and for Android's back button. */
  onDismiss: () => void;
  children: ReactNode;
}

/** A native Modal: unlike Paper's Portal, it keeps React contexts and covers modal screens. */
export function Overlay({
  isVisible,
  accessibilityLabel,
  justifyContent,
  onDismiss,
  children,
}: OverlayProps): ReactNode {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={isVisible}
      aria-label={accessibilityLabel}
      onRequestClose={onDismiss}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onDismiss}
        style={{
          flex: 1,
          justifyContent,
          backgroundColor: colors.backdrop,
          paddingTop: insets.top + spacing.lg,
        }}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}
