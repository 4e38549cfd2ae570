import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { MessageScreen } from "@/components/MessageScreen";
import { ReviewForm } from "@/components/review/ReviewForm";
import { useUploadQueue } from "@/contexts/upload-queue-context";
import { useReviewPhoto } from "@/hooks/use-review";

export default function ReviewScreen(): ReactNode {
  const { photoId } = useLocalSearchParams<{ photoId: string }>();
  const { isLoaded } = useUploadQueue();
  const photo = useReviewPhoto(photoId);

  if (!isLoaded) return null;
  if (photo) return <ReviewForm key={photo.id} photo={photo} />;
  return (
    <MessageScreen
      title="Nothing to review"
      message="This photo has already been submitted or discarded."
      action={{
        label: "Report a find",
        icon: "camera",
        onPress: () => router.dismissTo("/report"),
      }}
    />
  );
}
