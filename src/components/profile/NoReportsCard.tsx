import type { ReactElement } from "react";

import { CardList } from "@/components/CardList";
import { IconCircle } from "@/components/IconCircle";
import { ListRow } from "@/components/ListRow";
import { useTabNavigation } from "@/hooks/use-tab-navigation";

export function NoReportsCard(): ReactElement {
  const { openReport } = useTabNavigation();
  return (
    <CardList>
      <ListRow
        title="No reports yet"
        subtitle="Photograph a shelf on your next store run to earn your first points."
        leading={<IconCircle icon="camera" tone="accent" size={48} />}
        onPress={openReport}
      />
    </CardList>
  );
}
