import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { DetailHeader } from "@/components/DetailHeader";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { StoreChecklist } from "@/components/store/StoreChecklist";
import { StoreShelves } from "@/components/store/StoreShelves";
import { StoreSkeleton } from "@/components/store/StoreSkeleton";
import { useLocationPermission } from "@/hooks/use-permissions";
import { usePosition } from "@/hooks/use-position";
import { useStoreSightings } from "@/hooks/use-sightings";
import { useStore } from "@/hooks/use-stores";
import { isAtStore, isPrecisePosition } from "@/lib/store-proximity";

export default function StoreScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const storeQuery = useStore(id);
  const sightingsQuery = useStoreSightings(id, "hunted_first");
  const { status: permissionStatus } = useLocationPermission();
  const { position, refreshPosition } = usePosition();
  // Without a position, the store's distance is measured from home.
  const hasPrecisePosition =
    permissionStatus === "granted" && position !== null && isPrecisePosition(position);

  function refreshStore(): Promise<unknown> {
    return Promise.all([storeQuery.refetch(), refreshPosition()]);
  }

  return (
    <Screen header={<DetailHeader />} isScrollable={!storeQuery.data}>
      <QueryView query={storeQuery} skeleton={<StoreSkeleton />}>
        {(store) =>
          hasPrecisePosition && isAtStore(store) ? (
            <StoreChecklist store={store} refreshStore={refreshStore} />
          ) : (
            <StoreShelves store={store} query={sightingsQuery} refreshStore={refreshStore} />
          )
        }
      </QueryView>
    </Screen>
  );
}
