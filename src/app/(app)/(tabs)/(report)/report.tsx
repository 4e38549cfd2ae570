import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Notice } from "@/components/Notice";
import { QueueSummary } from "@/components/queue/QueueSummary";
import { ModeCards } from "@/components/report/ModeCards";
import { PermissionGate } from "@/components/report/PermissionGate";
import { PointsEarned } from "@/components/report/PointsEarned";
import { PositionNotice } from "@/components/report/PositionNotice";
import { ReportTips } from "@/components/report/ReportTips";
import { SuggestedBottleCard } from "@/components/report/SuggestedBottleCard";
import { Screen } from "@/components/Screen";
import { TabHeader } from "@/components/TabHeader";
import { useAdapters } from "@/contexts/adapters-context";
import { useUploadQueue } from "@/contexts/upload-queue-context";
import { useCurrentStore } from "@/hooks/use-current-store";
import { useIsOnline } from "@/hooks/use-is-online";
import { useTakePhoto } from "@/hooks/use-take-photo";

export default function ReportScreen(): ReactNode {
  const { bottleId: suggestedBottleId = null } = useLocalSearchParams<{ bottleId?: string }>();
  const { connectivity, toast } = useAdapters();
  const isOnline = useIsOnline();
  const { items } = useUploadQueue();
  const store = useCurrentStore();
  const capture = useTakePhoto();

  function clearSuggestion(): void {
    router.setParams({ bottleId: undefined });
  }

  function handlePhoto(photoId: string | null): void {
    if (!photoId) return;
    clearSuggestion();
    // The signal can change while the camera is open, so `isOnline` may be out of date here.
    if (connectivity.isOnline()) router.push(`/review/${photoId}`);
    else toast.show("Photo saved. We'll send it when you have a signal.");
  }

  return (
    <>
      <Screen
        isScrollable
        header={
          <TabHeader
            title="Report a find"
            subtitle={store ? `You're at ${store.name}` : "Take the photo in the store"}
            subtitleIcon="store-marker-outline"
            onSubtitlePress={store ? () => router.push(`/stores/${store.id}`) : undefined}
          />
        }
      >
        <PermissionGate>
          {!isOnline && (
            <Notice
              icon="cloud-off-outline"
              title="Offline"
              message="Photos are saved and sent later"
            />
          )}
          <PositionNotice />
          {suggestedBottleId !== null && (
            <SuggestedBottleCard bottleId={suggestedBottleId} onDismiss={clearSuggestion} />
          )}
          <ModeCards
            pendingMode={capture.isPending ? capture.variables.mode : undefined}
            onSelect={(mode) =>
              capture.mutate({ mode, suggestedBottleId }, { onSuccess: handlePhoto })
            }
          />
        </PermissionGate>
        {items.length > 0 ? <QueueSummary items={items} /> : <ReportTips />}
      </Screen>
      <PointsEarned />
    </>
  );
}
