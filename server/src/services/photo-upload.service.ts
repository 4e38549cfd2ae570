import { addMinutes } from "date-fns/addMinutes";
import { min } from "date-fns/min";
import { ApiError } from "../api-error";
import { runTransaction, type Context } from "../context";
import { enqueueJob } from "../database/job-queue";
import { acquireKeyLocks } from "../database/locks";
import type { NewPhoto, StoredPhoto } from "../schemas/photo.schema";
import { createThumbnail, normalizeImage } from "./image.service";
import { assertPhotoIsRecent, getStorageKey } from "./photo.service";
import { enforceRateLimit } from "./rate-limit.service";

const MAX_CLOCK_SKEW_MINUTES = 10;
const ORPHAN_CHECK_DELAY_SECONDS = 60;

function validateTakenAt(context: Context, takenAt: Date): Date {
  const now = context.clock.now();
  assertPhotoIsRecent(context, takenAt);
  if (takenAt > addMinutes(now, MAX_CLOCK_SKEW_MINUTES)) {
    const detail = `takenAt ${takenAt.toISOString()} is over ${MAX_CLOCK_SKEW_MINUTES} minutes ahead`;
    throw new ApiError("photo_in_future", detail);
  }
  return min([takenAt, now]);
}

async function isAlreadyUploaded(
  { database }: Context,
  userId: string,
  photoId: string,
): Promise<boolean> {
  const photo = await database
    .selectFrom("photos")
    .select("userId")
    .where("id", "=", photoId)
    .executeTakeFirst();
  if (photo && photo.userId !== userId) {
    throw new ApiError("photo_id_taken", `id ${photoId} belongs to another user's photo`);
  }
  return photo !== undefined;
}

/** Stores a photo and queues its recognition. Repeating it returns the same photo. */
export async function uploadPhoto(
  context: Context,
  userId: string,
  photo: NewPhoto,
): Promise<StoredPhoto> {
  const { id, mode, lat, lng } = photo;
  const storageKey = getStorageKey(id);
  if (await isAlreadyUploaded(context, userId, id)) return { id, storageKey };
  const takenAt = validateTakenAt(context, photo.takenAt);
  await enforceRateLimit(context, "photosPerUser", userId);
  const { data: full, width, height } = await normalizeImage(photo.file);
  const thumbnail = await createThumbnail(full);

  // If this process dies between writing the files and committing, this job removes the files.
  await enqueueJob(
    context.database,
    "delete-photo-files",
    { photoIds: [id] },
    ORPHAN_CHECK_DELAY_SECONDS,
  );
  await runTransaction(context, async (transaction) => {
    const { database, photoStorage, clock } = transaction;
    await acquireKeyLocks(database, [storageKey]);
    if (await isAlreadyUploaded(transaction, userId, id)) return;
    await photoStorage.writePhoto(storageKey, { full, thumbnail });
    await database
      .insertInto("photos")
      .values({
        id,
        userId,
        storageKey,
        mode,
        width,
        height,
        lat,
        lng,
        takenAt,
        createdAt: clock.now(),
      })
      .execute();
    await enqueueJob(database, "recognize-photo", { photoId: id });
  });
  return { id, storageKey };
}
