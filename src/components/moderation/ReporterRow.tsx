import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { HunterAvatar } from "@/components/HunterAvatar";
import { Pill } from "@/components/Pill";
import { Text } from "@/components/Text";
import { useSuspendUser } from "@/hooks/use-moderation";
import { useNow } from "@/hooks/use-now";
import type { FlaggedSighting, Hunter } from "@/lib/api/generated";
import { formatRelativeTime } from "@/lib/format";
import { addLineBreakHints } from "@/lib/line-breaks";
import { MIN_TOUCH_TARGET, spacing } from "@/theme/tokens";
import { DecisionButton } from "./DecisionButton";

function SuspendButton({ hunter }: { hunter: Hunter }): ReactNode {
  const suspension = useSuspendUser(hunter);
  return (
    <DecisionButton
      label="Suspend"
      accessibilityLabel={`Suspend ${hunter.handle}`}
      variant="text"
      isCompact
      mutation={suspension}
      dialog={{
        title: "Suspend this hunter?",
        message: `@${hunter.handle} can't use Bluetick until a moderator reinstates them. Their sightings stay up unless you hide them.`,
        confirmLabel: "Suspend hunter",
      }}
    />
  );
}

export function ReporterRow({ flag }: { flag: FlaggedSighting }): ReactNode {
  const { reporterId: id, reporterHandle: handle, isOwn } = flag.sighting;
  const now = useNow();
  return (
    <View style={styles.row}>
      <HunterAvatar userId={id} handle={handle} size={36} />
      <View style={styles.text}>
        <Text variant="titleSmall">{id ? `@${addLineBreakHints(handle)}` : handle}</Text>
        <Text variant="bodySmall">Reported {formatRelativeTime(flag.sighting.takenAt, now)}</Text>
      </View>
      {flag.isReporterSuspended && <Pill tone="stale" icon="cancel" label="Suspended" />}
      {!flag.isReporterSuspended && id && !isOwn && <SuspendButton hunter={{ id, handle }} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_TARGET, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  text: { flex: 1 },
});
