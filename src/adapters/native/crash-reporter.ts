import type { CrashReporterAdapter } from "../crash-reporter";

export function createCrashReporter(isFirebaseConfigured: boolean): CrashReporterAdapter {
  if (!isFirebaseConfigured) return { recordError: () => undefined };

  // Importing Firebase throws in a build that does not link it; see react-native.config.js.
  const crashlytics = import("./crashlytics").then(({ startCrashlytics }) => startCrashlytics());
  return { recordError: (error) => void crashlytics.then(({ recordError }) => recordError(error)) };
}
