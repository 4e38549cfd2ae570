import { Linking, Platform } from "react-native";

import type { Coordinates } from "./coordinates";

interface Destination extends Coordinates {
  name: string;
}

/** Opens the device's maps app, or Apple's maps site if an Android device has none. */
export async function openDirections({ lat, lng, name }: Destination): Promise<void> {
  // Parentheses delimit the label in a geo URI, and encodeURIComponent does not escape them.
  const label = encodeURIComponent(name).replaceAll("(", "%28").replaceAll(")", "%29");
  const appleMapsUrl = `https://maps.apple.com/?daddr=${lat},${lng}&q=${label}`;
  if (Platform.OS !== "android") return Linking.openURL(appleMapsUrl);

  const geoUri = `geo:${lat},${lng}?q=${lat},${lng}(${label})`;
  return Linking.openURL(geoUri).catch(() => Linking.openURL(appleMapsUrl));
}
