import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const BRAND_COLOR = "#1B2F4B";

const API_URL = process.env.API_URL;
const APP_ID = process.env.APP_ID ?? "app.bluetick.mobile";
const EAS_BUILD_PROFILE = process.env.EAS_BUILD_PROFILE;
const EAS_PROJECT_ID = process.env.EAS_PROJECT_ID;
const GOOGLE_MAPS_ANDROID_API_KEY = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const GOOGLE_MAPS_IOS_API_KEY = process.env.GOOGLE_MAPS_IOS_API_KEY;
const GOOGLE_SERVICES_JSON = process.env.GOOGLE_SERVICES_JSON;
const GOOGLE_SERVICES_PLIST = process.env.GOOGLE_SERVICES_PLIST;

const isReleaseBuild = EAS_BUILD_PROFILE === "preview" || EAS_BUILD_PROFILE === "production";
if (isReleaseBuild && !API_URL?.startsWith("https://")) {
  throw new Error(`API_URL must be an https:// address in a release build, but is ${API_URL}`);
}

/** Firebase's plugins fail without the google-services files. */
const firebasePlugins: NonNullable<ExpoConfig["plugins"]> =
  GOOGLE_SERVICES_JSON || GOOGLE_SERVICES_PLIST
    ? [
        ["@react-native-firebase/app", { ios: { disableSPM: true } }],
        "@react-native-firebase/crashlytics",
        [
          "expo-build-properties",
          { ios: { useFrameworks: "static", forceStaticLinking: ["RNFBApp", "RNFBCrashlytics"] } },
        ],
      ]
    : [];

function getConfiguredPlatforms(settings: Record<"android" | "ios", string | undefined>): string[] {
  return Object.entries(settings).flatMap(([platform, setting]) => (setting ? [platform] : []));
}

const config: ExpoConfig = {
  name: "Bluetick",
  slug: "bluetick",
  scheme: "bluetick",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    googleServicesFile: GOOGLE_SERVICES_PLIST,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    // Queued photos and their positions stay on the device.
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: BRAND_COLOR,
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon-monochrome.png",
    },
    // WRITE_EXTERNAL_STORAGE stays: expo-image-picker's camera requires it before Android 10.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
    ],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    "expo-background-task",
    "expo-font",
    "expo-image",
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 180, backgroundColor: BRAND_COLOR },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: "Bluetick uses the camera to read the labels and prices that you report.",
        microphonePermission: false,
        photosPermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Bluetick uses your location to find bottles nearby and to check that you're at the store.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-notifications",
      { icon: "./assets/notification-icon.png", color: BRAND_COLOR, defaultChannel: "alerts" },
    ],
    [
      "react-native-maps",
      {
        androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_API_KEY,
      },
    ],
    ...firebasePlugins,
  ],
  extra: {
    apiUrl: API_URL,
    firebasePlatforms: getConfiguredPlatforms({
      android: GOOGLE_SERVICES_JSON,
      ios: GOOGLE_SERVICES_PLIST,
    }),
    mapPlatforms: getConfiguredPlatforms({
      android: GOOGLE_MAPS_ANDROID_API_KEY,
      ios: GOOGLE_MAPS_IOS_API_KEY,
    }),
    eas: { projectId: EAS_PROJECT_ID },
  },
};

export default config;
