import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { EmptyState } from "@/components/EmptyState";
import { ErrorNotice } from "@/components/ErrorNotice";
import { HunterCard } from "@/components/HunterCard";
import { PagedList } from "@/components/PagedList";
import { SkeletonList } from "@/components/SkeletonList";
import { useReinstateUser, useSuspendedUsers } from "@/hooks/use-moderation";
import type { Hunter } from "@/lib/api/generated";
import { getPageItems } from "@/lib/paging";
import { spacing } from "@/theme/tokens";

function SuspensionRow({ hunter }: { hunter: Hunter }): ReactNode {
  const reinstatement = useReinstateUser(hunter);
  return (
    <View style={styles.row}>
      <HunterCard
        handle={hunter.handle}
        action={{
          label: "Reinstate",
          isLoading: reinstatement.isPending,
          onPress: reinstatement.mutate,
        }}
      />
      <ErrorNotice message={reinstatement.error?.message} />
    </View>
  );
}

export function SuspensionList(): ReactNode {
  const query = useSuspendedUsers();
  return (
    <PagedList
      query={query}
      items={getPageItems(query.data)}
      keyExtractor={(hunter) => hunter.id}
      // The key resets the row's mutation when the list recycles it.
      renderItem={(hunter) => <SuspensionRow key={hunter.id} hunter={hunter} />}
      gap={spacing.sm}
      skeleton={<SkeletonList shape="row" />}
      empty={
        <EmptyState
          icon="account-check-outline"
          title="Nobody is suspended"
          message="You can suspend a hunter from one of their flagged sightings."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm },
});
