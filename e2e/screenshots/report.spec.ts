import { findBottle } from "../support/catalog";
import { expect, test } from "../support/fixtures";
import { getButton, takePhoto } from "../support/report-steps";
import { API_URL } from "../support/settings";

test("Report in a store", async ({ api, app, page, capture }) => {
  await api.createStore();
  await app.open({ user: await api.createUser(), path: "/report" });

  await expect(page.getByText("You're at Oak Street Spirits")).toBeVisible();
  await capture("report/in-store", { includeSmall: true });
});

test("Report with a suggested bottle and long names", async ({ api, app, page, capture }) => {
  const bottle = await findBottle(await api.createUser(), "Pappy Van Winkle 23");
  await api.createStore({ name: "Kentucky Discount Wine, Spirits & Fine Cigar Warehouse" });
  await app.open({ user: await api.createUser(), path: `/report?bottleId=${bottle.id}` });

  await expect(page.getByText(`Spotted ${bottle.name}?`)).toBeVisible();
  await capture("report/suggested-bottle", { includeSmall: true });
});

test("Report without a permission or a position", async ({ api, app, page, capture, origin }) => {
  await app.open({
    user: await api.createUser(),
    path: "/report",
    device: { cameraPermission: "blocked" },
  });
  await expect(page.getByText("Turn on the camera to report")).toBeVisible();
  await capture("report/camera-denied", { includeSmall: true });

  await app.updateDevice({ cameraPermission: "granted", locationPermission: "blocked" });
  await expect(page.getByText("Turn on location to report")).toBeVisible();
  await capture("report/location-denied");

  await app.updateDevice({ locationPermission: "approximate" });
  await expect(page.getByText("Turn on precise location")).toBeVisible();
  await capture("report/location-approximate");

  await app.updateDevice({ locationPermission: "granted", position: null });
  await expect(page.getByText("We can't find your location")).toBeVisible();
  await capture("report/no-position", { includeSmall: true });

  await app.updateDevice({ position: { ...origin, accuracyMeters: 3000 } });
  await expect(page.getByText("We need a precise location")).toBeVisible();
  await capture("report/rough-position");
});

test("Upload queue while sending", async ({ api, app, page, capture }) => {
  await api.createStore();
  await app.open({ user: await api.createUser(), path: "/report" });

  await app.failRequests("/photos");
  await takePhoto(app, "shelf");
  await expect(page.getByText("Weak signal", { exact: true })).toBeVisible();
  await capture("review/weak-signal");
  await getButton(page, "Close").click();

  await page.unrouteAll();
  await takePhoto(app, "shelf");
  await expect(page.getByText("Review 4 bottles")).toBeVisible();
  await getButton(page, "Close").click();

  const session = await page.context().newCDPSession(page);
  await session.send("Network.emulateNetworkConditions", {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 2000,
  });
  await takePhoto(app, "single");
  await getButton(page, "Close").click();
  await expect(page.getByText(/^Sending… [1-9]/)).toBeVisible();
  await capture("report/queue");

  await getButton(page, "See all").click();
  await capture("queue/sending", { includeSmall: true });
});

test("Upload queue with a rejected photo and offline", async ({ api, app, page, capture }) => {
  await api.createStore();
  await app.open({ user: await api.createUser(), path: "/report" });

  const error = { code: "photo_too_old", message: "This photo is too old to report." };
  await page.route(`${API_URL}/photos`, (route) => route.fulfill({ status: 422, json: { error } }));
  await takePhoto(app, "shelf");
  await expect(page.getByRole("alert")).toContainText(error.message);
  await capture("review/upload-failed");
  await getButton(page, "Close").click();

  await page.unrouteAll();
  await takePhoto(app, "single");
  await expect(getButton(page, "Submit 1 sighting")).toBeEnabled();
  await app.updateDevice({ isOnline: false });
  await capture("review/offline");
  await getButton(page, "Submit 1 sighting").click();

  await takePhoto(app, "shelf");
  await expect(page.getByText("Queued")).toBeVisible();
  await page.getByText("Failed").scrollIntoViewIfNeeded();
  await capture("report/offline", { includeSmall: true });

  await getButton(page, "See all").click();
  await capture("queue/offline-and-failed", { includeSmall: true });

  await getButton(page, /^Queued/).click();
  await capture("review/waiting-for-connection", { includeSmall: true });

  await getButton(page, "Discard photo").click();
  await capture("queue/discard");
});

test("Upload queue, empty", async ({ api, app, page, capture }) => {
  await app.open({ user: await api.createUser(), path: "/(report)/queue" });

  await expect(page.getByText("Nothing left to send")).toBeVisible();
  await capture("queue/empty");
});
