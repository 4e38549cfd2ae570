import { ApiError } from "@/lib/api/api-error";

import { advanceTime, createTestPhone, HOUR_MS, REPORT } from "./test-phone";

const PRICE_ERROR = new ApiError(
  { code: "invalid_input", message: "Check the price.", field: "items.1.priceCents" },
  400,
);

test("sends a report", async () => {
  const phone = await createTestPhone();
  const photoId = await phone.capturePhoto();

  expect(await phone.queue.submitReport(photoId, REPORT)).toEqual({ status: "sent" });
  expect(phone.server.reports.get(photoId)).toEqual({ ...REPORT, photoId });
});

test("deletes the record and the file of a sent report", async () => {
  const phone = await createTestPhone();
  const photoId = await phone.capturePhoto();

  await phone.queue.submitReport(photoId, REPORT);

  expect(phone.getItems()).toEqual([]);
  expect(phone.adapters.photoFiles.exists(`${photoId}.jpg`)).toBe(false);
});

test("sends a report without waiting for a pending poll", async () => {
  const phone = await createTestPhone();
  phone.server.faults.push(null, "timeout");
  const photoId = await phone.capturePhoto();

  expect(await phone.queue.submitReport(photoId, REPORT)).toEqual({ status: "sent" });
});

test("sends a report while another photo is uploading", async () => {
  const phone = await createTestPhone();
  const photoId = await phone.capturePhoto();
  phone.server.faults.push("timeout");
  await phone.capturePhoto();

  expect(await phone.queue.submitReport(photoId, REPORT)).toEqual({ status: "sent" });
});

test("holds a report while the device is offline", async () => {
  const phone = await createTestPhone({ isOnline: false });
  const photoId = await phone.capturePhoto();

  expect(await phone.queue.submitReport(photoId, REPORT)).toEqual({ status: "waiting" });
  expect(phone.getStatuses()).toEqual(["submitted"]);
});

test("sends a photo that was reviewed offline, then its report, after a restart", async () => {
  const phone = await createTestPhone({ isOnline: false });
  await phone.queue.submitReport(await phone.capturePhoto(), REPORT);
  await phone.restartApp();

  await phone.setOnline(true);

  expect(phone.server.requests.map(({ name }) => name)).toEqual(["uploadPhoto", "createReport"]);
});

test("repeats the same photo id when both responses are lost", async () => {
  const phone = await createTestPhone({ isOnline: false });
  const photoId = await phone.capturePhoto();
  await phone.queue.submitReport(photoId, REPORT);
  phone.server.faults.push("lostResponse", null, "lostResponse");

  await phone.setOnline(true);
  await advanceTime(60_000);

  expect([...phone.server.photos.keys()]).toEqual([photoId]);
  expect([...phone.server.reports.keys()]).toEqual([photoId]);
  expect(await phone.queue.takeUnseenResults()).toHaveLength(1);
});

test("keeps a result across a restart", async () => {
  const phone = await createTestPhone();
  await phone.queue.submitReport(await phone.capturePhoto(), REPORT);

  await phone.restartApp();

  expect(await phone.queue.takeUnseenResults()).toMatchObject([{ pointsEarned: 10 }]);
});

test("does not return a taken result after a restart", async () => {
  const phone = await createTestPhone();
  await phone.queue.submitReport(await phone.capturePhoto(), REPORT);
  await phone.queue.takeUnseenResults();

  await phone.restartApp();

  expect(await phone.queue.takeUnseenResults()).toEqual([]);
});

test("keeps Review's draft across a restart", async () => {
  const phone = await createTestPhone();
  await phone.queue.saveDraft(await phone.capturePhoto(), { priceText: "44.9" });

  await phone.restartApp();

  expect(phone.getItems()).toMatchObject([{ draft: { priceText: "44.9" } }]);
});

describe("a rejected report", () => {
  async function createPhoneWithRejection() {
    const phone = await createTestPhone();
    const photoId = await phone.capturePhoto();
    phone.server.faults.push(PRICE_ERROR);
    return { phone, photoId, result: await phone.queue.submitReport(photoId, REPORT) };
  }

  test("has an error that points at the item", async () => {
    const { result } = await createPhoneWithRejection();

    expect(result).toEqual({
      status: "rejected",
      error: {
        code: "invalid_input",
        message: "Check the price.",
        field: "items.1.priceCents",
        itemIndex: 1,
      },
    });
  });

  test("returns to Review and is not retried", async () => {
    const { phone } = await createPhoneWithRejection();

    await advanceTime(48 * HOUR_MS);

    expect(phone.getItems()).toMatchObject([{ status: "ready", rejection: { itemIndex: 1 } }]);
  });

  test("is sent after a correction without a second upload", async () => {
    const { phone, photoId } = await createPhoneWithRejection();
    phone.server.requests.length = 0;

    expect(await phone.queue.submitReport(photoId, REPORT)).toEqual({ status: "sent" });
    expect(phone.server.requests).toMatchObject([{ name: "createReport" }]);
  });

  test("loses its error when the draft is edited", async () => {
    const { phone, photoId } = await createPhoneWithRejection();

    await phone.queue.saveDraft(photoId, {});

    expect(phone.getItems()).toMatchObject([{ rejection: null }]);
  });
});
