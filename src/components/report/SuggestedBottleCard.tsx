import type { ReactNode } from "react";
import { BottleThumbnail } from "@/components/bottle/BottleThumbnail";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import { useBottle } from "@/hooks/use-bottles";

interface SuggestedBottleCardProps {
  bottleId: string;
  onDismiss: () => void;
}

/** The bottle whose detail screen the user came from. */
export function SuggestedBottleCard({ bottleId, onDismiss }: SuggestedBottleCardProps): ReactNode {
  const { data: bottle } = useBottle(bottleId);
  if (!bottle) return null;
  return (
    <Card isPadded={false}>
      <ListRow
        title={`Spotted ${bottle.name}?`}
        subtitle="Take a photo of it on the shelf."
        leading={<BottleThumbnail bottle={bottle} width={40} height={50} />}
        trailing={
          <IconButton
            icon="close"
            color="onSurfaceVariant"
            accessibilityLabel="Report a different bottle"
            onPress={onDismiss}
          />
        }
      />
    </Card>
  );
}
