import { router } from "expo-router";
import type { ReactNode } from "react";
import { BottleListRow } from "@/components/bottle/BottleListRow";
import { Card } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { GroupLabel } from "@/components/GroupLabel";
import { IconCircle } from "@/components/IconCircle";
import { ListRow } from "@/components/ListRow";
import { PagedList } from "@/components/PagedList";
import { SkeletonList } from "@/components/SkeletonList";
import { useUserBottles } from "@/hooks/use-moderation";
import { getPageItems } from "@/lib/paging";
import { spacing } from "@/theme/tokens";

export function UserBottleList(): ReactNode {
  const query = useUserBottles();
  const bottles = getPageItems(query.data);
  return (
    <PagedList
      query={query}
      items={bottles}
      keyExtractor={(bottle) => bottle.id}
      renderItem={(bottle) => (
        <Card isPadded={false}>
          <BottleListRow
            bottle={bottle}
            onPress={() => router.push(`/moderation/merge?sourceId=${bottle.id}`)}
          />
        </Card>
      )}
      gap={spacing.sm}
      header={
        <>
          <Card isPadded={false}>
            <ListRow
              title="Merge two bottles"
              subtitle="Pick any two in the catalog."
              leading={<IconCircle icon="call-merge" size={46} />}
              onPress={() => router.push("/moderation/merge")}
            />
          </Card>
          {bottles.length > 0 && <GroupLabel>Added by hunters, newest first</GroupLabel>}
        </>
      }
      skeleton={<SkeletonList shape="row" />}
      empty={
        <EmptyState
          icon="bottle-wine-outline"
          title="No new bottles"
          message="Bottles that hunters add show up here, so you can merge the duplicates."
        />
      }
    />
  );
}
