import { useEffect, type ReactElement } from "react";

import { useAdapters } from "@/contexts/adapters-context";

import { MessageScreen } from "./MessageScreen";

interface CrashScreenProps {
  error: Error;
  onRestart: () => void;
}

export function CrashScreen({ error, onRestart }: CrashScreenProps): ReactElement {
  const { crashReporter } = useAdapters();

  useEffect(() => crashReporter.recordError(error), [crashReporter, error]);

  return (
    <MessageScreen
      title="We lost the scent"
      message="Something went wrong in the app. Your hunt list and unsent photos are safe."
      action={{ label: "Back to Bluetick", onPress: onRestart }}
    />
  );
}
