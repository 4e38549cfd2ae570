import { useQueryClient } from "@tanstack/react-query";
import { useEffect, type ReactElement } from "react";

import { useAdapters } from "@/contexts/adapters-context";

import { MessageScreen } from "./MessageScreen";

interface CrashScreenProps {
  error: Error;
  onRestart: () => void;
}

export function CrashScreen({ error, onRestart }: CrashScreenProps): ReactElement {
  const { connectivity, crashReporter } = useAdapters();
  const queryClient = useQueryClient();

  useEffect(() => crashReporter.recordError(error), [crashReporter, error]);

  function restartApp(): void {
    // Cached data that made a screen throw would do so again. Offline it cannot be replaced.
    if (connectivity.isOnline()) queryClient.removeQueries();
    onRestart();
  }

  return (
    <MessageScreen
      title="We lost the scent"
      message="Something went wrong in the app. Your hunt list and unsent photos are safe."
      action={{ label: "Back to Bluetick", onPress: restartApp }}
    />
  );
}
