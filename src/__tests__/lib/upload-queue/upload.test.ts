import { ApiError } from "@/lib/api/api-error";

import { advanceTime, createTestPhone, HOUR_MS } from "./test-phone";

test("shows the progress of an upload", async () => {
  const phone = await createTestPhone();
  phone.server.faults.push("timeout");

  await phone.capturePhoto();

  expect(phone.getItems()).toMatchObject([{ status: "uploading", uploadProgress: 0.62 }]);
});

test("uploads one photo at a time", async () => {
  const phone = await createTestPhone();
  phone.server.faults.push("timeout");

  await phone.capturePhoto();
  await phone.capturePhoto();

  expect(phone.getStatuses()).toEqual(["uploading", "queued"]);
});

test("polls until the server has read the photo", async () => {
  const phone = await createTestPhone();
  phone.server.photoStates.push("uploaded", "uploaded");
  await phone.capturePhoto();
  expect(phone.getItems()).toMatchObject([{ status: "reading", retryAtMs: null }]);

  await advanceTime(1000);

  expect(phone.getItems()).toMatchObject([{ status: "ready", analysis: { state: "analyzed" } }]);
});

test("polls every 30 seconds when recognition takes long", async () => {
  const phone = await createTestPhone();
  phone.server.photoStates.push(...Array(100).fill("uploaded"));
  await phone.capturePhoto();
  await advanceTime(300_000);
  phone.server.requests.length = 0;

  await advanceTime(300_000);

  expect(phone.server.requests).toHaveLength(10);
});

test("offers a photo for review when recognition failed", async () => {
  const phone = await createTestPhone();
  phone.server.photoStates.push("failed");

  await phone.capturePhoto();

  expect(phone.getItems()).toMatchObject([{ status: "ready", analysis: { state: "failed" } }]);
});

test("fails a rejected photo with its reason and uploads the others", async () => {
  const phone = await createTestPhone({ isOnline: false });
  await phone.capturePhoto();
  await phone.capturePhoto();
  await phone.capturePhoto();
  phone.server.faults.push(new ApiError({ code: "photo_too_large", message: "Too large." }, 413));

  await phone.setOnline(true);
  await advanceTime(HOUR_MS);

  expect(phone.getItems()).toMatchObject([
    { status: "failed", failure: { code: "photo_too_large", message: "Too large." } },
    { status: "ready" },
    { status: "ready" },
  ]);
});

test("fails a photo whose file is missing", async () => {
  const phone = await createTestPhone({ isOnline: false });
  await phone.adapters.photoFiles.remove(`${await phone.capturePhoto()}.jpg`);

  await phone.setOnline(true);

  expect(phone.getItems()).toMatchObject([{ status: "failed", failure: { code: "file_missing" } }]);
});

test("uploads from the document directory's new path after an update", async () => {
  const phone = await createTestPhone({ isOnline: false });
  const photoId = await phone.capturePhoto();
  const uploadPhoto = jest.spyOn(phone.server.api, "uploadPhoto");
  phone.adapters.photoFiles.getFilePart = (name) => ({
    uri: `file:///updated/${name}`,
    name,
    type: "image/jpeg",
  });

  await phone.restartApp();
  await phone.setOnline(true);

  expect(uploadPhoto.mock.lastCall?.[1].file).toMatchObject({
    uri: `file:///updated/${photoId}.jpg`,
  });
});

test("neither shows nor uploads a photo under another account", async () => {
  const phone = await createTestPhone({ isOnline: false });
  await phone.capturePhoto();

  await phone.restartApp("second-user");
  await phone.setOnline(true);

  expect(phone.getItems()).toEqual([]);
  expect(phone.server.requests).toEqual([]);
});

test("keeps running for the app when the background task stops", async () => {
  const phone = await createTestPhone();
  const stopBackgroundTask = phone.queue.startQueue(phone.server.api);

  stopBackgroundTask();
  await phone.capturePhoto();

  expect(phone.getStatuses()).toEqual(["ready"]);
});

describe("discard", () => {
  test("deletes the record, the file and the server's copy", async () => {
    const phone = await createTestPhone();
    const photoId = await phone.capturePhoto();

    await phone.queue.discardPhoto(photoId);
    await phone.restartApp();

    expect(phone.getItems()).toEqual([]);
    expect(phone.adapters.photoFiles.exists(`${photoId}.jpg`)).toBe(false);
    expect(phone.server.photos.size).toBe(0);
  });

  test("aborts the upload and starts the next one", async () => {
    const phone = await createTestPhone();
    phone.server.faults.push("timeout");
    const firstPhotoId = await phone.capturePhoto();
    const secondPhotoId = await phone.capturePhoto();

    await phone.queue.discardPhoto(firstPhotoId);
    await advanceTime();

    expect([...phone.server.photos.keys()]).toEqual([secondPhotoId]);
  });

  test("of all photos uploads none of them", async () => {
    const phone = await createTestPhone();
    phone.server.faults.push("timeout");
    await phone.capturePhoto();
    await phone.capturePhoto();

    await phone.queue.discardAllPhotos();
    await phone.restartApp();

    expect(phone.getItems()).toEqual([]);
    expect(phone.server.photos.size).toBe(0);
  });
});
