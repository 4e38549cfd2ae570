import type { ReactNode } from "react";
import { BottleThumbnail } from "@/components/bottle/BottleThumbnail";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { useBottle } from "@/hooks/use-bottles";
import type { Bottle } from "@/lib/api/generated";
import { isBottleOffered, type ReviewRow } from "@/lib/review/rows";
import { CROP_SIZE } from "./PhotoCrop";

interface SuggestionCardProps {
  bottleId: string;
  rows: ReviewRow[];
  onAccept: (bottle: Bottle) => void;
}

/** Offers the bottle that the report was started from, unless the photo already led to it. */
export function SuggestionCard({ bottleId, rows, onAccept }: SuggestionCardProps): ReactNode {
  const { data: bottle } = useBottle(bottleId);
  if (!bottle || isBottleOffered(rows, bottle.id)) return null;
  return (
    <Card isPadded={false}>
      <ListRow
        title={bottle.name}
        subtitle="Is it in this photo?"
        leading={<BottleThumbnail bottle={bottle} {...CROP_SIZE} />}
        trailing={
          <Button
            label="Yes"
            accessibilityLabel={`Yes, report ${bottle.name}`}
            variant="tonal"
            isCompact
            onPress={() => onAccept(bottle)}
          />
        }
      />
    </Card>
  );
}
