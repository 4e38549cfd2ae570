import type { ReactElement } from "react";

const SIGNAL_BAR_HEIGHTS = [4, 6.5, 9, 12];

/** The status bar and home indicator. Their shapes clip a filter that contrasts with the app. */
export function SystemBars({ isOnline }: { isOnline: boolean }): ReactElement {
  return (
    <div aria-hidden className="preview-system-bars">
      <svg width={0} height={0}>
        <clipPath id="preview-clock">
          <text y={13}>9:41</text>
        </clipPath>
        <clipPath id="preview-indicators">
          {SIGNAL_BAR_HEIGHTS.map((fullHeight, index) => {
            const height = isOnline ? fullHeight : 3;
            return (
              <rect key={index} x={index * 5} y={13 - height} width={3.4} height={height} rx={1} />
            );
          })}
          <rect x={27} y={1} width={23} height={12} rx={3.5} />
          <rect x={51} y={5} width={1.6} height={4} rx={0.8} />
        </clipPath>
      </svg>
      <div className="preview-clock" style={{ clipPath: "url(#preview-clock)" }} />
      <div className="preview-indicators" style={{ clipPath: "url(#preview-indicators)" }} />
      <div className="preview-home-indicator" />
    </div>
  );
}
