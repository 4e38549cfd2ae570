import { useEffect, useState, useSyncExternalStore, type ReactElement } from "react";
import { createPortal } from "react-dom";

import type { SecureStoreAdapter } from "@/adapters/secure-store";
import { loadSession, saveSession, type Session } from "@/lib/auth/session-store";

import { createTestSession, setRecognizerScenario, type Demo } from "./dev-api";
import { DeviceControls, type NamedPosition } from "./DeviceControls";
import { PanelSelect } from "./PanelSelect";
import { previewDevice } from "./preview-device";

const SCENARIO_OPTIONS = [
  { value: "real", label: "Read the photo" },
  { value: "fixed", label: "Fixed bottles" },
  { value: "eighteen", label: "18 bottles" },
  { value: "unknown_label", label: "Unknown label" },
  { value: "empty", label: "Nothing found" },
  { value: "failure", label: "Failure" },
];

// The body is the phone's screen and clips its content, so the panel is the body's sibling.
const container = document.documentElement.appendChild(document.createElement("div"));

function getHomePositions(session: Session | null): NamedPosition[] {
  const { homeLat = null, homeLng = null } = session?.user ?? {};
  return homeLat === null || homeLng === null ? [] : [{ name: "Home", lat: homeLat, lng: homeLng }];
}

interface DeveloperPanelProps {
  apiUrl: string;
  demo: Demo | null;
  secureStore: SecureStoreAdapter;
}

export function DeveloperPanel({ apiUrl, demo, secureStore }: DeveloperPanelProps): ReactElement {
  const { secureItems } = useSyncExternalStore(previewDevice.subscribe, previewDevice.getState);
  const [isOpen, setIsOpen] = useState(false);
  const [session, setSession] = useState<Session | null>(null);
  const [scenario, setScenario] = useState<string>();
  const [error, setError] = useState<unknown>(demo ? null : `${apiUrl} is unreachable. Reload.`);
  const { users = [], stores = [] } = demo ?? {};

  useEffect(() => {
    void loadSession(secureStore).then(setSession);
  }, [secureItems, secureStore]);

  // The panel stands in for the device's Settings.
  useEffect(
    () =>
      previewDevice.subscribe((state, previousState) => {
        if (state.settingsOpenCount > previousState.settingsOpenCount) setIsOpen(true);
      }),
    [],
  );

  async function switchUser(email: string): Promise<void> {
    await saveSession(secureStore, await createTestSession(apiUrl, email));
    location.assign("/");
  }

  return createPortal(
    <aside aria-label="Developer panel" className="preview-panel" data-open={isOpen}>
      <button
        aria-expanded={isOpen}
        aria-label="Developer panel"
        onClick={() => setIsOpen(!isOpen)}
      />
      <div>
        <h2>Developer panel</h2>
        {error !== null && <p role="alert">{String(error)}</p>}
        <PanelSelect
          label="Test login"
          onChange={(email) => switchUser(email).catch(setError)}
          options={users.map(({ email, handle, role }) => ({
            value: email,
            label: `${handle} (${role})`,
          }))}
          value={users.find(({ handle }) => handle === session?.user.handle)?.email}
        />
        <PanelSelect
          label="Recognizer"
          onChange={(value) =>
            setRecognizerScenario(apiUrl, value).then(() => setScenario(value), setError)
          }
          options={SCENARIO_OPTIONS}
          value={scenario}
        />
        <DeviceControls positions={[...stores, ...getHomePositions(session)]} />
      </div>
    </aside>,
    container,
  );
}
