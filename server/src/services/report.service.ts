import { ApiError } from "../api-error";
import { runTransaction, type Context } from "../context";
import { enqueueJob } from "../database/job-queue";
import { acquireKeyLocks } from "../database/locks";
import {
  reportResultSchema,
  type NewReport,
  type ReportItem,
  type ReportResult,
} from "../schemas/report.schema";
import { resolveBottleId } from "./bottle.service";
import { assertPhotoIsRecent, lockOwnPhoto, type PhotoRow } from "./photo.service";
import { awardPoints, type Contribution } from "./point.service";
import { refreshMedianPrice } from "./price.service";
import { enforceRateLimit } from "./rate-limit.service";
import { recordReportItem } from "./report-item.service";
import { createUserStore, findSimilarStoreId, getVisitedStore, verifyStore } from "./store.service";

/** Follows merged bottles, and combines the items that name the same bottle. */
async function resolveItems(
  transaction: Context,
  photo: PhotoRow,
  items: ReportItem[],
): Promise<ReportItem[]> {
  const itemsByBottleId = new Map<string, ReportItem>();
  for (const [itemIndex, item] of items.entries()) {
    const bottleId = await resolveBottleId(
      transaction,
      item.bottleId,
      `items.${itemIndex}.bottleId`,
    );
    const first = itemsByBottleId.get(bottleId);
    itemsByBottleId.set(bottleId, {
      bottleId,
      priceCents: first?.priceCents ?? item.priceCents,
      isNewArrival: first?.isNewArrival || item.isNewArrival,
      isRare: first?.isRare || item.isRare,
      detectionIndex: first?.detectionIndex ?? item.detectionIndex,
    });
  }
  if (photo.mode === "single" && itemsByBottleId.size > 1) {
    throw new ApiError(
      "invalid_input",
      `items has ${itemsByBottleId.size} bottles in single mode`,
      {
        message: "A single-bottle photo can report only one bottle.",
        field: "items",
      },
    );
  }
  return [...itemsByBottleId.values()];
}

async function resolveStoreId(
  transaction: Context,
  photo: PhotoRow,
  { storeId, storeName }: NewReport,
): Promise<string> {
  if (storeId) return storeId;
  if (!storeName) {
    throw new ApiError("invalid_input", "storeId and storeName are both missing", {
      message: "Pick the store where you took this photo.",
      field: "storeId",
    });
  }
  // Two users who type the same new store at the same time get one store.
  await acquireKeyLocks(transaction.database, ["typed-stores"]);
  const similarStoreId = await findSimilarStoreId(transaction, storeName, photo);
  return similarStoreId ?? createUserStore(transaction, photo.userId, storeName, photo);
}

async function recordReport(
  transaction: Context,
  photo: PhotoRow,
  report: NewReport,
): Promise<ReportResult> {
  assertPhotoIsRecent(transaction, photo.takenAt);
  const items = await resolveItems(transaction, photo, report.items);
  const storeId = await resolveStoreId(transaction, photo, report);
  const store = await getVisitedStore(transaction, storeId, photo);
  await acquireKeyLocks(
    transaction.database,
    items.map((item) => item.bottleId),
  );

  const results: ReportResult["items"] = [];
  const contributions: Contribution[] = [];
  for (const item of items) {
    const { sightingId, outcome, pointKinds } = await recordReportItem(
      transaction,
      { photo, store },
      item,
    );
    results.push({ sightingId, bottleId: item.bottleId, outcome });
    contributions.push(...pointKinds.map((kind) => ({ kind, sightingId })));
    if (item.priceCents) await refreshMedianPrice(transaction, item.bottleId);
  }
  await verifyStore(transaction, store, photo.userId);
  const sightingIds = results
    .filter((result) => result.outcome !== "already_reported")
    .map((result) => result.sightingId);
  if (sightingIds.length > 0)
    await enqueueJob(transaction.database, "send-alerts", { sightingIds });
  const award = await awardPoints(transaction, photo.userId, contributions);
  return { ...award, storeId, items: results };
}

/** A photo has one report: repeating the request returns the first result. */
export async function submitReport(
  context: Context,
  userId: string,
  report: NewReport,
): Promise<ReportResult> {
  if (!report.storeId) await enforceRateLimit(context, "typedStoresPerUser", userId);
  return runTransaction(context, async (transaction) => {
    const photo = await lockOwnPhoto(transaction, userId, report.photoId);
    if (photo.reportResult) return reportResultSchema.parse(photo.reportResult);
    const result = await recordReport(transaction, photo, report);
    await transaction.database
      .updateTable("photos")
      .set({ reportResult: result })
      .where("id", "=", photo.id)
      .execute();
    return result;
  });
}
