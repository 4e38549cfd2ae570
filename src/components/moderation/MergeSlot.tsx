import { useState, type ReactNode } from "react";
import { BottleListRow } from "@/components/bottle/BottleListRow";
import { BottlePicker } from "@/components/bottle/BottlePicker";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconCircle } from "@/components/IconCircle";
import { ListRow } from "@/components/ListRow";
import type { Bottle } from "@/lib/api/generated";

interface MergeSlotProps {
  /** Completes "Pick" and "Change", such as "the duplicate". */
  name: string;
  bottle: Bottle | undefined;
  initialQuery: string | undefined;
  onChange: (bottle: Bottle) => void;
}

/** One of a merge's two bottles, with the picker that chooses it. */
export function MergeSlot({ name, bottle, initialQuery, onChange }: MergeSlotProps): ReactNode {
  const [isPicking, setIsPicking] = useState(false);

  function selectBottle(selectedBottle: Bottle): void {
    setIsPicking(false);
    onChange(selectedBottle);
  }

  return (
    <Card isPadded={false}>
      {bottle ? (
        <BottleListRow
          bottle={bottle}
          trailing={
            <Button
              label="Change"
              accessibilityLabel={`Change ${name}`}
              variant="text"
              isCompact
              onPress={() => setIsPicking(true)}
            />
          }
        />
      ) : (
        <ListRow
          title={`Pick ${name}`}
          titleColor="secondary"
          leading={<IconCircle icon="magnify" size={46} />}
          onPress={() => setIsPicking(true)}
        />
      )}
      <BottlePicker
        isVisible={isPicking}
        title={`Pick ${name}`}
        initialQuery={initialQuery}
        canCreate={false}
        onSelect={selectBottle}
        onDismiss={() => setIsPicking(false)}
      />
    </Card>
  );
}
