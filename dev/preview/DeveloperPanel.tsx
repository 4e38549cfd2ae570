import { useEffect, useState, useSyncExternalStore, type ReactElement } from "react";
import { createPortal } from "react-dom";

import type { SecureStoreAdapter } from "@/adapters/secure-store";
import type { User } from "@/lib/api/generated";
import { saveSession } from "@/lib/auth/session-store";
import { SESSION_USER_KEY } from "@/lib/auth/storage-keys";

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

function getHomePositions(user: User | null): NamedPosition[] {
  const { homeLat = null, homeLng = null } = user ?? {};
  return homeLat === null || homeLng === null ? [] : [{ name: "Home", lat: homeLat, lng: homeLng }];
}

interface DeveloperPanelProps {
  apiUrl: string;
  demo: Demo | null;
  secureStore: SecureStoreAdapter;
}

export function DeveloperPanel({ apiUrl, demo, secureStore }: DeveloperPanelProps): ReactElement {
  // Signing in and out changes the device's state, which makes React read the user again.
  const userJson = useSyncExternalStore(previewDevice.subscribe, () =>
    localStorage.getItem(SESSION_USER_KEY),
  );
  const user: User | null = JSON.parse(userJson ?? "null");
  const [isOpen, setIsOpen] = useState(false);
  const [scenario, setScenario] = useState<string>();
  const [error, setError] = useState<unknown>(demo ? null : `${apiUrl} is unreachable. Reload.`);
  const { users = [], stores = [] } = demo ?? {};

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
            label: role === "hunter" ? handle : `${handle} (${role})`,
          }))}
          value={users.find(({ handle }) => handle === user?.handle)?.email}
        />
        <PanelSelect
          label="Recognizer"
          onChange={(value) =>
            setRecognizerScenario(apiUrl, value).then(() => setScenario(value), setError)
          }
          options={SCENARIO_OPTIONS}
          value={scenario}
        />
        <DeviceControls positions={[...stores, ...getHomePositions(user)]} />
      </div>
    </aside>,
    container,
  );
}
