import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { SignUpProvider, useSignUp } from "@/contexts/sign-up-context";

function useSignUpStep(): "welcome" | "sign-in" | "handle" {
  const { birthDate, sessionToken, hasSessionExpired } = useSignUp();
  if (sessionToken !== null) return birthDate === null ? "welcome" : "handle";
  // After an expired session the age gate is skipped, unless the e-mail turns out to be new.
  return birthDate !== null || hasSessionExpired ? "sign-in" : "welcome";
}

function SignUpStack(): ReactElement {
  const step = useSignUpStep();

  return (
    <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
      <Stack.Protected guard={step === "welcome"}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
      <Stack.Protected guard={step === "sign-in"}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
      <Stack.Protected guard={step === "handle"}>
        <Stack.Screen name="handle" />
      </Stack.Protected>
    </Stack>
  );
}

export default function AuthLayout(): ReactElement {
  return (
    <SignUpProvider>
      <SignUpStack />
    </SignUpProvider>
  );
}
