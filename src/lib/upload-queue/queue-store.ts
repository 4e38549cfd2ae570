import AsyncStorage from "@react-native-async-storage/async-storage";

import type { ReportResult } from "@/lib/api/generated";

import type { Capture, QueuedPhoto } from "./queued-photo";

interface PendingCapture extends Capture {
  /** Null until the camera has returned. */
  sourceUri: string | null;
}

interface PersistedState {
  photos: QueuedPhoto[];
  /** Set from the moment the camera opens until its photo is in `photos`. */
  pendingCapture: PendingCapture | null;
  /** Accepted reports that the user has not been thanked for yet. */
  unseenResults: ReportResult[];
}

interface UploadProgress {
  photoId: string;
  progress: number;
}

export interface QueueState extends PersistedState {
  isLoaded: boolean;
  upload: UploadProgress | null;
}

/** A change applies at once and resolves when it is on disk. Await `loading` before the first. */
export interface QueueStore {
  loading: Promise<void>;
  getState: () => QueueState;
  subscribe: (listener: () => void) => () => void;
  saveState: (changes: Partial<PersistedState>) => Promise<void>;
  updatePhoto: (photoId: string, changes: Partial<QueuedPhoto>) => Promise<void>;
  setUpload: (upload: UploadProgress | null) => void;
}

export function createQueueStore(userId: string): QueueStore {
  const storageKey = `upload-queue:v1:${userId}`;
  const listeners = new Set<() => void>();
  let state: QueueState = {
    photos: [],
    pendingCapture: null,
    unseenResults: [],
    isLoaded: false,
    upload: null,
  };

  function setState(changes: Partial<QueueState>): void {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  async function loadState(): Promise<void> {
    const json = await AsyncStorage.getItem(storageKey);
    const persistedState: Partial<PersistedState> = JSON.parse(json ?? "{}");
    setState({ ...persistedState, isLoaded: true });
  }

  async function saveState(changes: Partial<PersistedState>): Promise<void> {
    setState(changes);
    const { photos, pendingCapture, unseenResults } = state;
    await AsyncStorage.setItem(
      storageKey,
      JSON.stringify({ photos, pendingCapture, unseenResults }),
    );
  }

  return {
    loading: loadState(),
    getState: () => state,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    saveState,
    updatePhoto: (photoId, changes) =>
      saveState({
        photos: state.photos.map((photo) =>
          photo.id === photoId ? { ...photo, ...changes } : photo,
        ),
      }),
    setUpload: (upload) => setState({ upload }),
  };
}
