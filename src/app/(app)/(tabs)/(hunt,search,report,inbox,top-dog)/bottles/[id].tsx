import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { BottleOverview } from "@/components/bottle-detail/BottleOverview";
import { BottleSightingList } from "@/components/bottle-detail/BottleSightingList";
import { BottleSkeleton } from "@/components/bottle-detail/BottleSkeleton";
import { PriceRangeCard } from "@/components/bottle-detail/PriceRangeCard";
import { Button } from "@/components/Button";
import { DetailHeader } from "@/components/DetailHeader";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { UndoSnackbar } from "@/components/UndoSnackbar";
import { useBottle } from "@/hooks/use-bottles";
import { useHuntActions } from "@/hooks/use-hunt-actions";
import { useBottleSightings } from "@/hooks/use-sightings";
import { useTabNavigation } from "@/hooks/use-tab-navigation";

export default function BottleScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { openReport } = useTabNavigation();
  const bottleQuery = useBottle(id);
  const sightingsQuery = useBottleSightings(id);
  const huntActions = useHuntActions();

  const reportButton = (
    <IconButton
      icon="camera-plus-outline"
      accessibilityLabel="Report this bottle"
      onPress={() => openReport(id)}
    />
  );

  return (
    <Screen header={<DetailHeader actions={reportButton} />} isScrollable={!bottleQuery.data}>
      <QueryView query={bottleQuery} skeleton={<BottleSkeleton />}>
        {(bottle) => (
          <BottleSightingList
            query={sightingsQuery}
            onRefresh={() => Promise.all([bottleQuery.refetch(), sightingsQuery.refetch()])}
            header={
              <>
                <BottleOverview bottle={bottle} huntActions={huntActions} />
                <PriceRangeCard priceRange={bottle.priceRange} />
              </>
            }
            empty={
              <EmptyState
                title="No sightings right now"
                message="Seen it on a shelf? Tell the other hunters."
              >
                <Button
                  label="Report a find"
                  variant="text"
                  icon="camera-outline"
                  onPress={() => openReport(id)}
                />
              </EmptyState>
            }
          />
        )}
      </QueryView>
      <UndoSnackbar action={huntActions.lastAction} onDismiss={huntActions.dismissLastAction} />
    </Screen>
  );
}
