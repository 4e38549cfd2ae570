import { Redirect, Stack } from "expo-router";
import type { ReactNode } from "react";
import { useMe } from "@/hooks/use-me";

export default function ModerationLayout(): ReactNode {
  if (useMe().role !== "moderator") return <Redirect href="/profile" />;
  return <Stack screenOptions={{ headerShown: false }} />;
}
