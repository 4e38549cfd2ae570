import * as ImagePicker from "expo-image-picker";

import type { CameraAdapter, CapturedPhoto } from "../camera";
import { toPermissionStatus } from "./permission-status";

function toCapturedPhoto(result: ImagePicker.ImagePickerResult): CapturedPhoto | null {
  const asset = result.assets?.[0];
  return asset ? { uri: asset.uri } : null;
}

export const camera: CameraAdapter = {
  getPermission: async () => toPermissionStatus(await ImagePicker.getCameraPermissionsAsync()),
  requestPermission: async () =>
    toPermissionStatus(await ImagePicker.requestCameraPermissionsAsync()),

  // Full quality, because the photo is compressed when it is resized.
  takePhoto: async () =>
    toCapturedPhoto(await ImagePicker.launchCameraAsync({ mediaTypes: "images", quality: 1 })),

  getPendingPhoto: async () => {
    const result = await ImagePicker.getPendingResultAsync();
    return result && "assets" in result ? toCapturedPhoto(result) : null;
  },
};
