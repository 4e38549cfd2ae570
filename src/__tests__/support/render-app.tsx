import { act } from "@testing-library/react-native";
import axios from "axios";
import { renderRouter } from "expo-router/testing-library";

import type { Adapters } from "@/adapters/adapters";
import { AppProviders } from "@/contexts/app-providers";
import type { User } from "@/lib/api/generated";
import { saveSession } from "@/lib/auth/session-store";

import { createFakeAdapters } from "../../../dev/adapters/fake-adapters";
import {
  createFakeDevice,
  type FakeDevice,
  type FakeDeviceState,
} from "../../../dev/adapters/fake-device";
import { withFakeNetwork } from "../../../dev/adapters/fake-network";
import { createUser } from "./factories";
import { API_URL, fakeApi } from "./fake-api";

export interface RenderOptions {
  path?: string;
  /** The signed-in user, whom GET /me also returns. Null starts signed out. */
  user?: User | null;
  device?: Partial<FakeDeviceState>;
}

interface RenderedApp {
  adapters: Adapters;
  device: FakeDevice;
  getPathname: () => string;
  /** Unmounts the app and starts it again with the same device and storage. */
  restartApp: (path?: string) => Promise<void>;
}

/** Runs the fake timers that are due within `durationMs`, and the promises between them. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function startApp(
  adapters: Adapters,
  path: string,
): Promise<ReturnType<typeof renderRouter>> {
  const view = renderRouter("src/app", {
    initialUrl: path,
    wrapper: ({ children }) => (
      <AppProviders adapters={adapters} apiUrl={API_URL}>
        {children}
      </AppProviders>
    ),
  });
  await advanceTime(0);
  return view;
}

/** Renders the real routes with fake adapters, `fakeApi` and Jest's fake timers. */
export async function renderApp(options: RenderOptions = {}): Promise<RenderedApp> {
  const { path = "/", user = createUser() } = options;
  const device = createFakeDevice(options.device);
  const adapters = createFakeAdapters(device);
  axios.defaults.adapter = withFakeNetwork(device, fakeApi.adapter);

  if (user) {
    await saveSession(adapters.secureStore, { sessionToken: "test-token", user });
    fakeApi.respond("GET /me", user);
  }
  let view = await startApp(adapters, path);

  return {
    adapters,
    device,
    getPathname: () => view.getPathname(),
    restartApp: async (nextPath = "/") => {
      view.unmount();
      view = await startApp(adapters, nextPath);
    },
  };
}
