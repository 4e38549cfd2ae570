import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { BottlePicker } from "@/components/bottle/BottlePicker";
import { Chip } from "@/components/Chip";
import { useAppTheme } from "@/hooks/use-app-theme";
import type { Bottle } from "@/lib/api/generated";
import { getBottleFormValues, getChoices } from "@/lib/review/question";
import type { ReviewRow } from "@/lib/review/rows";
import { spacing } from "@/theme/tokens";
import { SizeSheet } from "./SizeSheet";

interface BottleChoicesProps {
  row: ReviewRow;
  /** Hides only the chips: the dialogs stay mounted, so that they can animate out. */
  isVisible: boolean;
  onSelect: (bottle: Bottle) => void;
}

/** The ways to set an item's bottle: a candidate, a new bottle, another size or a search. */
export function BottleChoices({ row, isVisible, onSelect }: BottleChoicesProps): ReactNode {
  const { colors } = useAppTheme();
  const [dialog, setDialog] = useState<"search" | "create" | "size" | null>(null);
  const { detection } = row;
  const { bottle } = row.item;
  const choices = getChoices(detection, bottle);
  const isUnknownLabel = !bottle && choices.length === 0;

  function selectBottle(selectedBottle: Bottle): void {
    setDialog(null);
    onSelect(selectedBottle);
  }

  return (
    <>
      {isVisible && (
        <View
          style={[styles.chips, bottle && [styles.panel, { backgroundColor: colors.background }]]}
        >
          {choices.map((choice) => (
            <Chip
              key={choice.bottle.id}
              label={choice.label}
              onPress={() => selectBottle(choice.bottle)}
            />
          ))}
          {isUnknownLabel && (
            <Chip icon="plus" label="Create bottle" onPress={() => setDialog("create")} />
          )}
          {bottle && (
            <Chip icon="resize" label="Different size" onPress={() => setDialog("size")} />
          )}
          <Chip
            icon="magnify"
            label={bottle || isUnknownLabel ? "Other bottle" : "Other"}
            onPress={() => setDialog("search")}
          />
        </View>
      )}
      <BottlePicker
        isVisible={dialog === "search" || dialog === "create"}
        title="Which bottle is it?"
        initialQuery={bottle?.brand ?? detection?.brand ?? ""}
        initialDraft={dialog === "create" && detection ? getBottleFormValues(detection) : undefined}
        onSelect={selectBottle}
        onDismiss={() => setDialog(null)}
      />
      {bottle && (
        <SizeSheet
          isVisible={dialog === "size"}
          bottle={bottle}
          onSelect={selectBottle}
          onDismiss={() => setDialog(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  // Spans the card, which sets the corrections apart from the toggles under them.
  panel: {
    marginHorizontal: -spacing.md,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
