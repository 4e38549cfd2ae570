import { screen } from "@testing-library/react-native";

import { fakeApi } from "../support/fake-api";
import { pressButton } from "../support/interactions";
import { advanceTime } from "../support/render-app";
import { createAnalysis, createDetection } from "../support/review-factories";
import { renderReportTab, takePhoto } from "../support/review-steps";

async function openQueueWithPhoto() {
  await takePhoto();
  await pressButton("Close");
  await pressButton("See all");
}

test("an empty queue leads to the camera", async () => {
  const { getPathname } = await renderReportTab({ path: "/queue" });

  await pressButton("Report a find");

  expect(getPathname()).toBe("/report");
});

test.each([
  ["Reading labels…", createAnalysis([], { state: "uploaded" })],
  ["1 bottle found", createAnalysis([createDetection()])],
  ["No bottles found", createAnalysis([])],
  ["Couldn't read it", createAnalysis([], { state: "failed" })],
])("an uploaded photo can show %s", async (expectedTitle, analysis) => {
  await renderReportTab({ analysis });

  await openQueueWithPhoto();

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test("shows an upload in progress", async () => {
  await renderReportTab();
  fakeApi.stall("POST /photos");

  await openQueueWithPhoto();

  expect(screen.getByText("Sending… 0%")).toBeOnTheScreen();
  expect(screen.getByRole("progressbar", { name: "Upload" })).toBeOnTheScreen();
});

test("names the store in which a photo was taken", async () => {
  await renderReportTab();

  await openQueueWithPhoto();

  expect(screen.getByText("Oak Street Spirits · just now")).toBeOnTheScreen();
});

test("Review opens the photo", async () => {
  await renderReportTab();
  await openQueueWithPhoto();

  await pressButton("Review");

  expect(screen.getByText("Review 1 bottle")).toBeOnTheScreen();
});

describe("after a failed attempt", () => {
  beforeEach(async () => {
    await renderReportTab();
    fakeApi.disconnect("POST /photos");
    await openQueueWithPhoto();
  });

  test.each([
    [10_000, "Weak signal. Trying again in 20 s."],
    [31_000, "Weak signal. Trying again in 2 min."],
  ])("%d ms later, it says %s", async (elapsedMs, expectedText) => {
    await advanceTime(elapsedMs);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("Retry sends the photo at once", async () => {
    fakeApi.respond("POST /photos");

    await pressButton("Retry");

    expect(screen.getByText("1 bottle found")).toBeOnTheScreen();
  });
});

test("a rejected photo shows its reason, without Retry", async () => {
  await renderReportTab();
  fakeApi.reject("POST /photos", 413, {
    code: "photo_too_large",
    message: "This photo is too large.",
  });

  await openQueueWithPhoto();

  expect(screen.getByText("This photo is too large.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
});

test.each([
  ["Yes, discard it", "Nothing left to send"],
  ["Keep it", "1 bottle found"],
])("answering %s to Discard shows %s", async (answer, expectedText) => {
  await renderReportTab();
  await openQueueWithPhoto();

  await pressButton("Discard photo");
  await pressButton(answer);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("the Report tab lists three photos and counts them all", async () => {
  await renderReportTab({ device: { isOnline: false } });

  for (let photoCount = 0; photoCount < 4; photoCount++) await takePhoto();

  expect(screen.getAllByText("Queued")).toHaveLength(3);
  expect(screen.getByRole("button", { name: "See all 4" })).toBeOnTheScreen();
});
