import { Platform } from "react-native";

import { readBuildSettings } from "@/adapters/native/build-settings";

jest.mock("expo-constants", () => ({ expoConfig: {} }));
const { expoConfig } = jest.requireMock("expo-constants");

test("enables the map and Firebase only on the platform that has their credentials", () => {
  expoConfig.extra = {
    apiUrl: "https://api.bluetick.test",
    firebasePlatforms: ["android"],
    mapPlatforms: ["ios"],
  };

  expect(readBuildSettings()).toEqual({
    apiUrl: "https://api.bluetick.test",
    isFirebaseConfigured: Platform.OS === "android",
    isMapConfigured: Platform.OS === "ios",
  });
});

test("removes a trailing slash from the API address", () => {
  expoConfig.extra = { apiUrl: "http://192.0.2.7:3000/", firebasePlatforms: [], mapPlatforms: [] };

  expect(readBuildSettings().apiUrl).toBe("http://192.0.2.7:3000");
});

test("names the setting when the API address is missing", () => {
  expoConfig.extra = { firebasePlatforms: [], mapPlatforms: [] };

  expect(readBuildSettings).toThrow("Set API_URL to the server's address");
});
