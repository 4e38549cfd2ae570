import type { ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";
import { Button } from "@/components/Button";
import { ErrorNotice } from "@/components/ErrorNotice";
import { Text } from "@/components/Text";
import { useIsOnline } from "@/hooks/use-is-online";
import { formatCount } from "@/lib/format";
import type { ReviewValidation } from "@/lib/review/validation";
import type { Report } from "@/lib/upload-queue/queued-photo";
import { PRESSED_OPACITY } from "@/theme/tokens";

interface SubmitBarProps {
  sightingCount: number;
  validation: ReviewValidation;
  error: string | undefined;
  isPending: boolean;
  onSubmit: (report: Report) => void;
  onShowBlocker: (itemId: string | null) => void;
}

export function SubmitBar({
  sightingCount,
  validation: { report, blocker },
  error,
  isPending,
  onSubmit,
  onShowBlocker,
}: SubmitBarProps): ReactNode {
  const isOnline = useIsOnline();
  return (
    <>
      <ErrorNotice message={error} />
      {blocker && (
        <Pressable
          role="button"
          onPress={() => onShowBlocker(blocker.itemId)}
          style={({ pressed }) => [styles.blocker, pressed && { opacity: PRESSED_OPACITY }]}
        >
          <Text variant="bodySmall" align="center" aria-live="polite">
            {blocker.message}
          </Text>
        </Pressable>
      )}
      {report && !isOnline && (
        <Text variant="bodySmall" align="center">
          {"You're offline. We'll send it when you have a signal."}
        </Text>
      )}
      <Button
        label={`Submit ${formatCount(sightingCount, "sighting")}`}
        isDisabled={!report}
        isLoading={isPending}
        onPress={() => report && onSubmit(report)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The padding gives a 44-point target and the margin cancels its effect on the layout.
  blocker: { paddingVertical: 13, marginVertical: -13 },
});
