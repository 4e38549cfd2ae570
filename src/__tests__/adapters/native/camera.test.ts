import { PermissionStatus } from "expo";
import * as ImagePicker from "expo-image-picker";

import { camera } from "@/adapters/native/camera";

import { createPermissionResponse } from "./permission-response";

jest.mock("expo-image-picker");
const imagePicker = jest.mocked(ImagePicker);

const ASSET = { uri: "file:///cache/photo.jpg", width: 4032, height: 3024 };

test.each([
  [PermissionStatus.UNDETERMINED, true, "undetermined"],
  [PermissionStatus.GRANTED, true, "granted"],
  [PermissionStatus.DENIED, true, "denied"],
  [PermissionStatus.DENIED, false, "blocked"],
])("maps status %s with canAskAgain %s to %s", async (status, canAskAgain, expectedStatus) => {
  imagePicker.getCameraPermissionsAsync.mockResolvedValue(
    createPermissionResponse(status, canAskAgain),
  );

  expect(await camera.getPermission()).toBe(expectedStatus);
});

test("returns the answer to the permission prompt", async () => {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue(
    createPermissionResponse(PermissionStatus.GRANTED),
  );

  expect(await camera.requestPermission()).toBe("granted");
});

test("returns the captured photo", async () => {
  imagePicker.launchCameraAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });

  expect(await camera.takePhoto()).toEqual({ uri: "file:///cache/photo.jpg" });
});

test("returns null when the camera is cancelled", async () => {
  imagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await camera.takePhoto()).toBeNull();
});

test("returns the photo that was taken while the app was killed", async () => {
  imagePicker.getPendingResultAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });

  expect(await camera.getPendingPhoto()).toEqual({ uri: "file:///cache/photo.jpg" });
});

test.each([null, { code: "ERR_CAMERA", message: "Failed" }])(
  "has no pending photo for the result %j",
  async (result) => {
    imagePicker.getPendingResultAsync.mockResolvedValue(result);

    expect(await camera.getPendingPhoto()).toBeNull();
  },
);
