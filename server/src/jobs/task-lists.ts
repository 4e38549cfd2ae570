import type { TaskList } from "graphile-worker";
import type { Context } from "../context";
import { JOB_PAYLOAD_SCHEMAS, releaseStalledJobs } from "../database/job-queue";
import type { LabelRecognizer } from "../recognition/label-recognizer";
import { deleteExpiredData, refreshAgedMedianPrices } from "../services/maintenance.service";
import { deleteOrphanedFiles } from "../services/photo-deletion.service";
import { expireSightings } from "../services/sighting-status.service";
import { createRecognizePhotoJob } from "./recognize-photo";
import { sendAlerts } from "./send-alerts";

export const CRONTAB = `
* * * * * release-stalled-jobs ?jobKey=release-stalled-jobs
10 * * * * expire-sightings
25 * * * * delete-expired-data
40 * * * * refresh-median-prices
`;

export function createRecognitionTasks(context: Context, recognizer: LabelRecognizer): TaskList {
  const recognizePhoto = createRecognizePhotoJob(context, recognizer);
  return {
    "recognize-photo": (payload, { job }) =>
      recognizePhoto(JOB_PAYLOAD_SCHEMAS["recognize-photo"].parse(payload).photoId, job.attempts),
  };
}

export function createDatabaseTasks(context: Context): TaskList {
  return {
    "send-alerts": (payload) =>
      sendAlerts(context, JOB_PAYLOAD_SCHEMAS["send-alerts"].parse(payload).sightingIds),
    "delete-photo-files": async (payload) => {
      const { photoIds } = JOB_PAYLOAD_SCHEMAS["delete-photo-files"].parse(payload);
      for (const photoId of photoIds) await deleteOrphanedFiles(context, photoId);
    },
    "release-stalled-jobs": () => releaseStalledJobs(context.database),
    "expire-sightings": () => expireSightings(context),
    "delete-expired-data": () => deleteExpiredData(context),
    "refresh-median-prices": () => refreshAgedMedianPrices(context),
  };
}
