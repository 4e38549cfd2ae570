import { Stack, type ErrorBoundaryProps } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { CrashScreen } from "@/components/CrashScreen";
import { useAuth } from "@/contexts/auth-context";
import { ThemeProvider } from "@/contexts/theme-context";
import { useAppFonts } from "@/hooks/use-app-fonts";
import type { AuthState } from "@/lib/auth/auth-store";

function getAccessLevel(state: AuthState): "visitor" | "suspended" | "setup" | "full" {
  if (state.status !== "signedIn") return "visitor";
  if (state.user.isSuspended) return "suspended";
  return state.user.homeLat === null ? "setup" : "full";
}

function RootStack(): ReactElement {
  const accessLevel = getAccessLevel(useAuth().state);

  useEffect(() => hideSplashScreen(), []);

  // When a guard removes the current route, the router opens the first one that is allowed.
  return (
    <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
      <Stack.Protected guard={accessLevel === "full"}>
        <Stack.Screen name="(app)" />
        <Stack.Screen name="+not-found" />
      </Stack.Protected>
      <Stack.Protected guard={accessLevel === "setup"}>
        <Stack.Screen name="location-setup" />
      </Stack.Protected>
      <Stack.Protected guard={accessLevel === "suspended"}>
        <Stack.Screen name="suspended" />
      </Stack.Protected>
      <Stack.Protected guard={accessLevel === "visitor"}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout(): ReactElement {
  const { state } = useAuth();
  const isReady = useAppFonts() && state.status !== "restoring";

  return (
    <GestureHandlerRootView>
      <ThemeProvider>{isReady && <RootStack />}</ThemeProvider>
    </GestureHandlerRootView>
  );
}

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => hideSplashScreen(), []);

  return (
    <ThemeProvider>
      <CrashScreen error={error} onRestart={retry} />
    </ThemeProvider>
  );
}
