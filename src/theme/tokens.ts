export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { field: 12, card: 16, sheet: 28, full: 999 } as const;

export const MIN_TOUCH_TARGET = 44;

/** The font scale limit for text that is already large, is pinned to the screen or cannot wrap. */
export const LIMITED_FONT_SCALE = 1.4;

export const PRESSED_OPACITY = 0.6;

export const MOTION_DURATION_MS = 220;

/** Colors that are the same in the light and dark themes. */
export const brand = {
  navy: "#1B2F4B",
  navyDeep: "#14243B",
  navyLight: "#27456F",
  amber: "#F0B254",
  red: "#B3261E",
  cream: "#FBF3E2",
  mist: "#C9D5E6",
  white: "#FFFFFF",
  silver: "#C4CCD8",
  bronze: "#DB9460",
  black: "#000000",
} as const;

/** One family per weight, because Android does not select a bundled font file by `fontWeight`. */
export const fontFamily = {
  display: "Fraunces_600SemiBold",
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semiBold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;
