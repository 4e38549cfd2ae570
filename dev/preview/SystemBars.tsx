import type { ReactElement } from "react";

const SIGNAL_BAR_HEIGHTS = { online: [4, 6.5, 9, 12], offline: [3, 3, 3, 3] };

/** The status bar and the home indicator. */
export function SystemBars({ isOnline }: { isOnline: boolean }): ReactElement {
  return (
    <div aria-hidden>
      <div className="preview-status-bar">
        <svg width={53} height={12} fill="currentColor">
          {SIGNAL_BAR_HEIGHTS[isOnline ? "online" : "offline"].map((height, index) => (
            <rect key={index} x={index * 5} y={12 - height} width={3.4} height={height} rx={1} />
          ))}
          <rect x={27} width={23} height={12} rx={3.5} />
          <rect x={51} y={4} width={1.6} height={4} rx={0.8} />
        </svg>
      </div>
      <div className="preview-home-indicator" />
    </div>
  );
}
