import { expect, type Locator, type Page } from "@playwright/test";

import type { PhotoMode } from "@/lib/api/generated";
import { MODE_LABELS } from "@/lib/review/photo-modes";

import { getPhotoUrl } from "./api-driver";
import type { AppDriver } from "./app-driver";

/** Photos that show what the "fixed" recognizer scenario returns. */
const FIXED_SCENARIO_PHOTO_URLS: Record<PhotoMode, string> = {
  shelf: getPhotoUrl("shelf"),
  single: getPhotoUrl("single", { bottle: "Eagle Rare 10 Year", priceCents: "4499" }),
};

/** Presses a mode on the Report tab. The fake camera returns the photo at `photoUrl` at once. */
export async function takePhoto(
  app: AppDriver,
  mode: PhotoMode,
  photoUrl = FIXED_SCENARIO_PHOTO_URLS[mode],
): Promise<void> {
  const modeButton = app.page.getByRole("button", { name: `${MODE_LABELS[mode]}. ` });
  await expect(modeButton).toBeVisible();
  await app.updateDevice({ nextPhotoUri: photoUrl });
  await modeButton.click();
}

/** A card in Review, named after its bottle or, while that is unknown, like "Bottle 3". */
export function getItemCard(page: Page, name: string): Locator {
  return page.getByRole("group", { name, exact: true });
}

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole("button", { name, exact: true });
}

export async function submitReport(page: Page, buttonName: string): Promise<void> {
  await getButton(page, buttonName).click();
  await expect(page.getByText(/^Thanks! You earned/)).toBeVisible();
}
