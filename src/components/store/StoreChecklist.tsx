import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { CardSegment } from "@/components/CardSegment";
import { EmptyState } from "@/components/EmptyState";
import { PagedList } from "@/components/PagedList";
import { SectionHeader } from "@/components/SectionHeader";
import { SkeletonList } from "@/components/SkeletonList";
import { Text } from "@/components/Text";
import { useStoreChecklist } from "@/hooks/use-store-checklist";
import { useTabNavigation } from "@/hooks/use-tab-navigation";
import type { Store } from "@/lib/api/generated";
import { spacing } from "@/theme/tokens";
import { ChecklistRow } from "./ChecklistRow";
import { DirectionsButton } from "./DirectionsButton";
import { StoreHeader } from "./StoreHeader";

interface StoreChecklistProps {
  store: Store;
  refreshStore: () => Promise<unknown>;
}

export function StoreChecklist({ store, refreshStore }: StoreChecklistProps): ReactNode {
  const { openReport } = useTabNavigation();
  const { query, sightings, answersBySightingId, submitAnswer, reloadSightings } =
    useStoreChecklist(store.id);
  const remainingCount = sightings.filter(
    ({ id, isOwn, nextConfirmationAt }) =>
      !isOwn && !nextConfirmationAt && !answersBySightingId[id],
  ).length;
  const remainingLabel = `${remainingCount}${query.hasNextPage ? "+" : ""} to check`;
  const isComplete = remainingCount === 0 && !query.hasNextPage;

  return (
    <PagedList
      query={query}
      items={sightings}
      onRefresh={() => Promise.all([refreshStore(), reloadSightings()])}
      gap={0}
      keyExtractor={(sighting) => sighting.id}
      renderItem={(sighting, index) => (
        <CardSegment isFirst={index === 0} isLast={index === sightings.length - 1}>
          <ChecklistRow
            sighting={sighting}
            answer={answersBySightingId[sighting.id]}
            onAnswer={(kind) => void submitAnswer(sighting.id, kind)}
          />
        </CardSegment>
      )}
      header={
        <>
          <StoreHeader store={store} />
          <View style={styles.actions}>
            <Button
              label="Report a find"
              icon="camera"
              onPress={openReport}
              style={styles.reportButton}
            />
            <DirectionsButton store={store} size={50} />
          </View>
          {sightings.length > 0 && (
            <View>
              <SectionHeader
                title="Still there?"
                note={isComplete ? "All checked" : remainingLabel}
              />
              <Text variant="bodySmall" style={styles.hint}>
                Check the shelves and earn 3 points a bottle.
              </Text>
            </View>
          )}
        </>
      }
      skeleton={<SkeletonList shape="row" />}
      empty={
        <EmptyState
          title="Nothing spotted here yet"
          message="Photograph a shelf to be the first."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  reportButton: { flex: 1 },
  hint: { paddingHorizontal: spacing.xs, paddingTop: 2 },
});
