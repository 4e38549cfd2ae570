import "./frame.css";
import "./panel.css";
import "./system-bars.css";
import "./system-ui.css";

import { useEffect, useState, type ReactElement } from "react";

import type { Adapters } from "@/adapters/adapters";
import { AppRoot } from "@/app-root";

import { DEFAULT_POSITION } from "../adapters/fake-device";
import { getDemo, type Demo } from "./dev-api";
import { DeveloperPanel } from "./DeveloperPanel";
import { createPreviewAdapters } from "./preview-adapters";
import { hasStoredPosition, previewDevice } from "./preview-device";
import { SystemOverlay } from "./SystemOverlay";

interface Environment {
  adapters: Adapters;
  /** Null if the development server is unreachable. */
  demo: Demo | null;
}

async function loadEnvironment(apiUrl: string): Promise<Environment> {
  const demo = await getDemo(apiUrl).catch(() => null);
  const firstStore = demo?.stores[0];
  if (firstStore && !hasStoredPosition) {
    previewDevice.update({
      position: { ...DEFAULT_POSITION, lat: firstStore.lat, lng: firstStore.lng },
    });
  }
  return { adapters: await createPreviewAdapters(apiUrl), demo };
}

/** The app on a fake device in the browser. */
export function Preview({ apiUrl }: { apiUrl: string }): ReactElement | null {
  const [environment, setEnvironment] = useState<Environment | null>(null);

  useEffect(() => {
    void loadEnvironment(apiUrl).then(setEnvironment);
  }, [apiUrl]);

  if (!environment) return null;
  const { adapters, demo } = environment;

  return (
    <>
      <AppRoot adapters={adapters} apiUrl={apiUrl} />
      <SystemOverlay />
      {previewDevice.getState().isDeveloperUiVisible && (
        <DeveloperPanel apiUrl={apiUrl} demo={demo} secureStore={adapters.secureStore} />
      )}
    </>
  );
}
