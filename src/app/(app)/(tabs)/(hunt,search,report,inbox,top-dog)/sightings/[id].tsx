import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { DetailHeader } from "@/components/DetailHeader";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { FlagSheet } from "@/components/sighting/FlagSheet";
import { SightingContent } from "@/components/sighting/SightingContent";
import { SightingSkeleton } from "@/components/sighting/SightingSkeleton";
import { StaleDataNotice } from "@/components/StaleDataNotice";
import { useMarkAlertReadOnFocus } from "@/hooks/use-alerts";
import { useSighting } from "@/hooks/use-sightings";
import { useTabNavigation } from "@/hooks/use-tab-navigation";
import type { SightingDetail } from "@/lib/api/generated";

export default function SightingScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { openSearch } = useTabNavigation();
  const query = useSighting(id);
  const sighting = query.data;
  const successorId = sighting?.id === id ? undefined : sighting?.id;
  const [isFlagSheetVisible, setIsFlagSheetVisible] = useState(false);
  useMarkAlertReadOnFocus(id);
  useMarkAlertReadOnFocus(successorId);

  function renderSighting(sighting: SightingDetail | null): ReactNode {
    if (sighting) return <SightingContent key={sighting.id} sighting={sighting} />;
    return (
      <EmptyState
        icon="eye-off-outline"
        tone="stale"
        title="No longer available"
        message="This sighting was withdrawn or hidden."
        action={{ label: "See what's nearby", onPress: openSearch }}
      />
    );
  }

  const flagButton = sighting && !sighting.isOwn && sighting.status !== "hidden" && (
    <IconButton
      icon={sighting.hasFlagged ? "flag" : "flag-outline"}
      accessibilityLabel="Flag"
      onPress={() => setIsFlagSheetVisible(true)}
    />
  );

  return (
    <>
      <Screen
        header={<DetailHeader title="Sighting" actions={flagButton} />}
        isScrollable
        onRefresh={query.refetch}
      >
        {sighting && (
          <StaleDataNotice query={query} errorMessage="Couldn't refresh this sighting." />
        )}
        {successorId !== undefined && (
          <Notice tone="info" icon="update" message="Spotted again. This is the newest report." />
        )}
        <QueryView query={query} skeleton={<SightingSkeleton />}>
          {renderSighting}
        </QueryView>
      </Screen>
      {sighting && isFlagSheetVisible && (
        <FlagSheet sighting={sighting} onDismiss={() => setIsFlagSheetVisible(false)} />
      )}
    </>
  );
}
