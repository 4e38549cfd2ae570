import type { ReactNode } from "react";
import { Modal } from "react-native";

interface FullScreenModalProps {
  isVisible: boolean;
  accessibilityLabel: string;
  /** Called for Android's back button. */
  onRequestClose: () => void;
  children: ReactNode;
}

export function FullScreenModal({
  isVisible,
  accessibilityLabel,
  onRequestClose,
  children,
}: FullScreenModalProps): ReactNode {
  return (
    <Modal
      visible={isVisible}
      aria-label={accessibilityLabel}
      onRequestClose={onRequestClose}
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
    >
      {children}
    </Modal>
  );
}
