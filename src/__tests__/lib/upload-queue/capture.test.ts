import { advanceTime, CAPTURE_REQUEST, createTestPhone } from "./test-phone";

test("queues a photo with its mode, position and time", async () => {
  const phone = await createTestPhone({ isOnline: false });

  await phone.capturePhoto();

  expect(phone.getItems()).toMatchObject([
    {
      status: "queued",
      mode: "shelf",
      position: { lat: 38.25, lng: -85.75 },
      takenAt: "2027-01-09T12:00:00.000Z",
    },
  ]);
});

test.each([
  ["single", 1600],
  ["shelf", 3200],
] as const)("resizes a %s photo to %i pixels", async (mode, expectedSidePixels) => {
  const phone = await createTestPhone();
  const save = jest.spyOn(phone.adapters.photoFiles, "save");

  const photoId = await phone.capturePhoto({ ...CAPTURE_REQUEST, mode });

  expect(save).toHaveBeenCalledWith("file:///cache/1.jpg", `${photoId}.jpg`, expectedSidePixels);
});

test("prefers a fix that arrives while the camera is open", async () => {
  const phone = await createTestPhone({ position: { lat: 38.3, lng: -85.6, accuracyMeters: 5 } });

  await phone.capturePhoto();

  expect(phone.getItems()).toMatchObject([{ position: { lat: 38.3, lng: -85.6 } }]);
});

test("takes another fix when none arrived while the camera was open", async () => {
  const phone = await createTestPhone({ position: { lat: 38.3, lng: -85.6, accuracyMeters: 5 } });
  jest.spyOn(phone.adapters.location, "getPosition").mockResolvedValueOnce(null);

  await phone.capturePhoto();

  expect(phone.getItems()).toMatchObject([{ position: { lat: 38.3, lng: -85.6 } }]);
});

test("queues nothing when the camera is cancelled", async () => {
  const phone = await createTestPhone({ nextPhotoUri: null });

  expect(await phone.queue.capturePhoto(CAPTURE_REQUEST)).toBeNull();
  expect(phone.getItems()).toEqual([]);
});

test("queues one photo for a double tap", async () => {
  const phone = await createTestPhone();

  await Promise.all([
    phone.queue.capturePhoto(CAPTURE_REQUEST),
    phone.queue.capturePhoto(CAPTURE_REQUEST),
  ]);

  expect(phone.getItems()).toHaveLength(1);
});

test("rejects when the photo cannot be saved", async () => {
  const phone = await createTestPhone();
  jest.spyOn(phone.adapters.photoFiles, "save").mockRejectedValue(new Error("No space left"));

  await expect(phone.queue.capturePhoto(CAPTURE_REQUEST)).rejects.toThrow("No space left");
  expect(phone.getItems()).toEqual([]);
});

describe("when Android kills the app while the camera is open", () => {
  async function createPhoneWithOpenCamera() {
    const phone = await createTestPhone();
    jest.spyOn(phone.adapters.camera, "takePhoto").mockReturnValue(new Promise(() => undefined));
    void phone.queue.capturePhoto({ ...CAPTURE_REQUEST, mode: "single" });
    await advanceTime();
    return phone;
  }

  test("queues the photo once, with its mode and position", async () => {
    const phone = await createPhoneWithOpenCamera();
    jest
      .spyOn(phone.adapters.camera, "getPendingPhoto")
      .mockResolvedValue({ uri: "file:///cache/2.jpg" });

    await phone.restartApp();
    await phone.restartApp();

    expect(phone.getItems()).toMatchObject([
      { mode: "single", position: { lat: 38.25, lng: -85.75 } },
    ]);
  });

  test("queues the photo if the process outlived its activity", async () => {
    const phone = await createPhoneWithOpenCamera();
    phone.device.update({ pendingPhotoUri: "file:///cache/2.jpg" });

    await phone.queue.recoverCapture();

    expect(phone.getItems()).toMatchObject([{ mode: "single" }]);
  });

  test("queues nothing if no photo was taken", async () => {
    const phone = await createPhoneWithOpenCamera();

    await phone.restartApp();

    expect(phone.getItems()).toEqual([]);
  });
});

test.each([
  ["before", 2],
  ["after", 3],
])(
  "queues the photo once when the app is killed %s its file is saved",
  async (_moment, effectCount) => {
    const phone = await createTestPhone();
    phone.killAfter(effectCount);
    void phone.queue.capturePhoto(CAPTURE_REQUEST);
    await advanceTime();

    await phone.restartApp();

    expect(phone.getStatuses()).toEqual(["ready"]);
  },
);
