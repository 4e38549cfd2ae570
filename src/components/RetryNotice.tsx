import type { ReactNode } from "react";
import { Notice } from "./Notice";

/** A failed request on a screen that still has other content. */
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
