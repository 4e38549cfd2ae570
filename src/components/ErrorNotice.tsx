import type { ReactNode } from "react";
import { Notice } from "./Notice";

/** The message of a failed write. Renders nothing without a `message`. */
export function ErrorNotice({ message }: { message: string | null | undefined }): ReactNode {
  return message ? <Notice tone="error" icon="alert-circle-outline" message={message} /> : null;
}
