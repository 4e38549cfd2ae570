import { sql, type Selectable } from "kysely";
import type { PhotoSize } from "../adapters/photo-storage";
import { ApiError } from "../api-error";
import type { Context } from "../context";
import type { Photos } from "../database/generated/schema";
import type { Photo } from "../schemas/photo.schema";
import { isBlockedBy } from "./block.service";
import { listDetections } from "./detection.service";
import { getExpiryCutoff } from "./sighting-status.service";
import type { Viewer } from "./viewer";

export type PhotoRow = Selectable<Photos>;

function createNotFoundError(photoId: string): ApiError {
  return new ApiError("photo_not_found", `photo ${photoId} does not exist or is private`);
}

/** Two directory levels keep each directory small. */
export function getStorageKey(photoId: string): string {
  return `${photoId.slice(0, 2)}/${photoId.slice(2, 4)}/${photoId}`;
}

/** Rejects a photo whose sighting would already be gone. */
export function assertPhotoIsRecent(context: Context, takenAt: Date): void {
  const cutoff = getExpiryCutoff(context);
  if (takenAt > cutoff) return;
  throw new ApiError(
    "photo_too_old",
    `takenAt ${takenAt.toISOString()} is not after ${cutoff.toISOString()}`,
  );
}

export function lockOwnPhoto(
  { database }: Context,
  userId: string,
  photoId: string,
): Promise<PhotoRow> {
  return database
    .selectFrom("photos")
    .selectAll()
    .where("id", "=", photoId)
    .where("userId", "=", userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError(photoId));
}

function getReadablePhoto(
  { database }: Context,
  viewer: Viewer,
  photoId: string,
): Promise<PhotoRow> {
  const isPublic = sql<boolean>`(
    exists (select from sightings where photo_id = ${photoId} and status <> 'hidden')
    and not ${isBlockedBy("photos.userId", viewer)}
  )`;
  let query = database.selectFrom("photos").selectAll().where("id", "=", photoId);
  if (viewer.user.role !== "moderator") {
    query = query.where((eb) => eb("userId", "=", viewer.user.id).or(isPublic));
  }
  return query.executeTakeFirstOrThrow(() => createNotFoundError(photoId));
}

export async function getPhoto(context: Context, viewer: Viewer, photoId: string): Promise<Photo> {
  const { id, mode, state, width, height, totalDetectionCount } = await getReadablePhoto(
    context,
    viewer,
    photoId,
  );
  const detections = totalDetectionCount > 0 ? await listDetections(context, id) : [];
  return { id, mode, state, width, height, detections, totalDetectionCount };
}

export async function readPhotoImage(
  context: Context,
  viewer: Viewer,
  photoId: string,
  size: PhotoSize,
): Promise<Buffer<ArrayBuffer>> {
  const { storageKey } = await getReadablePhoto(context, viewer, photoId);
  return context.photoStorage.readPhoto(storageKey, size);
}
