import type { ReactNode } from "react";
import { Notice } from "@/components/Notice";
import type { HiddenReason, Sighting } from "@/lib/api/generated";

const HIDDEN_MESSAGES: Record<HiddenReason, string> = {
  flags: "Hunters flagged this sighting. It's hidden until a moderator has a look.",
  moderator: "A moderator hid this sighting. Its points were taken back.",
  withdrawn: "This sighting was withdrawn. Its points were taken back.",
};

/** Why the sighting is hidden, or its first gone confirmation. A second one makes it gone. */
export function StatusNotice({ sighting }: { sighting: Sighting }): ReactNode {
  const { status, hiddenReason, goneCount } = sighting;
  if (hiddenReason)
    return <Notice icon="eye-off-outline" message={HIDDEN_MESSAGES[hiddenReason]} />;
  if (status !== "active" || goneCount === 0) return null;
  return <Notice icon="alert-outline" message="1 hunter says it's gone" />;
}
