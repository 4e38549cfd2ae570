import { MD3DarkTheme, MD3LightTheme } from "react-native-paper";
import { brand } from "./tokens";
import { typography } from "./typography";

const lightColors = {
  background: "#FAF6EF",
  onBackground: "#17202C",
  surface: "#FFFFFF",
  onSurface: "#17202C",
  surfaceVariant: "#F3EBDD",
  onSurfaceVariant: "#5C6470",
  surfaceDisabled: "#ECEAE6",
  onSurfaceDisabled: "#868C95",
  outline: "#8C877D",
  outlineVariant: "#E7DFD1",
  primary: "#1B2F4B",
  onPrimary: "#FFFFFF",
  primaryContainer: "#E1E9F5",
  onPrimaryContainer: "#1B2F4B",
  secondary: "#2A5694",
  onSecondary: "#FFFFFF",
  secondaryContainer: "#E1E9F5",
  onSecondaryContainer: "#2A5694",
  tertiary: "#80500A",
  onTertiary: "#FFFFFF",
  tertiaryContainer: "#FCEBCB",
  onTertiaryContainer: "#80500A",
  error: "#B3261E",
  onError: "#FFFFFF",
  errorContainer: "#FBE4E0",
  onErrorContainer: "#8C1D18",
  inverseSurface: "#17202C",
  inverseOnSurface: "#EEF1F5",
  inversePrimary: "#F0B254",
  shadow: "#000000",
  scrim: "#000000",
  backdrop: "rgba(15, 21, 30, 0.5)",
  accent: brand.amber,
  onAccent: brand.navyDeep,
  fresh: "#1E6B45",
  freshContainer: "#DFF2E6",
  aging: "#80500A",
  agingContainer: "#FCEBCB",
  stale: "#565D68",
  staleContainer: "#ECEAE6",
  rare: "#7A2E6B",
  rareContainer: "#F6E3F1",
  selectedSegment: "#FFFFFF",
};

const darkColors: typeof lightColors = {
  background: "#0F151E",
  onBackground: "#EEF1F5",
  surface: "#19222F",
  onSurface: "#EEF1F5",
  surfaceVariant: "#2A3648",
  onSurfaceVariant: "#A3ADBB",
  surfaceDisabled: "#2B3340",
  onSurfaceDisabled: "#7C8797",
  outline: "#7C8797",
  outlineVariant: "#2A3545",
  primary: "#F0B254",
  onPrimary: "#14243B",
  primaryContainer: "#3F2F12",
  onPrimaryContainer: "#F3C77E",
  secondary: "#A9C6F0",
  onSecondary: "#14243B",
  secondaryContainer: "#263A57",
  onSecondaryContainer: "#A9C6F0",
  tertiary: "#F3C77E",
  onTertiary: "#14243B",
  tertiaryContainer: "#3F2F12",
  onTertiaryContainer: "#F3C77E",
  error: "#F5A79F",
  onError: "#4A120E",
  errorContainer: "#4A211F",
  onErrorContainer: "#F9C9C4",
  inverseSurface: "#EEF1F5",
  inverseOnSurface: "#17202C",
  inversePrimary: "#2A5694",
  shadow: "#000000",
  scrim: "#000000",
  backdrop: "rgba(0, 0, 0, 0.65)",
  accent: brand.amber,
  onAccent: brand.navyDeep,
  fresh: "#86DBAB",
  freshContainer: "#16382A",
  aging: "#F3C77E",
  agingContainer: "#3F2F12",
  stale: "#B4BCC8",
  staleContainer: "#2B3340",
  rare: "#EDB0E0",
  rareContainer: "#43223E",
  selectedSegment: "#4A5B76",
};

/** Paper tints raised surfaces purple by default; here every level has the same color. */
function createElevationColors(color: string): typeof MD3LightTheme.colors.elevation {
  return {
    level0: "transparent",
    level1: color,
    level2: color,
    level3: color,
    level4: color,
    level5: color,
  };
}

export const lightTheme = {
  ...MD3LightTheme,
  fonts: typography,
  colors: { ...lightColors, elevation: createElevationColors(lightColors.surface) },
};

export const darkTheme: AppTheme = {
  ...MD3DarkTheme,
  fonts: typography,
  colors: { ...darkColors, elevation: createElevationColors(darkColors.surface) },
};

export type AppTheme = typeof lightTheme;

export type ColorName = keyof typeof lightColors;
