import { useWindowDimensions } from "react-native";

const MIN_REGULAR_HEIGHT = 640;

/** True on a small phone and at large text sizes, where a picture would push controls off screen. */
export function useIsShort(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
