import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ProgressBar } from "react-native-paper";
import { Text } from "@/components/Text";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useCountdown } from "@/hooks/use-countdown";
import { radius, spacing } from "@/theme/tokens";
import { formatRetryMessage, type QueueStatus } from "./queue-status";

const BAR_HEIGHT = 5;

function RetryCountdown({ retryAtMs }: { retryAtMs: number }): ReactNode {
  return <Text variant="bodySmall">{formatRetryMessage(useCountdown(retryAtMs))}</Text>;
}

/** The line under a status's title: the upload's progress, the next retry or the reason. */
export function QueueProgress({ status }: { status: QueueStatus }): ReactNode {
  const { colors } = useAppTheme();
  const { detail, progress, retryAtMs, tone } = status;

  if (retryAtMs !== undefined) return <RetryCountdown retryAtMs={retryAtMs} />;
  if (progress !== undefined) {
    return (
      <View style={styles.track}>
        <ProgressBar
          aria-label="Upload"
          progress={progress}
          style={{ height: BAR_HEIGHT, backgroundColor: colors.outlineVariant }}
        />
      </View>
    );
  }
  return detail ? (
    <Text variant="bodySmall" color={tone === "error" ? "error" : "onSurfaceVariant"}>
      {detail}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  track: {
    height: BAR_HEIGHT,
    marginVertical: spacing.xs,
    borderRadius: radius.full,
    overflow: "hidden",
  },
});
