import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { UploadQueueProvider } from "@/contexts/upload-queue-context";
import { useAlertNotifications } from "@/hooks/use-alert-notifications";
import { useLastLocationSync, useMe, useMeSync } from "@/hooks/use-me";
import { useOriginSync } from "@/hooks/use-origin";

export const unstable_settings = { anchor: "(tabs)" };

/**
 * Review looks like a modal but is a pushed screen. iOS cannot dismiss a native modal while a dialog
 * above it is closing, which Discard requires.
 */
const REVIEW_OPTIONS = { animation: "slide_from_bottom", gestureEnabled: false } as const;

export default function AppLayout(): ReactElement {
  const user = useMe();
  useMeSync();
  useOriginSync();
  useLastLocationSync();
  useAlertNotifications(user.id);

  return (
    <UploadQueueProvider userId={user.id}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="review/[photoId]" options={REVIEW_OPTIONS} />
      </Stack>
    </UploadQueueProvider>
  );
}
