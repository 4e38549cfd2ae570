import { sql, type RawBuilder } from "kysely";
import type { Context } from "../context";
import type { Confirmation, SightingDetail } from "../schemas/sighting.schema";
import { selectPublicIdentity } from "./block.service";
import { createSightingNotFoundError } from "./sighting-status.service";
import { getSightings } from "./sighting.service";
import type { Viewer } from "./viewer";

const MAX_CONFIRMATION_COUNT = 100;

/** The photo of the sighting whose id is in `sightingIdColumn`, with its bottle's box. */
export function selectSightingPhoto(sightingIdColumn: string): RawBuilder<SightingDetail["photo"]> {
  return sql`(
    select to_json(fields) from (
      select photos.id, mode, width, height, box
      from sightings as sighting join photos on photos.id = sighting.photo_id
      where sighting.id = ${sql.ref(sightingIdColumn)}
    ) as fields
  )`;
}

async function listConfirmations(
  { database }: Context,
  viewer: Viewer,
  sightingId: string,
): Promise<Confirmation[]> {
  const rows = await database
    .selectFrom("confirmations")
    .select(["id", "kind", "priceCents", "observedAt as createdAt"])
    .select(selectPublicIdentity("confirmations.userId", viewer).as("hunter"))
    .where("sightingId", "=", sightingId)
    .orderBy("sequenceNumber", "desc")
    .limit(MAX_CONFIRMATION_COUNT)
    .execute();
  return rows.map(({ hunter, ...row }) => ({ ...row, userId: hunter.id, handle: hunter.handle }));
}

function getDetailFields(
  { database }: Context,
  viewer: Viewer,
  sightingId: string,
): Promise<Pick<SightingDetail, "reportedPriceCents" | "photo" | "supersededById" | "hasFlagged">> {
  return database
    .selectFrom("sightings")
    .select((eb) => {
      // The direct successor may itself be superseded or hidden.
      const newestSuccessor = eb
        .selectFrom("sightings as newer")
        .select("newer.id")
        .where("sightings.supersededById", "is not", null)
        .whereRef("newer.storeId", "=", "sightings.storeId")
        .whereRef("newer.bottleId", "=", "sightings.bottleId")
        .whereRef("newer.takenAt", ">=", "sightings.takenAt")
        .where("newer.supersededById", "is", null)
        .where("newer.status", "!=", "hidden")
        .orderBy("newer.takenAt", "desc")
        .limit(1);
      const ownFlag = eb
        .selectFrom("flags")
        .whereRef("flags.sightingId", "=", "sightings.id")
        .where("flags.userId", "=", viewer.user.id);
      return [
        "reportedPriceCents",
        selectSightingPhoto("sightings.id").as("photo"),
        newestSuccessor.as("supersededById"),
        eb.exists(ownFlag).$castTo<boolean>().as("hasFlagged"),
      ];
    })
    .where("id", "=", sightingId)
    .executeTakeFirstOrThrow(() => createSightingNotFoundError(sightingId));
}

export async function getSightingDetail(
  context: Context,
  viewer: Viewer,
  sightingId: string,
): Promise<SightingDetail> {
  const [[sighting], fields, confirmations] = await Promise.all([
    getSightings(context, viewer, [sightingId]),
    getDetailFields(context, viewer, sightingId),
    listConfirmations(context, viewer, sightingId),
  ]);
  const canReadHidden = sighting?.isOwn || viewer.user.role === "moderator";
  if (!sighting || (sighting.status === "hidden" && !canReadHidden)) {
    throw createSightingNotFoundError(sightingId);
  }
  return { ...sighting, ...fields, photo: sighting.photoId ? fields.photo : null, confirmations };
}
