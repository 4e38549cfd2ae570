import { useState, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Button } from "@/components/Button";
import { CardList } from "@/components/CardList";
import { ErrorNotice } from "@/components/ErrorNotice";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { useAdapters } from "@/contexts/adapters-context";
import { useFlagSighting } from "@/hooks/use-sightings";
import type { FlagReason } from "@/lib/api/generated";
import { zFlagReason } from "@/lib/api/generated/zod.gen";
import { FLAG_REASON_LABELS } from "@/lib/flag-reasons";
import { PRESSED_OPACITY } from "@/theme/tokens";

const REASON_HINTS: Record<FlagReason, string> = {
  wrong_bottle: "The photo shows a different bottle",
  wrong_price: "The tag shows a different price",
  fake: "It isn't a real shelf in this store",
  resale: "Someone is selling or trading",
  offensive: "The photo or a name is abusive",
};

interface FlagFormProps {
  sightingId: string;
  onFlagged: () => void;
}

export function FlagForm({ sightingId, onFlagged }: FlagFormProps): ReactNode {
  const { toast } = useAdapters();
  const { mutate: flagSighting, isPending, error } = useFlagSighting(sightingId);
  const [selectedReason, setSelectedReason] = useState<FlagReason | null>(null);

  function handleSuccess(): void {
    toast.show("Thanks. A moderator will have a look.");
    onFlagged();
  }

  function renderReason(reason: FlagReason): ReactNode {
    const isSelected = reason === selectedReason;
    return (
      <Pressable
        key={reason}
        role="radio"
        aria-label={FLAG_REASON_LABELS[reason]}
        accessibilityHint={REASON_HINTS[reason]}
        aria-checked={isSelected}
        onPress={() => setSelectedReason(reason)}
        style={({ pressed }) => pressed && { opacity: PRESSED_OPACITY }}
      >
        <ListRow
          title={FLAG_REASON_LABELS[reason]}
          subtitle={REASON_HINTS[reason]}
          trailing={
            <Icon
              name={isSelected ? "radiobox-marked" : "radiobox-blank"}
              color={isSelected ? "primary" : "outline"}
              size={24}
            />
          }
        />
      </Pressable>
    );
  }

  return (
    <>
      <View role="radiogroup" aria-label="Reason">
        <CardList>{zFlagReason.options.map(renderReason)}</CardList>
      </View>
      <ErrorNotice message={error?.message} />
      <Button
        label="Send flag"
        isDisabled={selectedReason === null}
        isLoading={isPending}
        onPress={() => selectedReason && flagSighting(selectedReason, { onSuccess: handleSuccess })}
      />
    </>
  );
}
