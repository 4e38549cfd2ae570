import type { FilePart } from "@/adapters/photo-files";
import type { ApiClient } from "@/lib/api/api-client";
import {
  createReport,
  deletePhoto,
  getPhoto,
  type NewReport,
  type Photo,
  type ReportResult,
  type StoredPhoto,
  type UploadPhotoData,
} from "@/lib/api/generated";
import { postFile } from "@/lib/api/post-file";

import type { Capture } from "./queued-photo";

interface UploadOptions {
  file: FilePart;
  signal: AbortSignal;
  onProgress: (progress: number) => void;
}

/** The server's side of the queue. Every call is idempotent and rejects with an ApiError. */
export interface QueueApi {
  uploadPhoto: (capture: Capture, options: UploadOptions) => Promise<unknown>;
  getPhoto: (photoId: string, signal: AbortSignal) => Promise<Photo>;
  createReport: (report: NewReport, signal: AbortSignal) => Promise<ReportResult>;
  deletePhoto: (photoId: string) => Promise<unknown>;
}

export function createQueueApi(client: ApiClient): QueueApi {
  return {
    uploadPhoto: ({ id, mode, position: { lat, lng }, takenAt }, { file, signal, onProgress }) =>
      postFile<UploadPhotoData, StoredPhoto>({
        client,
        url: "/photos",
        fields: { id, mode, lat, lng, takenAt },
        file,
        signal,
        onUploadProgress: ({ progress = 0 }) => onProgress(Math.min(progress, 1)),
      }),
    getPhoto: async (id, signal) => (await getPhoto({ client, path: { id }, signal })).data,
    createReport: async (body, signal) => (await createReport({ client, body, signal })).data,
    deletePhoto: (id) => deletePhoto({ client, path: { id } }),
  };
}
