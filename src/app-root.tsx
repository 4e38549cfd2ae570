import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement } from "react";

import { AppProviders, type AppDependencies } from "@/contexts/app-providers";

// The root layout hides the splash screen once the fonts, theme and session are loaded.
void preventAutoHideAsync();

const routeContext = require.context("./app");

export function AppRoot(dependencies: AppDependencies): ReactElement {
  return (
    <AppProviders {...dependencies}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
