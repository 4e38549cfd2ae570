import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 350;

/** True on a small phone and at large text sizes, where a row has no room for several columns. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
