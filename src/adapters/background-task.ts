export interface BackgroundTaskAdapter {
  /** Must be called while the entry module loads: a background launch renders no component. */
  define: (runTask: () => Promise<void>) => void;
  register: () => Promise<void>;
  unregister: () => Promise<void>;
}
