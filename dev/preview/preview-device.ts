import { createFakeDevice, type FakeDevice, type FakeDeviceState } from "../adapters/fake-device";

declare global {
  interface Window {
    /** Lets Playwright and the browser's console change the device. */
    fakeDevice: FakeDevice;
  }
}

const STORAGE_KEY = "fake-device";

const storedState: Partial<FakeDeviceState> = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? "{}");

export const hasStoredPosition = "position" in storedState;

/** The device of this browser tab. Its state survives a reload, as a phone's survives a restart. */
export const previewDevice = createFakeDevice({ ...storedState, toasts: [], recordedErrors: [] });

previewDevice.subscribe((state) => localStorage.setItem(STORAGE_KEY, JSON.stringify(state)));
window.fakeDevice = previewDevice;
