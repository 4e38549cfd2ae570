import { Stack } from "expo-router";
import type { ReactNode } from "react";

// The other tabs need no anchor: expo-router defaults to the route that is named like its group.
export const unstable_settings = { hunt: { anchor: "index" } };

/** Each tab gets its own stack, so the routes in this directory open inside the current tab. */
export default function TabStackLayout(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
