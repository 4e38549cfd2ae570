import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ErrorNotice } from "@/components/ErrorNotice";
import { ListRow } from "@/components/ListRow";
import { SightingPhoto } from "@/components/sighting/SightingPhoto";
import { useDismissFlags, useHideSighting } from "@/hooks/use-moderation";
import type { FlaggedSighting } from "@/lib/api/generated";
import { formatPrice } from "@/lib/format";
import { spacing } from "@/theme/tokens";
import { DecisionButton } from "./DecisionButton";
import { FlagReasons } from "./FlagReasons";
import { ReporterRow } from "./ReporterRow";

export function FlagCard({ flag }: { flag: FlaggedSighting }): ReactNode {
  const { id, bottle, store, priceCents } = flag.sighting;
  const dismissMutation = useDismissFlags(id);
  const hideMutation = useHideSighting(id);

  return (
    <Card isPadded={false}>
      <View style={styles.evidence}>
        <ReporterRow flag={flag} />
        <SightingPhoto sighting={{ photo: flag.photo, bottle }} />
      </View>
      <ListRow
        title={bottle.name}
        subtitle={`${priceCents === null ? "No price" : formatPrice(priceCents)} at ${store.name}`}
        onPress={() => router.push(`/sightings/${id}`)}
      >
        <FlagReasons flag={flag} />
      </ListRow>
      <View style={styles.decision}>
        <ErrorNotice message={dismissMutation.error?.message} />
        <View style={styles.buttons}>
          <Button
            label="Dismiss"
            accessibilityLabel={`Dismiss flags on ${bottle.name}`}
            icon="check"
            variant="positive"
            isCompact
            isLoading={dismissMutation.isPending}
            style={styles.button}
            onPress={dismissMutation.mutate}
          />
          <DecisionButton
            label="Hide"
            accessibilityLabel={`Hide ${bottle.name}`}
            icon="eye-off-outline"
            variant="outlined"
            isCompact
            isDisabled={dismissMutation.isPending}
            style={styles.button}
            mutation={hideMutation}
            dialog={{
              title: "Hide this sighting?",
              message: `Hunters won't see ${bottle.name} at ${store.name}, and its points are taken back. This can't be undone.`,
              confirmLabel: "Hide sighting",
            }}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  evidence: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  decision: { gap: spacing.sm, padding: spacing.md, paddingTop: spacing.xs },
  buttons: { flexDirection: "row", gap: spacing.sm },
  button: { flex: 1 },
});
