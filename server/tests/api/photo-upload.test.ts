import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { beforeEach, expect, test } from "vitest";
import { getSighting, repeatConcurrently } from "../support/actions";
import {
  createBlankImage,
  createTestSighting,
  createTestUser,
  uploadTestPhoto,
  type TestUser,
} from "../support/factories";
import { server } from "../support/test-server";

let user: TestUser;

beforeEach(async () => {
  user = await createTestUser();
});

async function getStoredMetadata(image: Buffer, size = "full") {
  const photo = await uploadTestPhoto(user, { image });
  const response = await user.get(`/photos/${photo.body.id}/image?size=${size}`);
  return sharp(response.body).metadata();
}

test("returns the same photo when an upload is repeated", async () => {
  const id = randomUUID();

  const [first, second] = await repeatConcurrently(2, () => uploadTestPhoto(user, { id }));

  expect(first?.body).toEqual({ id, storageKey: second?.body.storageKey });
});

test("rejects the id of another user's photo", async () => {
  const { body } = await uploadTestPhoto(await createTestUser());

  expect((await uploadTestPhoto(user, { id: body.id })).body.error.code).toBe("photo_id_taken");
});

test("stores a rotated photo upright", async () => {
  const image = await createBlankImage(400, 300).withMetadata({ orientation: 6 }).jpeg().toBuffer();

  expect(await getStoredMetadata(image)).toMatchObject({ width: 300, height: 400 });
});

test("serves no GPS metadata", async () => {
  const gpsTags = { GPSLatitudeRef: "N", GPSLatitude: "38/1 15/1 0/1" };
  const image = await createBlankImage().withExif({ IFD3: gpsTags }).jpeg().toBuffer();

  expect((await getStoredMetadata(image)).exif).toBeUndefined();
});

test("serves a 480-pixel thumbnail", async () => {
  const image = await createBlankImage(1600, 1200).jpeg().toBuffer();

  expect(await getStoredMetadata(image, "thumbnail")).toMatchObject({ width: 480, height: 360 });
});

test("lets only the device cache an image", async () => {
  const photo = await uploadTestPhoto(user);

  const response = await user.get(`/photos/${photo.body.id}/image`);

  expect(response.headers.get("Cache-Control")).toBe("private, max-age=604800, immutable");
});

test.each(["png", "webp"] as const)("stores a %s upload as JPEG", async (format) => {
  const image = await createBlankImage().toFormat(format).toBuffer();

  expect((await getStoredMetadata(image)).format).toBe("jpeg");
});

test.each([
  ["an empty file", async () => Buffer.alloc(0)],
  ["text", async () => Buffer.from("not an image")],
  [
    "an SVG",
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  ["a GIF", () => createBlankImage().gif().toBuffer()],
  [
    "a truncated JPEG",
    async () => (await createBlankImage(800, 600).jpeg().toBuffer()).subarray(0, 900),
  ],
])("rejects %s", async (_description, createImage) => {
  const response = await uploadTestPhoto(user, { image: await createImage() });

  expect(response.body.error.code).toBe("photo_unsupported");
});

test.each([
  [8000, 201],
  [8001, 413],
])("a photo of 8000 by %i pixels gets status %i", async (height, expectedStatus) => {
  const image = await createBlankImage(8000, height).jpeg().toBuffer();

  expect((await uploadTestPhoto(user, { image })).status).toBe(expectedStatus);
});

test.each([
  [20 * 1024 * 1024, 201],
  [20 * 1024 * 1024 + 1, 413],
])("a file of %i bytes gets status %i", async (byteCount, expectedStatus) => {
  const image = Buffer.concat([await createBlankImage().jpeg().toBuffer()], byteCount);

  expect((await uploadTestPhoto(user, { image })).status).toBe(expectedStatus);
});

test.each([
  [{ days: 14, seconds: -1 }, undefined],
  [{ days: 14 }, "photo_too_old"],
  [{ seconds: -600 }, undefined],
  [{ seconds: -601 }, "photo_in_future"],
])("a photo taken %o ago gives the error %s", async (age, expectedCode) => {
  const response = await uploadTestPhoto(user, { takenAt: server.clock.getTimeAgo(age) });

  expect(response.body.error?.code).toBe(expectedCode);
});

test.each([
  ["2027-01-10T08:00:00+10:00", "2027-01-09T22:00:00.000Z"],
  ["2027-01-10T08:00+10:00", "2027-01-09T22:00:00.000Z"],
  ["2027-01-09T22:06:00Z", "2027-01-09T22:01:00.000Z"],
])("at 22:01 UTC, dates a photo taken %s as %s", async (takenAt, expectedTakenAt) => {
  server.clock.setTime("2027-01-09T22:01:00Z");

  const sighting = await createTestSighting({ takenAt });

  expect((await getSighting(user, sighting)).takenAt).toBe(expectedTakenAt);
});

test("acknowledges no photo whose files cannot be written", async () => {
  const id = randomUUID();
  server.context.photoStorage.writePhoto = () => Promise.reject(new Error("the disk is full"));

  await uploadTestPhoto(user, { id });

  expect((await user.get(`/photos/${id}`)).status).toBe(404);
});
