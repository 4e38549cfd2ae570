import type { ComponentProps, ReactNode } from "react";
import { Notice } from "./Notice";

interface ErrorNoticeProps extends Pick<ComponentProps<typeof Notice>, "action"> {
  message: string | null | undefined;
}

/** The message of a failed write. Renders nothing without a `message`. */
export function ErrorNotice({ message, action }: ErrorNoticeProps): ReactNode {
  if (!message) return null;
  return <Notice tone="error" icon="alert-circle-outline" message={message} action={action} />;
}
