import { getCrashlytics, recordError } from "@react-native-firebase/crashlytics";

import type { CrashReporterAdapter } from "../crash-reporter";
import { scrubError } from "./scrub-error";

export function startCrashlytics(): CrashReporterAdapter {
  // The first call installs Crashlytics' handler of uncaught errors, which is wrapped here.
  const crashlytics = getCrashlytics();
  const handleUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handleUncaughtError(scrubError(error), isFatal));

  return { recordError: (error) => recordError(crashlytics, scrubError(error)) };
}
