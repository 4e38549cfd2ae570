import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GroupLabel } from "@/components/GroupLabel";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { useMe } from "@/hooks/use-me";
import { useNow } from "@/hooks/use-now";
import type { Confirmation } from "@/lib/api/generated";
import { formatCount, formatPrice, formatRelativeTime, joinDetails } from "@/lib/format";
import { formatHunterName } from "@/lib/hunter-name";
import { spacing } from "@/theme/tokens";

export function ConfirmationHistory({
  confirmations,
}: {
  confirmations: Confirmation[];
}): ReactNode {
  const user = useMe();
  const now = useNow();
  if (confirmations.length === 0) return null;

  function renderRow({ id, kind, userId, handle, priceCents, createdAt }: Confirmation): ReactNode {
    const isGone = kind === "gone";
    const name = userId === user.id ? "You" : formatHunterName(userId, handle);
    const details = joinDetails([
      isGone && "Gone",
      priceCents !== null && formatPrice(priceCents),
      formatRelativeTime(createdAt, now),
    ]);
    return (
      <View
        key={id}
        accessible
        role="listitem"
        aria-label={joinDetails([name, !isGone && "Still there", details])}
        style={styles.row}
      >
        <Icon
          name={isGone ? "close-circle" : "check-circle"}
          color={isGone ? "stale" : "fresh"}
          size={18}
        />
        <Text style={styles.name}>{name}</Text>
        <Text variant="bodySmall" style={styles.details}>
          {details}
        </Text>
      </View>
    );
  }

  return (
    <>
      <GroupLabel>{formatCount(confirmations.length, "confirmation")}</GroupLabel>
      <View role="list" style={styles.list}>
        {confirmations.map(renderRow)}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6, paddingHorizontal: spacing.xs },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  name: { flexShrink: 1 },
  details: { marginLeft: "auto" },
});
