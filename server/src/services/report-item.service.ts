import { randomUUID } from "node:crypto";
import { addHours } from "date-fns/addHours";
import type { Context } from "../context";
import { isWithinRadius, METERS_PER_MILE } from "../database/geography";
import type { ReportItem, ReportOutcome } from "../schemas/report.schema";
import type { Store } from "../schemas/store.schema";
import { findConfirmationError, recordConfirmation } from "./confirmation.service";
import { recordDetectionChoice } from "./detection.service";
import type { PhotoRow } from "./photo.service";
import type { Contribution } from "./point.service";
import {
  getCurrentStatus,
  isActive,
  lockLatestSighting,
  supersedeSighting,
  type SightingRow,
} from "./sighting-status.service";

const DUPLICATE_WINDOW_HOURS = 24;
const FIRST_REPORT_RADIUS_METERS = 25 * METERS_PER_MILE;

/** Where and when a report's items were seen. */
interface Visit {
  photo: PhotoRow;
  store: Store;
}

export interface ItemResult {
  sightingId: string;
  outcome: ReportOutcome;
  pointKinds: Contribution["kind"][];
}

async function isFirstInArea(context: Context, store: Store, bottleId: string): Promise<boolean> {
  const nearbySighting = await context.database
    .selectFrom("sightings")
    .select("id")
    .where("bottleId", "=", bottleId)
    .where(isActive(context))
    .where(isWithinRadius("sightings.", store, FIRST_REPORT_RADIUS_METERS))
    .limit(1)
    .executeTakeFirst();
  return !nearbySighting;
}

async function recordDuplicate(
  transaction: Context,
  photo: PhotoRow,
  item: ReportItem,
  sighting: SightingRow,
): Promise<ItemResult> {
  const { userId, lat, lng, takenAt: observedAt } = photo;
  const observation = {
    kind: "still_there" as const,
    userId,
    lat,
    lng,
    observedAt,
    priceCents: item.priceCents,
  };
  if (await findConfirmationError(transaction, sighting, observation)) {
    return { sightingId: sighting.id, outcome: "already_reported", pointKinds: [] };
  }
  await recordConfirmation(transaction, sighting, observation);
  return { sightingId: sighting.id, outcome: "confirmed", pointKinds: ["confirm"] };
}

/** Turns one item into a sighting or a confirmation. The caller holds the bottle's lock. */
export async function recordReportItem(
  transaction: Context,
  { photo, store }: Visit,
  item: ReportItem,
): Promise<ItemResult> {
  const box = await recordDetectionChoice(transaction, photo.id, item);
  const latest = await lockLatestSighting(transaction, store.id, item.bottleId);
  if (latest && photo.takenAt < latest.lastObservedAt) {
    return { sightingId: latest.id, outcome: "already_reported", pointKinds: [] };
  }
  const isDuplicate =
    latest &&
    getCurrentStatus(transaction, latest) === "active" &&
    photo.takenAt < addHours(latest.takenAt, DUPLICATE_WINDOW_HOURS);
  if (isDuplicate) return recordDuplicate(transaction, photo, item, latest);

  // Checked while the older sighting here is still active, so that replacing it earns no bonus.
  const earnsBonus = await isFirstInArea(transaction, store, item.bottleId);
  const sightingId = randomUUID();
  if (latest?.status === "active") await supersedeSighting(transaction, latest.id, sightingId);
  await transaction.database
    .insertInto("sightings")
    .values({
      id: sightingId,
      bottleId: item.bottleId,
      storeId: store.id,
      lat: store.lat,
      lng: store.lng,
      userId: photo.userId,
      photoId: photo.id,
      box,
      reportedPriceCents: item.priceCents,
      priceCents: item.priceCents,
      isNewArrival: item.isNewArrival,
      isRare: item.isRare,
      takenAt: photo.takenAt,
      lastConfirmedAt: photo.takenAt,
      createdAt: transaction.clock.now(),
    })
    .execute();
  return {
    sightingId,
    outcome: "created",
    pointKinds: earnsBonus ? ["report", "first_report_bonus"] : ["report"],
  };
}
