import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { LinkTitle } from "@/components/LinkTitle";
import { Text } from "@/components/Text";
import { useMe } from "@/hooks/use-me";
import type { Store } from "@/lib/api/generated";
import { openDirections } from "@/lib/directions";
import { formatStoreFacts } from "@/lib/store-facts";
import { MIN_TOUCH_TARGET, PRESSED_OPACITY, spacing } from "@/theme/tokens";

/** A link to the store beside Directions, which moves to its own line under a long name. */
export function StoreCard({ store }: { store: Store }): ReactNode {
  const facts = formatStoreFacts(store, useMe().units);
  return (
    <Card isPadded={false} style={styles.card}>
      <Pressable
        role="link"
        aria-label={`${store.name}, ${facts}`}
        onPress={() => router.push(`/stores/${store.id}`)}
        style={({ pressed }) => [styles.link, pressed && { opacity: PRESSED_OPACITY }]}
      >
        <LinkTitle variant="titleMedium" title={store.name} />
        <Text variant="bodySmall">{facts}</Text>
      </Pressable>
      <Button
        label="Directions"
        icon="directions"
        isCompact
        onPress={() => void openDirections(store)}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  // On a shared line the link takes the spare width. On its own line the button does.
  link: { flexGrow: 100, flexShrink: 1, minHeight: MIN_TOUCH_TARGET, justifyContent: "center" },
  button: { flexGrow: 1 },
});
