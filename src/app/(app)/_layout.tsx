import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { UploadQueueProvider } from "@/contexts/upload-queue-context";
import { useAlertNotifications } from "@/hooks/use-alert-notifications";
import { useLastLocationSync, useMe, useMeSync } from "@/hooks/use-me";
import { useOriginSync } from "@/hooks/use-origin";

export const unstable_settings = { anchor: "(tabs)" };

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
        <Stack.Screen name="review/[photoId]" options={{ presentation: "fullScreenModal" }} />
      </Stack>
    </UploadQueueProvider>
  );
}
