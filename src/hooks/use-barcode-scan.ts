import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useAdapters } from "@/contexts/adapters-context";
import { useApiClient } from "@/contexts/auth-context";
import type { ScanBarcodeData, ScanBarcodeResponse } from "@/lib/api/generated";
import { postFile } from "@/lib/api/post-file";

import { useCameraPermission } from "./use-permissions";

const FILE_NAME = "barcode.jpg";
const MAX_SIDE_PIXELS = 1600;

/** Photographs a barcode and resolves to its digits, or to null if no photo was taken. */
export function useBarcodeScan(): UseMutationResult<string | null, Error, void> {
  const { camera, photoFiles, toast } = useAdapters();
  const client = useApiClient();
  const cameraPermission = useCameraPermission();

  async function scanBarcode(): Promise<string | null> {
    if ((await cameraPermission.requestPermission()) !== "granted") {
      toast.show("Allow the camera in Settings to scan a barcode.");
      return null;
    }
    const photo = await camera.takePhoto();
    if (!photo) return null;

    await photoFiles.save(photo.uri, FILE_NAME, MAX_SIDE_PIXELS);
    const { upc } = await postFile<ScanBarcodeData, ScanBarcodeResponse>({
      client,
      url: "/barcode-scans",
      fields: {},
      file: photoFiles.getFilePart(FILE_NAME),
    }).finally(() => photoFiles.remove(FILE_NAME));
    return upc;
  }

  return useMutation({ mutationFn: scanBarcode });
}
