import type { ColorName } from "./themes";

/** Foreground and background pairs with a contrast of at least 4.5:1 in both themes. */
export const TONES = {
  info: { foreground: "secondary", background: "secondaryContainer" },
  fresh: { foreground: "fresh", background: "freshContainer" },
  aging: { foreground: "aging", background: "agingContainer" },
  stale: { foreground: "stale", background: "staleContainer" },
  rare: { foreground: "rare", background: "rareContainer" },
  accent: { foreground: "onAccent", background: "accent" },
  error: { foreground: "onErrorContainer", background: "errorContainer" },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
