import { darkTheme, lightTheme, type ColorName } from "@/theme/themes";
import { TONES } from "@/theme/tones";

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrastRatio(...hexColors: [string, string]) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS: { foreground: ColorName; background: ColorName }[] = [
  ...Object.values(TONES),
  { foreground: "onSurfaceVariant", background: "background" },
  { foreground: "onSurfaceVariant", background: "surfaceVariant" },
  { foreground: "onPrimary", background: "primary" },
  { foreground: "onError", background: "error" },
  { foreground: "error", background: "background" },
  { foreground: "secondary", background: "agingContainer" },
  { foreground: "inversePrimary", background: "inverseSurface" },
];

describe.each([
  ["light", lightTheme],
  ["dark", darkTheme],
])("the %s theme", (_name, { colors }) => {
  test.each(TEXT_PAIRS)("has 4.5:1 contrast for $foreground on $background", (pair) => {
    expect(
      getContrastRatio(colors[pair.foreground], colors[pair.background]),
    ).toBeGreaterThanOrEqual(4.5);
  });
});
