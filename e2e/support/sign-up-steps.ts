import type { Page } from "@playwright/test";

import type { ApiDriver } from "./api-driver";

export async function submitBirthDate(
  page: Page,
  month = "04",
  day = "17",
  year = "1988",
): Promise<void> {
  await page.getByLabel("Month").fill(month);
  await page.getByLabel("Day", { exact: true }).fill(day);
  await page.getByLabel("Year").fill(year);
  await page.getByRole("button", { name: "Continue" }).click();
}

export async function submitEmail(page: Page, email: string): Promise<void> {
  await page.getByLabel("E-mail").fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
}

/** Passes the age gate, then signs in with the code from the development inbox. */
export async function signInByEmail(page: Page, api: ApiDriver, email: string): Promise<void> {
  await submitBirthDate(page);
  await submitEmail(page, email);
  const codeField = page.getByLabel("Six-digit code");
  await codeField.waitFor();
  await codeField.fill(await api.getSignInCode(email));
}

export async function submitHandle(page: Page, handle: string): Promise<void> {
  await page.getByLabel("Handle").fill(handle);
  await page.getByRole("button", { name: "Continue" }).click();
}
