import type { User } from "@/lib/api/generated";

import { fakeApi } from "./fake-api";
import { fillField, pressButton } from "./interactions";

export async function submitBirthDate(month = "04", day = "17", year = "1988"): Promise<void> {
  await fillField("Month", month);
  await fillField("Day", day);
  await fillField("Year", year);
  await pressButton("Continue");
}

export async function submitEmail(email = "hunter@example.com"): Promise<void> {
  await fillField("E-mail", email);
  await pressButton("Send code");
}

/** Completes the Sign in screen. A null `user` stands for an e-mail without an account. */
export async function completeSignIn(user: User | null): Promise<void> {
  fakeApi.respond("POST /auth/code");
  fakeApi.respond("POST /auth/verify", { sessionToken: "new-token", user });
  if (user) fakeApi.respond("GET /me", user);
  await submitEmail();
  await fillField("Six-digit code", "123456");
}
