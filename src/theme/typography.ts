import type { TextStyle } from "react-native";
import { fontFamily } from "./tokens";

type TypeStyle = Pick<TextStyle, "fontVariant"> & {
  fontFamily: string;
  fontSize: number;
  fontWeight: "normal";
  letterSpacing: number;
  lineHeight: number;
};

function createTypeStyle(family: string, fontSize: number, lineHeight: number): TypeStyle {
  return { fontFamily: family, fontSize, lineHeight, fontWeight: "normal", letterSpacing: 0 };
}

function createPriceStyle(fontSize: number, lineHeight: number): TypeStyle {
  return {
    ...createTypeStyle(fontFamily.bold, fontSize, lineHeight),
    fontVariant: ["tabular-nums"],
  };
}

/** Paper's Material 3 text variants, plus two for prices. */
export const typography = {
  default: { fontFamily: fontFamily.regular, fontWeight: "normal", letterSpacing: 0 },
  displayLarge: createTypeStyle(fontFamily.display, 52, 60),
  displayMedium: createTypeStyle(fontFamily.display, 44, 52),
  displaySmall: createTypeStyle(fontFamily.display, 36, 44),
  headlineLarge: createTypeStyle(fontFamily.display, 32, 40),
  headlineMedium: createTypeStyle(fontFamily.display, 24, 30),
  headlineSmall: createTypeStyle(fontFamily.display, 22, 28),
  titleLarge: createTypeStyle(fontFamily.display, 20, 26),
  titleMedium: createTypeStyle(fontFamily.semiBold, 16, 22),
  titleSmall: createTypeStyle(fontFamily.semiBold, 14, 20),
  bodyLarge: createTypeStyle(fontFamily.regular, 16, 24),
  bodyMedium: createTypeStyle(fontFamily.regular, 15, 22),
  bodySmall: createTypeStyle(fontFamily.regular, 13, 18),
  labelLarge: createTypeStyle(fontFamily.semiBold, 15, 20),
  labelMedium: createTypeStyle(fontFamily.semiBold, 13, 18),
  labelSmall: createTypeStyle(fontFamily.semiBold, 12, 16),
  price: createPriceStyle(17, 22),
  priceLarge: createPriceStyle(24, 30),
} as const;

export type TextVariant = Exclude<keyof typeof typography, "default">;
