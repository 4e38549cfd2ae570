import { router } from "expo-router";
import type { ReactElement } from "react";

import { CardList } from "@/components/CardList";
import { IconCircle } from "@/components/IconCircle";
import { ListRow } from "@/components/ListRow";

export function NoReportsCard(): ReactElement {
  return (
    <CardList>
      <ListRow
        title="No reports yet"
        subtitle="Photograph a shelf on your next store run to earn your first points."
        leading={<IconCircle icon="camera" tone="accent" size={48} />}
        onPress={() => router.navigate("/report")}
      />
    </CardList>
  );
}
