import { focusManager } from "@tanstack/react-query";

import type { Adapters } from "@/adapters/adapters";
import type { CameraAdapter } from "@/adapters/camera";
import type { LocationAdapter } from "@/adapters/location";
import type { NotificationsAdapter } from "@/adapters/notifications";
import type { PermissionAdapter } from "@/adapters/permission";
import type { SecureStoreAdapter } from "@/adapters/secure-store";

import { DrawnMap } from "./DrawnMap";
import type { FakeDevice, FakeDeviceState } from "./fake-device";
import { createFakePhotoFiles } from "./fake-photo-files";

const PERMISSION_KEYS = [
  "cameraPermission",
  "locationPermission",
  "notificationPermission",
] as const;

function createFakePermission<Key extends (typeof PERMISSION_KEYS)[number]>(
  { getState, update }: FakeDevice,
  key: Key,
): PermissionAdapter<FakeDeviceState[Key]> {
  return {
    getPermission: async () => getState()[key],
    requestPermission: async () => {
      if (getState()[key] === "undetermined") update({ [key]: getState().permissionAnswer });
      return getState()[key];
    },
  };
}

function createFakeCamera(device: FakeDevice): CameraAdapter {
  return {
    ...createFakePermission(device, "cameraPermission"),
    takePhoto: async () => {
      const { cameraPermission, nextPhotoUri } = device.getState();
      if (cameraPermission !== "granted") {
        throw new Error(`takePhoto was called with cameraPermission "${cameraPermission}"`);
      }
      return nextPhotoUri === null ? null : { uri: nextPhotoUri };
    },
    getPendingPhoto: async () => {
      const { pendingPhotoUri } = device.getState();
      device.update({ pendingPhotoUri: null });
      return pendingPhotoUri === null ? null : { uri: pendingPhotoUri };
    },
  };
}

function createFakeLocation(device: FakeDevice): LocationAdapter {
  return {
    ...createFakePermission(device, "locationPermission"),
    getPosition: async () => {
      const { locationPermission, position } = device.getState();
      return ["granted", "approximate"].includes(locationPermission) ? position : null;
    },
  };
}

function createFakeNotifications(device: FakeDevice): NotificationsAdapter {
  return {
    ...createFakePermission(device, "notificationPermission"),
    getPushToken: async () => "ios:fake-push-token",
    show: async (notification) => {
      device.update({ notifications: [...device.getState().notifications, notification] });
    },
    dismissAll: async () => device.update({ notifications: [] }),
    subscribeToTaps: (listener) => {
      function deliverTap(): void {
        const { tappedSightingId } = device.getState();
        if (tappedSightingId === null) return;
        device.update({ tappedSightingId: null });
        listener(tappedSightingId);
      }
      deliverTap();
      return device.subscribe(deliverTap);
    },
  };
}

function createFakeSecureStore({ getState, update }: FakeDevice): SecureStoreAdapter {
  async function setItem(key: string, value: string | undefined): Promise<void> {
    update({ secureItems: { ...getState().secureItems, [key]: value } });
  }

  return {
    getItem: async (key) => getState().secureItems[key] ?? null,
    setItem,
    removeItem: (key) => setItem(key, undefined),
  };
}

/** A user leaves the app to change a permission or to travel, so the app regains focus after it. */
function refocusAfterChange(state: FakeDeviceState, previousState: FakeDeviceState): void {
  const hasPermissionChanged = PERMISSION_KEYS.some((key) => state[key] !== previousState[key]);
  if (hasPermissionChanged || state.position !== previousState.position) focusManager.onFocus();
}

/** Uses no browser API, so that Jest can run it too. */
export function createFakeAdapters(device: FakeDevice): Adapters {
  const { getState, subscribe, update } = device;
  subscribe(refocusAfterChange);

  return {
    backgroundTask: {
      define: () => undefined,
      register: async () => update({ isBackgroundTaskRegistered: true }),
      unregister: async () => update({ isBackgroundTaskRegistered: false }),
    },
    camera: createFakeCamera(device),
    connectivity: {
      isOnline: () => getState().isOnline,
      subscribe: (listener) =>
        subscribe(({ isOnline }, previousState) => {
          if (isOnline !== previousState.isOnline) listener(isOnline);
        }),
    },
    crashReporter: {
      recordError: (error) =>
        update({ recordedErrors: [...getState().recordedErrors, String(error)] }),
    },
    location: createFakeLocation(device),
    MapView: getState().isMapAvailable ? DrawnMap : null,
    notifications: createFakeNotifications(device),
    photoFiles: createFakePhotoFiles(),
    secureStore: createFakeSecureStore(device),
    settings: { open: async () => update({ settingsOpenCount: getState().settingsOpenCount + 1 }) },
    toast: { show: (message) => update({ toasts: [...getState().toasts, message] }) },
  };
}
