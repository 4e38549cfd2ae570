import type { ReactNode } from "react";
import { addLineBreakHints } from "@/lib/line-breaks";
import { Avatar } from "./Avatar";
import { Button } from "./Button";
import { Card } from "./Card";
import { ListRow } from "./ListRow";

interface HunterCardProps {
  handle: string;
  action: { label: string; isLoading: boolean; onPress: () => void };
}

export function HunterCard({ handle, action }: HunterCardProps): ReactNode {
  return (
    <Card isPadded={false}>
      <ListRow
        title={`@${addLineBreakHints(handle)}`}
        leading={<Avatar handle={handle} />}
        trailing={
          <Button
            {...action}
            accessibilityLabel={`${action.label} ${handle}`}
            variant="tonal"
            isCompact
          />
        }
      />
    </Card>
  );
}
