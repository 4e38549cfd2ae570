import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar } from "@/components/Avatar";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { ErrorNotice } from "@/components/ErrorNotice";
import { ListRow } from "@/components/ListRow";
import { PagedList } from "@/components/PagedList";
import { SkeletonList } from "@/components/SkeletonList";
import { useReinstateUser, useSuspendedUsers } from "@/hooks/use-moderation";
import type { Hunter } from "@/lib/api/generated";
import { addLineBreakHints } from "@/lib/line-breaks";
import { getPageItems } from "@/lib/paging";
import { spacing } from "@/theme/tokens";

function SuspensionRow({ hunter }: { hunter: Hunter }): ReactNode {
  const reinstatement = useReinstateUser(hunter);
  return (
    <View style={styles.row}>
      <Card isPadded={false}>
        <ListRow
          title={`@${addLineBreakHints(hunter.handle)}`}
          leading={<Avatar handle={hunter.handle} />}
          trailing={
            <Button
              label="Reinstate"
              accessibilityLabel={`Reinstate ${hunter.handle}`}
              variant="tonal"
              isCompact
              isLoading={reinstatement.isPending}
              onPress={reinstatement.mutate}
            />
          }
        />
      </Card>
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
