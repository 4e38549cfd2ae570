import { Stack } from "expo-router";
import type { ReactNode } from "react";

/** The first screen of each stack, which is also where Back leads after a deep link. */
export const unstable_settings = {
  hunt: { anchor: "index" },
  search: { anchor: "search" },
  report: { anchor: "report" },
  inbox: { anchor: "alerts" },
  "top-dog": { anchor: "top-dog" },
};

/**
 * Each tab gets its own stack, so the routes in this directory open inside the current tab. A cold
 * deep link opens in the alphabetically first group, so no group's name may sort before "hunt".
 */
export default function TabStackLayout(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
