import { focusManager, onlineManager, QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { AppState, type AppStateStatus } from "react-native";

import { createQueryClient } from "@/lib/query-cache";

import { useAdapters } from "./adapters-context";
import { useAuth } from "./auth-context";

/** `inactive` counts as focused: iOS reports it for every system prompt and for Control Center. */
function updateFocus(appState: AppStateStatus): void {
  focusManager.setFocused(appState !== "background");
}

/** Provides the signed-in account's persisted cache, or an in-memory one before sign-in. */
export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const { connectivity } = useAdapters();
  const { state } = useAuth();
  const [visitorQueryClient] = useState(createQueryClient);

  useEffect(() => {
    onlineManager.setOnline(connectivity.isOnline());
    onlineManager.setEventListener(connectivity.subscribe);
  }, [connectivity]);

  useEffect(() => {
    // iOS also renders the app when it launches it for the background task.
    updateFocus(AppState.currentState);
    const subscription = AppState.addEventListener("change", updateFocus);
    return () => subscription.remove();
  }, []);

  const queryClient = state.status === "signedIn" ? state.cache.queryClient : visitorQueryClient;
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
