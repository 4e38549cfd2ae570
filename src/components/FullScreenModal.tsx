import { createContext, type ReactNode } from "react";
import { Modal } from "react-native";
import { Portal } from "react-native-paper";

export const InsideModalContext = createContext(false);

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
      <InsideModalContext value>
        <Portal.Host>{children}</Portal.Host>
      </InsideModalContext>
    </Modal>
  );
}
