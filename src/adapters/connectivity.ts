export interface ConnectivityAdapter {
  /** True unless the device is known to be offline. */
  isOnline: () => boolean;
  /** Calls `listener` on every change. Returns the function that unsubscribes. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}
