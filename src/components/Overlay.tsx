import { use, type ReactNode } from "react";
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";
import { Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAppTheme } from "@/hooks/use-app-theme";
import { spacing } from "@/theme/tokens";
import { InsideModalContext } from "./FullScreenModal";

interface OverlayProps {
  isVisible: boolean;
  accessibilityLabel: string;
  justifyContent: ViewStyle["justifyContent"];
  /** Called for a press on the backdrop and for Android's back button. */
  onDismiss: () => void;
  children: ReactNode;
}

/** The backdrop and keyboard avoidance of a sheet or dialog. */
export function Overlay({
  isVisible,
  accessibilityLabel,
  justifyContent,
  onDismiss,
  children,
}: OverlayProps): ReactNode {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isInsideModal = use(InsideModalContext);
  const content = (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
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
  );

  // On iOS, dismissing a Modal that presents a second one dismisses only the second.
  if (isInsideModal) {
    return (
      isVisible && (
        <Portal>
          <View
            role="dialog"
            aria-modal
            aria-label={accessibilityLabel}
            style={StyleSheet.absoluteFill}
          >
            {content}
          </View>
        </Portal>
      )
    );
  }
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
      {content}
    </Modal>
  );
}
