import type { ReactNode } from "react";
import { BottleListRow } from "@/components/bottle/BottleListRow";
import { CardList } from "@/components/CardList";
import { GroupLabel } from "@/components/GroupLabel";
import { useSimilarBottles } from "@/hooks/use-bottles";
import type { Bottle } from "@/lib/api/generated";

interface MergeSuggestionsProps {
  source: Bottle;
  onSelect: (target: Bottle) => void;
}

export function MergeSuggestions({ source, onSelect }: MergeSuggestionsProps): ReactNode {
  const { data: similarBottles = [] } = useSimilarBottles(source.name, source.brand);
  const suggestions = similarBottles.filter((bottle) => bottle.id !== source.id);
  if (suggestions.length === 0) return null;

  return (
    <>
      <GroupLabel>Close matches</GroupLabel>
      <CardList>
        {suggestions.map((bottle) => (
          <BottleListRow key={bottle.id} bottle={bottle} onPress={() => onSelect(bottle)} />
        ))}
      </CardList>
    </>
  );
}
