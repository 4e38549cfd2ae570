import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import type { ReactElement } from "react";

import { readBuildSettings } from "@/adapters/native/build-settings";
import { createNativeAdapters } from "@/adapters/native/native-adapters";
import { AppRoot } from "@/app-root";
import { runBackgroundSync } from "@/lib/background-sync";

const buildSettings = readBuildSettings();
const adapters = createNativeAdapters(buildSettings);

adapters.backgroundTask.define(() => runBackgroundSync(adapters, buildSettings.apiUrl));

function App(): ReactElement {
  return <AppRoot adapters={adapters} apiUrl={buildSettings.apiUrl} />;
}

registerRootComponent(App);
