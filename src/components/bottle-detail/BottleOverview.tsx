import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { MaxPriceSheet } from "@/components/hunt/MaxPriceSheet";
import { useAdapters } from "@/contexts/adapters-context";
import type { HuntActions } from "@/hooks/use-hunt-actions";
import { useAddHuntItem } from "@/hooks/use-hunt-items";
import { useIsNarrow } from "@/hooks/use-is-narrow";
import type { BottleDetail } from "@/lib/api/generated";
import { formatShortPrice } from "@/lib/format";
import { playSuccessHaptic } from "@/lib/haptics";
import { spacing } from "@/theme/tokens";
import { BottleHeader } from "./BottleHeader";

const TOGGLE_BUTTONS = {
  hunting: { label: "Mark Bagged", icon: "shopping-outline", variant: "positive" },
  bagged: { label: "Hunt again", icon: "target", variant: "tonal" },
} as const;

interface BottleOverviewProps {
  bottle: BottleDetail;
  huntActions: HuntActions;
}

/** The bottle's header, with the controls of its hunt item. */
export function BottleOverview({ bottle, huntActions }: BottleOverviewProps): ReactNode {
  const { toast } = useAdapters();
  const { mutate: addHuntItem, isPending } = useAddHuntItem();
  const [isEditingMaxPrice, setIsEditingMaxPrice] = useState(false);
  const isNarrow = useIsNarrow();
  const huntItem = bottle.huntItem && { ...bottle.huntItem, bottle, bottleId: bottle.id };

  function addToHunt(): void {
    addHuntItem(
      { bottleId: bottle.id },
      { onSuccess: playSuccessHaptic, onError: (error) => toast.show(error.message) },
    );
  }

  const button = huntItem ? (
    <Button
      {...TOGGLE_BUTTONS[huntItem.status]}
      isCompact
      onPress={() => void huntActions.toggleBagged(huntItem)}
    />
  ) : (
    <Button label="Add to hunt" icon="target" isCompact isLoading={isPending} onPress={addToHunt} />
  );

  return (
    <>
      <BottleHeader bottle={bottle} action={button} />
      {huntItem && (
        <View style={styles.chips}>
          {huntItem.status === "hunting" && (
            <View style={styles.chip}>
              <Chip
                icon="tag-outline"
                label={
                  huntItem.maxPriceCents === null
                    ? "Set max price"
                    : `Alerts up to ${formatShortPrice(huntItem.maxPriceCents)}`
                }
                onPress={() => setIsEditingMaxPrice(true)}
              />
            </View>
          )}
          <View style={styles.chip}>
            <Chip
              icon="trash-can-outline"
              label={isNarrow ? "Remove" : "Remove from hunt"}
              onPress={() => void huntActions.deleteItem(huntItem)}
            />
          </View>
        </View>
      )}
      <MaxPriceSheet
        huntItem={isEditingMaxPrice ? huntItem : null}
        onDismiss={() => setIsEditingMaxPrice(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, flexShrink: 1 },
  chips: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
