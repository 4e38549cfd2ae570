import type { ReactNode } from "react";
import { Notice } from "@/components/Notice";
import { useAdapters } from "@/contexts/adapters-context";
import { useUpdateMe } from "@/hooks/use-me";
import { useNotificationPermission } from "@/hooks/use-permissions";

/** Names the setting that keeps alerts from reaching the user, with a button to turn it on. */
export function AlertSettingsNotice({
  setting,
}: {
  setting: "alerts" | "notifications";
}): ReactNode {
  const { toast } = useAdapters();
  const { mutate: updateMe, isPending } = useUpdateMe();
  const { status, requestPermission, openSettings } = useNotificationPermission();

  function enableAlerts(): void {
    if (!isPending) updateMe({ alertsOn: true }, { onError: (error) => toast.show(error.message) });
  }

  if (setting === "alerts") {
    return (
      <Notice
        icon="bell-off-outline"
        title="Alerts are off"
        message="You won't hear about new sightings."
        action={{ label: "Turn on", onPress: enableAlerts }}
      />
    );
  }
  return (
    <Notice
      tone="info"
      icon="bell-off-outline"
      title="Notifications are off"
      message="New alerts only show up here."
      action={
        status === "blocked"
          ? { label: "Settings", onPress: () => void openSettings() }
          : { label: "Turn on", onPress: () => void requestPermission() }
      }
    />
  );
}
