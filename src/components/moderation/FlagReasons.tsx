import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/Badge";
import { Pill } from "@/components/Pill";
import type { FlaggedSighting, HiddenReason } from "@/lib/api/generated";
import { FLAG_REASON_LABELS } from "@/lib/flag-reasons";

const HIDDEN_LABELS: Record<HiddenReason, string> = {
  flags: "Hidden until reviewed",
  moderator: "Hidden",
  withdrawn: "Withdrawn",
};

export function FlagReasons({ flag }: { flag: FlaggedSighting }): ReactNode {
  const { reasons, sighting } = flag;
  return (
    <View style={styles.badges}>
      {[...new Set(reasons)].map((reason) => {
        const flagCount = reasons.filter((other) => other === reason).length;
        const label = FLAG_REASON_LABELS[reason] + (flagCount > 1 ? ` ×${flagCount}` : "");
        return <Pill key={reason} tone="error" icon="flag" label={label} />;
      })}
      {sighting.hiddenReason && (
        <Badge kind="hidden" label={HIDDEN_LABELS[sighting.hiddenReason]} />
      )}
      {sighting.status === "gone" && <Badge kind="gone" />}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 6, paddingTop: 6 },
});
