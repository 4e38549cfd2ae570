import { useEffect, useState, useSyncExternalStore, type ReactElement } from "react";
import { createPortal } from "react-dom";

import { Logo } from "@/components/Logo";

import { previewDevice } from "./preview-device";
import { SystemBars } from "./SystemBars";

const TOAST_DURATION_MS = 3500;
const NOTIFICATION_DURATION_MS = 6000;

/** Returns the last entry for `durationMs` after it was added, and a function that hides it. */
function useNewestEntry<Entry>(
  entries: Entry[],
  durationMs: number,
): [Entry | undefined, () => void] {
  const [hiddenEntries, setHiddenEntries] = useState(entries);

  useEffect(() => {
    const timer = setTimeout(() => setHiddenEntries(entries), durationMs);
    return () => clearTimeout(timer);
  }, [durationMs, entries]);

  return [entries === hiddenEntries ? undefined : entries.at(-1), () => setHiddenEntries(entries)];
}

/** Draws what a phone's system draws above the app: its bars, toasts and notification banners. */
export function SystemOverlay(): ReactElement {
  const state = useSyncExternalStore(previewDevice.subscribe, previewDevice.getState);
  const [toast] = useNewestEntry(state.toasts, TOAST_DURATION_MS);
  const [notification, hideNotification] = useNewestEntry(
    state.notifications,
    NOTIFICATION_DURATION_MS,
  );

  return createPortal(
    <div>
      <SystemBars isOnline={state.isOnline} />
      {notification && (
        <button
          aria-label={`Notification: ${notification.title}. ${notification.body}`}
          className="preview-notification"
          onClick={() => {
            hideNotification();
            previewDevice.update({ tappedSightingId: notification.sightingId });
          }}
        >
          <span className="preview-app-icon">
            <Logo size={30} />
          </span>
          <span>
            <strong>{notification.title}</strong>
            {notification.body}
          </span>
          <small>now</small>
        </button>
      )}
      {toast && (
        <div key={state.toasts.length} className="preview-toast" role="status">
          {toast}
        </div>
      )}
    </div>,
    document.body,
  );
}
