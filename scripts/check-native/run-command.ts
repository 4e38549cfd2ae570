import { execFileSync } from "node:child_process";

/** The developer's own credentials and .env files must not change the result. */
const BASE_ENVIRONMENT = {
  API_URL: "https://api.example.com",
  EXPO_NO_DOTENV: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_OFFLINE: "1",
  GOOGLE_MAPS_ANDROID_API_KEY: undefined,
  GOOGLE_MAPS_IOS_API_KEY: undefined,
  GOOGLE_SERVICES_JSON: undefined,
  GOOGLE_SERVICES_PLIST: undefined,
};

/** Returns the command's standard output. Throws if its exit status is not 0. */
export function runCommand(
  [command, ...commandArguments]: [string, ...string[]],
  directory: string,
  settings: Record<string, string> = {},
): string {
  return execFileSync(command, commandArguments, {
    cwd: directory,
    encoding: "utf8",
    env: { ...process.env, ...BASE_ENVIRONMENT, ...settings },
    stdio: ["ignore", "pipe", "inherit"],
  });
}
