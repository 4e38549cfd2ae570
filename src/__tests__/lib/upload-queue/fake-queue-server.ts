import { ApiError } from "@/lib/api/api-error";
import type { NewReport, Photo } from "@/lib/api/generated";
import type { QueueApi } from "@/lib/upload-queue/queue-api";
import type { Capture } from "@/lib/upload-queue/queued-photo";

export const TIMEOUT_MS = 15_000;

/** `lostResponse` handles the request and then fails; `timeout` fails without handling it. */
export type Fault = ApiError | "lostResponse" | "timeout" | null;

function waitForTimeout(signal: AbortSignal) {
  return new Promise((_resolve, reject) => {
    setTimeout(() => reject(new ApiError("unreachable")), TIMEOUT_MS);
    signal.addEventListener("abort", () => reject(new Error("Aborted")));
  });
}

export function createFakeQueueServer() {
  const server = {
    /** The outcomes of the next requests, in order. Null, like an empty list, means success. */
    faults: new Array<Fault>(),
    requests: new Array<{ name: keyof QueueApi; atMs: number }>(),
    photos: new Map<string, Capture>(),
    reports: new Map<string, NewReport>(),
    /** The states that the next polls return, in order, before `analyzed`. */
    photoStates: new Array<Photo["state"]>(),
  };

  async function handleRequest<Result>(
    name: keyof QueueApi,
    signal: AbortSignal,
    getResult: () => Result,
  ) {
    server.requests.push({ name, atMs: Date.now() });
    const fault = server.faults.shift();
    if (fault instanceof ApiError) throw fault;
    if (fault === "timeout") await waitForTimeout(signal);
    const result = getResult();
    if (fault === "lostResponse") throw new ApiError("unreachable");
    return result;
  }

  const api: QueueApi = {
    uploadPhoto: (capture, { signal, onProgress }) => {
      onProgress(0.62);
      return handleRequest("uploadPhoto", signal, () => server.photos.set(capture.id, capture));
    },
    getPhoto: (id, signal) =>
      handleRequest("getPhoto", signal, () => ({
        id,
        mode: "shelf",
        state: server.photoStates.shift() ?? "analyzed",
        width: 400,
        height: 300,
        detections: [],
        totalDetectionCount: 0,
      })),
    createReport: (report, signal) =>
      handleRequest("createReport", signal, () => {
        const { photoId } = report;
        if (!server.photos.has(photoId))
          throw new ApiError({ code: "photo_not_found", message: "Not found" }, 404);
        if (!server.reports.has(photoId)) server.reports.set(photoId, report);
        return {
          pointsEarned: 10,
          isDailyCapReached: false,
          storeId: "store",
          items: [{ sightingId: `sighting-${photoId}`, bottleId: "bottle", outcome: "created" }],
        };
      }),
    deletePhoto: async (id) => server.photos.delete(id),
  };

  return { ...server, api };
}
