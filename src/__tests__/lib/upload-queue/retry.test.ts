import { ApiError } from "@/lib/api/api-error";

import { TIMEOUT_MS } from "./fake-queue-server";
import { advanceTime, createTestPhone, HOUR_MS } from "./test-phone";

async function createPhoneWithFailingUpload(failureCount: number) {
  const phone = await createTestPhone();
  phone.server.faults.push(...Array(failureCount).fill(new ApiError("unreachable")));
  return { phone, photoId: await phone.capturePhoto() };
}

test("retries after 30 seconds, 2 minutes, 10 minutes and then hourly", async () => {
  const { phone } = await createPhoneWithFailingUpload(6);

  await advanceTime(3 * HOUR_MS);

  const times = phone.server.requests.map(({ atMs }) => new Date(atMs).toISOString().slice(11, 19));
  expect(times).toEqual(["12:00:00", "12:00:30", "12:02:30", "12:12:30", "13:12:30", "14:12:30"]);
});

test("shows the time of the next attempt", async () => {
  const { phone } = await createPhoneWithFailingUpload(1);

  expect(phone.getItems()).toMatchObject([
    { status: "queued", retryAtMs: Date.parse("2027-01-09T12:00:30Z") },
  ]);
});

test.each([
  [23, "ready"],
  [24, "failed"],
])("after %i failed attempts the photo ends as %s", async (failureCount, expectedStatus) => {
  const { phone } = await createPhoneWithFailingUpload(failureCount);

  await advanceTime(48 * HOUR_MS);

  expect(phone.getStatuses()).toEqual([expectedStatus]);
});

test("gives a failed photo new attempts on Retry", async () => {
  const { phone, photoId } = await createPhoneWithFailingUpload(25);
  await advanceTime(48 * HOUR_MS);

  await phone.queue.retryPhoto(photoId);
  await advanceTime(30_000);

  expect(phone.getStatuses()).toEqual(["ready"]);
});

test("keeps the attempt count across a restart", async () => {
  const { phone } = await createPhoneWithFailingUpload(2);
  await advanceTime(30_000);

  await phone.restartApp();

  expect(phone.getItems()).toMatchObject([{ attemptCount: 2 }]);
});

test.each([408, 429, 500, 503])("retries after status %i", async (status) => {
  const phone = await createTestPhone();
  phone.server.faults.push(new ApiError("unexpected_response", status));
  await phone.capturePhoto();

  await advanceTime(30_000);

  expect(phone.getStatuses()).toEqual(["ready"]);
});

test("retries at once when the device reconnects", async () => {
  const { phone } = await createPhoneWithFailingUpload(4);
  await advanceTime(HOUR_MS / 2);

  await phone.setOnline(false);
  await phone.setOnline(true);

  expect(phone.getStatuses()).toEqual(["ready"]);
});

test("does not count an attempt during which the device went offline", async () => {
  const phone = await createTestPhone();
  phone.server.faults.push("timeout");
  await phone.capturePhoto();

  await phone.setOnline(false);
  await advanceTime(TIMEOUT_MS);

  expect(phone.getItems()).toMatchObject([{ status: "queued", attemptCount: 0 }]);
});

test("keeps a photo queued when the session is revoked", async () => {
  const phone = await createTestPhone();
  phone.server.faults.push(new ApiError({ code: "unauthorized", message: "Sign in again." }, 401));

  await phone.capturePhoto();

  expect(phone.getItems()).toMatchObject([{ status: "queued", attemptCount: 0 }]);
});

test("uploads with the original time after a kill during the upload and 30 hours offline", async () => {
  const phone = await createTestPhone();
  phone.server.faults.push("timeout");
  const photoId = await phone.capturePhoto();
  await phone.setOnline(false);
  await phone.restartApp();
  await advanceTime(30 * HOUR_MS);
  expect(phone.getItems()).toMatchObject([{ status: "queued", attemptCount: 0 }]);

  await phone.setOnline(true);

  expect(phone.server.photos.get(photoId)?.takenAt).toBe("2027-01-09T12:00:00.000Z");
});
