import type { LocationPermissionStatus, Position } from "@/adapters/location";
import type { SightingNotification } from "@/adapters/notifications";
import type { PermissionStatus } from "@/adapters/permission";

/** Serializable as JSON, so that the browser preview can keep it across page loads. */
export interface FakeDeviceState {
  /** Null means that there is no fix. */
  position: Position | null;
  isOnline: boolean;
  isMapAvailable: boolean;
  isDeveloperUiVisible: boolean;
  cameraPermission: PermissionStatus;
  locationPermission: LocationPermissionStatus;
  notificationPermission: PermissionStatus;
  /** The user's answer to the prompt for an undetermined permission. */
  permissionAnswer: PermissionStatus;
  /** What the camera returns. With null it is cancelled, or the preview offers a choice. */
  nextPhotoUri: string | null;
  /** The photo that was taken while Android killed the app. */
  pendingPhotoUri: string | null;
  /** Setting this taps the notification of that sighting. */
  tappedSightingId: string | null;
  secureItems: Record<string, string | undefined>;
  toasts: string[];
  notifications: SightingNotification[];
  recordedErrors: string[];
  settingsOpenCount: number;
  isBackgroundTaskRegistered: boolean;
}

type Listener = (state: FakeDeviceState, previousState: FakeDeviceState) => void;

export interface FakeDevice {
  getState: () => FakeDeviceState;
  update: (changes: Partial<FakeDeviceState>) => void;
  subscribe: (listener: Listener) => () => void;
}

export const DEFAULT_POSITION: Position = { lat: 38.2527, lng: -85.7585, accuracyMeters: 10 };

const DEFAULT_STATE: FakeDeviceState = {
  position: DEFAULT_POSITION,
  isOnline: true,
  isMapAvailable: true,
  isDeveloperUiVisible: true,
  cameraPermission: "granted",
  locationPermission: "granted",
  notificationPermission: "granted",
  permissionAnswer: "granted",
  nextPhotoUri: null,
  pendingPhotoUri: null,
  tappedSightingId: null,
  secureItems: {},
  toasts: [],
  notifications: [],
  recordedErrors: [],
  settingsOpenCount: 0,
  isBackgroundTaskRegistered: false,
};

export function createFakeDevice(initialState: Partial<FakeDeviceState> = {}): FakeDevice {
  let state = { ...DEFAULT_STATE, ...initialState };
  const listeners = new Set<Listener>();

  return {
    getState: () => state,
    update: (changes) => {
      const previousState = state;
      const newState = { ...state, ...changes };
      state = newState;
      listeners.forEach((listener) => listener(newState, previousState));
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
