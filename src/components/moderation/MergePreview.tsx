import { router } from "expo-router";
import type { ReactNode } from "react";
import { QueryView } from "@/components/QueryView";
import { SkeletonList } from "@/components/SkeletonList";
import { useMergeBottles, useMergePreview, type MergeRequest } from "@/hooks/use-moderation";
import { DecisionButton } from "./DecisionButton";
import { MergeCounts } from "./MergeCounts";

export function MergePreview({ request }: { request: MergeRequest }): ReactNode {
  const preview = useMergePreview(request);
  const merge = useMergeBottles(request);
  return (
    <QueryView isCompact query={preview} skeleton={<SkeletonList shape="row" count={2} />}>
      {(summary) => (
        <>
          <MergeCounts summary={summary} />
          <DecisionButton
            label="Merge"
            icon="call-merge"
            mutation={merge}
            dialog={{
              title: "Merge these bottles?",
              message: `${summary.source.name} becomes ${summary.target.name} for every hunter. This can't be undone.`,
              confirmLabel: "Merge bottles",
            }}
            onSuccess={() => router.dismissTo("/moderation")}
          />
        </>
      )}
    </QueryView>
  );
}
