import { screen, within } from "@testing-library/react-native";

import type { Photo, Store } from "@/lib/api/generated";
import { getUploadQueue } from "@/lib/upload-queue/upload-queue";

import type { FakeDeviceState } from "../../../dev/adapters/fake-device";
import { createPage, createStore, createUser } from "./factories";
import { fakeApi } from "./fake-api";
import { pressButton } from "./interactions";
import { advanceTime, renderApp } from "./render-app";
import { createAnalysis, createDetection } from "./review-factories";

export const OAK_STREET = createStore({ distanceMeters: 20 });

interface ReportOptions {
  /** What the server reads in every photo. */
  analysis?: Photo;
  /** Null leaves GET /stores to the test. */
  stores?: Store[] | null;
  device?: Partial<FakeDeviceState>;
  path?: string;
}

export async function renderReportTab({
  analysis = createAnalysis([createDetection()]),
  stores = [OAK_STREET],
  device,
  path = "/report",
}: ReportOptions = {}) {
  if (stores) fakeApi.respond("GET /stores", createPage(stores));
  fakeApi.respond("POST /photos");
  fakeApi.respond("POST /reports", { pointsEarned: 15, isDailyCapReached: false, items: [] });

  const user = createUser();
  const app = await renderApp({
    user,
    path,
    device: { nextPhotoUri: "file:///cache/photo.jpg", ...device },
  });

  // The app generates a photo's id, so its route is known only once the photo is queued.
  const queue = getUploadQueue(user.id, app.adapters);
  queue.subscribe(() =>
    queue
      .getState()
      .photos.forEach(({ id, mode }) =>
        fakeApi.respond(`GET /photos/${id}`, { ...analysis, id, mode }),
      ),
  );
  return { ...app, user };
}

export async function takePhoto(modeLabel: "Shelf" | "Single bottle" = "Shelf") {
  await pressButton(new RegExp(`^${modeLabel}\\. `));
  await advanceTime(100);
}

export async function renderReview(options?: ReportOptions) {
  const app = await renderReportTab(options);
  await takePhoto();
  return app;
}

export function getItemCard(name: string) {
  return within(screen.getByLabelText(name));
}

export function getSubmittedReports() {
  return fakeApi.getRequests("POST /reports").map(({ body }) => body);
}
