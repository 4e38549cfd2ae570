import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { DiscardDialog } from "@/components/queue/DiscardDialog";
import { useAdapters } from "@/contexts/adapters-context";
import { useUploadQueue } from "@/contexts/upload-queue-context";
import { useTakePhoto } from "@/hooks/use-take-photo";
import type { QueueItem } from "@/lib/upload-queue/queue-item";
import { spacing } from "@/theme/tokens";

export function PhotoActions({ photo }: { photo: QueueItem }): ReactNode {
  const { crashReporter } = useAdapters();
  const { discardPhoto } = useUploadQueue();
  const capture = useTakePhoto();
  const [isDiscardVisible, setIsDiscardVisible] = useState(false);
  const { mode, suggestedBottleId } = photo;

  function replacePhoto(newPhotoId: string | null): void {
    if (!newPhotoId) return;
    router.setParams({ photoId: newPhotoId });
    discardPhoto(photo.id).catch(crashReporter.recordError);
  }

  function handleDiscarded(): void {
    setIsDiscardVisible(false);
    router.back();
  }

  return (
    <View style={styles.actions}>
      <Button
        label="Retake"
        icon="camera-retake-outline"
        variant="text"
        isCompact
        isLoading={capture.isPending}
        onPress={() => capture.mutate({ mode, suggestedBottleId }, { onSuccess: replacePhoto })}
      />
      <Button
        label="Discard photo"
        icon="trash-can-outline"
        variant="text"
        isCompact
        onPress={() => setIsDiscardVisible(true)}
      />
      <DiscardDialog
        photoId={isDiscardVisible ? photo.id : null}
        onDismiss={() => setIsDiscardVisible(false)}
        onDiscarded={handleDiscarded}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: spacing.lg,
  },
});
