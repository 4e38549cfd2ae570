import { useEffect, type ReactNode } from "react";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAppTheme } from "@/hooks/use-app-theme";
import { radius, spacing } from "@/theme/tokens";
import { Button } from "./Button";
import { ErrorNotice } from "./ErrorNotice";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isPending?: boolean;
  error?: string | null;
  onConfirm: () => void;
  onDismiss: () => void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = false,
  isPending = false,
  error,
  onConfirm,
  onDismiss,
}: ConfirmDialogProps): ReactNode {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();

  // KeyboardAvoidingView ignores a keyboard that opened before it mounted.
  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  function handleDismiss(): void {
    // The dialog shows a failure, so it stays open while the request is pending.
    if (!isPending) onDismiss();
  }

  return (
    <Overlay
      isVisible={isVisible}
      accessibilityLabel={title}
      justifyContent="center"
      onDismiss={handleDismiss}
    >
      <ScrollView
        alwaysBounceVertical={false}
        style={[
          styles.dialog,
          { backgroundColor: colors.surface, marginBottom: spacing.xl + insets.bottom },
        ]}
        contentContainerStyle={styles.content}
      >
        <Text variant="headlineSmall" role="heading">
          {title}
        </Text>
        <Text color="onSurfaceVariant">{message}</Text>
        <ErrorNotice message={error} />
        <View style={styles.actions}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? "danger" : "primary"}
            isLoading={isPending}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="text" isDisabled={isPending} onPress={onDismiss} />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { flexGrow: 0, margin: spacing.xl, borderRadius: radius.sheet },
  content: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.md },
  actions: { gap: spacing.xs, paddingTop: spacing.sm },
});
