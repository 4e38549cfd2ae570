import type { ReactNode } from "react";
import { Notice } from "./Notice";

/** A failed request whose earlier results are still on screen. */
export function RetryNotice({
  message,
  onRetry,
}: {
  message: string;
  onRetry: () => void;
}): ReactNode {
  return (
    <Notice
      icon="alert-circle-outline"
      message={message}
      action={{ label: "Retry", onPress: onRetry }}
    />
  );
}
