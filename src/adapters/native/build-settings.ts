import Constants from "expo-constants";
import { Platform } from "react-native";
import * as z from "zod";

/** The `extra` field of app.config.ts. */
const extraSchema = z.object({
  apiUrl: z.url({ error: "Set API_URL to the server's address and build the app again" }),
  firebasePlatforms: z.array(z.string()),
  mapPlatforms: z.array(z.string()),
});

export interface BuildSettings {
  apiUrl: string;
  isFirebaseConfigured: boolean;
  isMapConfigured: boolean;
}

export function readBuildSettings(): BuildSettings {
  const { apiUrl, firebasePlatforms, mapPlatforms } = extraSchema.parse(
    Constants.expoConfig?.extra,
  );
  return {
    apiUrl: apiUrl.replace(/\/$/, ""),
    isFirebaseConfigured: firebasePlatforms.includes(Platform.OS),
    isMapConfigured: mapPlatforms.includes(Platform.OS),
  };
}
