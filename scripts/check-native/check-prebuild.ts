import assert from "node:assert/strict";
import { cpSync, readFileSync, symlinkSync, writeFileSync } from "node:fs";
import path from "node:path";

import { checkPermissions } from "./check-permissions";
import { runCommand } from "./run-command";

const PREBUILD_INPUTS = ["app.config.ts", "assets", "package.json", "react-native.config.js"];

const PLACEHOLDER_CREDENTIALS = {
  GOOGLE_MAPS_ANDROID_API_KEY: "placeholder-android-key",
  GOOGLE_MAPS_IOS_API_KEY: "placeholder-ios-key",
  GOOGLE_SERVICES_JSON: "./google-services.json",
  GOOGLE_SERVICES_PLIST: "./GoogleService-Info.plist",
};

/** Generated files, and text that they contain only in a build with credentials. */
const CREDENTIAL_MARKERS = [
  ["android/app/src/main/AndroidManifest.xml", "placeholder-android-key"],
  ["android/app/build.gradle", "com.google.firebase.crashlytics"],
  ["ios/Bluetick/AppDelegate.swift", "placeholder-ios-key"],
  ["ios/Bluetick/AppDelegate.swift", "FirebaseApp.configure()"],
  ["ios/Podfile", "$RNFirebaseDisableSPM = true"],
] as const;

/** Prebuild rewrites package.json and adds android/ and ios/, so it runs on a copy. */
function copyProject(projectDirectory: string, directory: string): void {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(projectDirectory, name), path.join(directory, name), { recursive: true });
  }
  symlinkSync(path.join(projectDirectory, "node_modules"), path.join(directory, "node_modules"));
  writeFileSync(path.join(directory, PLACEHOLDER_CREDENTIALS.GOOGLE_SERVICES_JSON), "{}");
  writeFileSync(
    path.join(directory, PLACEHOLDER_CREDENTIALS.GOOGLE_SERVICES_PLIST),
    '<?xml version="1.0" encoding="UTF-8"?><plist version="1.0"><dict></dict></plist>',
  );
}

export function checkPrebuild(
  projectDirectory: string,
  directory: string,
  { hasCredentials }: { hasCredentials: boolean },
): void {
  const settings = hasCredentials ? PLACEHOLDER_CREDENTIALS : {};
  const variant = `prebuild ${hasCredentials ? "with" : "without"} credentials`;
  copyProject(projectDirectory, directory);
  runCommand(["expo", "prebuild", "--no-install"], directory, settings);

  checkPermissions(directory);

  for (const [filePath, text] of CREDENTIAL_MARKERS) {
    const hasText = readFileSync(path.join(directory, filePath), "utf8").includes(text);
    assert.equal(
      hasText,
      hasCredentials,
      `${variant}: ${filePath} ${hasText ? "contains" : "lacks"} ${text}`,
    );
  }

  for (const platform of ["ios", "android"]) {
    const linkedModules = runCommand(
      ["expo-modules-autolinking", "react-native-config", "--json", "--platform", platform],
      directory,
      settings,
    );
    const isLinked = linkedModules.includes("@react-native-firebase/");
    assert.equal(
      isLinked,
      hasCredentials,
      `${variant}: Firebase is ${isLinked ? "" : "not "}linked on ${platform}`,
    );
  }
  console.log(`${variant}: passed`);
}
