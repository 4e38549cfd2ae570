import type { ReactNode } from "react";
import { Modal } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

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
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      visible={isVisible}
      aria-label={accessibilityLabel}
      onRequestClose={onRequestClose}
      animationType={isMotionReduced ? "fade" : "slide"}
      statusBarTranslucent
      navigationBarTranslucent
    >
      {children}
    </Modal>
  );
}
