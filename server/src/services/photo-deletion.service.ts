import { subHours } from "date-fns/subHours";
import { sql, type RawBuilder } from "kysely";
import { ApiError } from "../api-error";
import { runTransaction, type Context } from "../context";
import { enqueueJob } from "../database/job-queue";
import { acquireKeyLocks } from "../database/locks";
import { getStorageKey, lockOwnPhoto } from "./photo.service";

const UNREPORTED_PHOTO_RETENTION_HOURS = 14 * 24;

async function deletePhotos({ database }: Context, condition: RawBuilder<boolean>): Promise<void> {
  const photos = await database.deleteFrom("photos").where(condition).returning("id").execute();
  if (photos.length === 0) return;
  await enqueueJob(database, "delete-photo-files", { photoIds: photos.map((photo) => photo.id) });
}

export function deletePhotosOfUser(transaction: Context, userId: string): Promise<void> {
  return deletePhotos(transaction, sql`user_id = ${userId}`);
}

export function discardPhoto(context: Context, userId: string, photoId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const photo = await lockOwnPhoto(transaction, userId, photoId);
    if (photo.reportResult) throw new ApiError("photo_reported", `photo ${photoId} has a report`);
    await deletePhotos(transaction, sql`id = ${photoId}`);
  });
}

export function deleteUnreportedPhotos(context: Context): Promise<void> {
  const cutoff = subHours(context.clock.now(), UNREPORTED_PHOTO_RETENTION_HOURS);
  return runTransaction(context, (transaction) =>
    deletePhotos(transaction, sql`report_result is null and created_at <= ${cutoff}`),
  );
}

/** Deletes the files unless a photo row refers to them. The lock excludes an upload in progress. */
export function deleteOrphanedFiles(context: Context, photoId: string): Promise<void> {
  const storageKey = getStorageKey(photoId);
  return runTransaction(context, async ({ database, photoStorage }) => {
    await acquireKeyLocks(database, [storageKey]);
    const photo = await database
      .selectFrom("photos")
      .select("id")
      .where("id", "=", photoId)
      .executeTakeFirst();
    if (!photo) await photoStorage.deletePhoto(storageKey);
  });
}
