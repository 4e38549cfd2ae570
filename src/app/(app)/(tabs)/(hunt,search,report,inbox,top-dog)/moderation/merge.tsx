import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { DetailHeader } from "@/components/DetailHeader";
import { MergeForm } from "@/components/moderation/MergeForm";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { SkeletonList } from "@/components/SkeletonList";
import { useBottle } from "@/hooks/use-bottles";

function PrefilledMergeForm({ sourceId }: { sourceId: string }): ReactNode {
  const query = useBottle(sourceId);
  return (
    <QueryView query={query} skeleton={<SkeletonList count={2} />}>
      {(source) => <MergeForm initialSource={source} />}
    </QueryView>
  );
}

export default function MergeScreen(): ReactNode {
  const { sourceId } = useLocalSearchParams<{ sourceId?: string }>();
  return (
    <Screen isScrollable header={<DetailHeader title="Merge bottles" />}>
      {sourceId ? <PrefilledMergeForm sourceId={sourceId} /> : <MergeForm />}
    </Screen>
  );
}
