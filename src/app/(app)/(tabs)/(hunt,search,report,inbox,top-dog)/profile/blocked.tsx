import type { ReactElement } from "react";

import { DetailHeader } from "@/components/DetailHeader";
import { EmptyState } from "@/components/EmptyState";
import { ErrorNotice } from "@/components/ErrorNotice";
import { HunterCard } from "@/components/HunterCard";
import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { SkeletonList } from "@/components/SkeletonList";
import { Text } from "@/components/Text";
import { useBlockedUsers, useUnblockUser } from "@/hooks/use-blocks";
import type { Hunter } from "@/lib/api/generated";
import { getPageItems } from "@/lib/paging";

export default function BlockedHuntersScreen(): ReactElement {
  const query = useBlockedUsers();
  const unblockMutation = useUnblockUser();
  const hunters = getPageItems(query.data);

  function renderHunter({ id, handle }: Hunter): ReactElement {
    return (
      <HunterCard
        handle={handle}
        action={{
          label: "Unblock",
          isLoading: unblockMutation.isPending && unblockMutation.variables === id,
          onPress: () => unblockMutation.mutate(id),
        }}
      />
    );
  }

  return (
    <Screen header={<DetailHeader title="Blocked hunters" />}>
      <PagedList
        query={query}
        items={hunters}
        renderItem={renderHunter}
        keyExtractor={(hunter) => hunter.id}
        skeleton={<SkeletonList shape="row" count={3} />}
        header={
          hunters.length > 0 && (
            <>
              <Text color="onSurfaceVariant">
                {"You don't see their photos or handles. They aren't told."}
              </Text>
              <ErrorNotice message={unblockMutation.error?.message} />
            </>
          )
        }
        empty={
          <EmptyState
            icon="account-check-outline"
            title="You haven't blocked anyone"
            message="Block a hunter from one of their sightings to hide their photos and handle."
          />
        }
      />
    </Screen>
  );
}
