import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";
import type { UndoableAction } from "@/lib/undoable-action";
import { radius, spacing } from "@/theme/tokens";

interface UndoSnackbarProps {
  action: UndoableAction | null;
  onDismiss: () => void;
  /** Distance from the bottom of the screen. The default clears the raised camera button. */
  bottomOffset?: number;
}

export function UndoSnackbar({
  action,
  onDismiss,
  bottomOffset = spacing.xl,
}: UndoSnackbarProps): ReactNode {
  if (!action) return null;
  return (
    <Snackbar
      // A new key restarts the dismissal timeout for each action.
      key={action.message}
      visible
      onDismiss={onDismiss}
      action={{ label: "Undo", onPress: action.onUndo, contentStyle: styles.action }}
      wrapperStyle={{ bottom: bottomOffset, paddingBottom: 0 }}
      style={styles.snackbar}
    >
      {action.message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  snackbar: { marginVertical: 0, marginHorizontal: spacing.lg, borderRadius: radius.field },
  action: { paddingVertical: 2 },
});
