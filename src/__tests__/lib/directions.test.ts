import { Linking, Platform } from "react-native";

import { openDirections } from "@/lib/directions";

const STORE = { lat: 38.25, lng: -85.75, name: "Wine & Spirits (East)" };
const APPLE_MAPS_URL =
  "https://maps.apple.com/?daddr=38.25,-85.75&q=Wine%20%26%20Spirits%20%28East%29";

const openUrl = jest.mocked(Linking.openURL);

beforeEach(() => openUrl.mockResolvedValue(undefined));

test.each([
  ["ios", APPLE_MAPS_URL],
  ["android", "geo:38.25,-85.75?q=38.25,-85.75(Wine%20%26%20Spirits%20%28East%29)"],
] as const)("opens the maps app on %s", async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, "OS", platform);

  await openDirections(STORE);

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

test("opens a web map when Android has no maps app", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  openUrl.mockRejectedValueOnce(new Error("No Activity found to handle Intent"));

  await openDirections(STORE);

  expect(openUrl).toHaveBeenLastCalledWith(APPLE_MAPS_URL);
});
