import axios from "axios";

import type { Adapters } from "@/adapters/adapters";

import { createFakeAdapters } from "../adapters/fake-adapters";
import { withFakeNetwork } from "../adapters/fake-network";
import { createBrowserPhotoFiles } from "./browser-photo-files";
import { openCameraDialog } from "./CameraDialog";
import { previewDevice } from "./preview-device";

/** The fake adapters, with real image files and a camera that offers a choice. */
export async function createPreviewAdapters(apiUrl: string): Promise<Adapters> {
  axios.defaults.adapter = withFakeNetwork(previewDevice, axios.getAdapter("xhr"));
  const adapters = createFakeAdapters(previewDevice);

  return {
    ...adapters,
    photoFiles: await createBrowserPhotoFiles(),
    camera: {
      ...adapters.camera,
      takePhoto: async () => {
        const uri = (await adapters.camera.takePhoto())?.uri ?? (await openCameraDialog(apiUrl));
        return uri === null ? null : { uri };
      },
    },
  };
}
