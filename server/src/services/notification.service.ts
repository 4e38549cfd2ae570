import { sql } from "kysely";
import { indexById } from "../collections";
import type { Context } from "../context";
import type { AlertNotification, NotificationList } from "../schemas/alert.schema";
import { isActive } from "./sighting-status.service";

const MAX_NOTIFICATION_COUNT = 20;
const DOLLAR_FORMAT = new Intl.NumberFormat("en-US", { style: "currency", currency: "USD" });

/** Adds the text of one notification to each batch: its first bottle, and a count of the rest. */
export async function composeNotifications<Batch extends { sightingIds: string[] }>(
  { database }: Context,
  batches: Batch[],
): Promise<{ batch: Batch; notification: AlertNotification }[]> {
  if (batches.length === 0) return [];
  const rows = await database
    .selectFrom("sightings")
    .innerJoin("bottles", "bottles.id", "sightings.bottleId")
    .innerJoin("stores", "stores.id", "sightings.storeId")
    .select([
      "sightings.id",
      "priceCents",
      "bottles.name as bottleName",
      "stores.name as storeName",
    ])
    .where("sightings.id", "in", [...new Set(batches.flatMap((batch) => batch.sightingIds))])
    .execute();
  const sightings = indexById(rows);
  return batches.flatMap((batch) => {
    const [rarest, ...others] = batch.sightingIds.flatMap((id) => sightings.get(id) ?? []);
    if (!rarest) return [];
    const subject =
      others.length > 0 ? `${rarest.bottleName} and ${others.length} more` : rarest.bottleName;
    const priceText = rarest.priceCents
      ? DOLLAR_FORMAT.format(rarest.priceCents / 100)
      : "On the shelf";
    const notification = {
      title: `${subject} spotted`,
      body: `${priceText} at ${rarest.storeName}`,
      sightingId: rarest.id,
    };
    return { batch, notification };
  });
}

/** One notification for each report with unread alerts after the cursor, oldest first. */
export async function listNotifications(
  context: Context,
  userId: string,
  after: number | undefined,
): Promise<NotificationList> {
  const ownAlerts = context.database.selectFrom("alerts").where("alerts.userId", "=", userId);
  const { cursor } = await ownAlerts
    .select(sql<number>`coalesce(max(sequence_number), 0)`.as("cursor"))
    .executeTakeFirstOrThrow();
  if (after === undefined || after >= cursor) return { items: [], cursor: String(cursor) };
  const batches = await ownAlerts
    .innerJoin("sightings", "sightings.id", "alerts.sightingId")
    .select(sql<string[]>`array_agg(sighting_id order by sequence_number)`.as("sightingIds"))
    .where("sequenceNumber", ">", after)
    .where("sequenceNumber", "<=", cursor)
    .where("readAt", "is", null)
    .where(isActive(context))
    .groupBy("batchId")
    .orderBy(sql`max(sequence_number)`, "desc")
    .limit(MAX_NOTIFICATION_COUNT)
    .execute();
  const results = await composeNotifications(context, batches.toReversed());
  return { items: results.map((result) => result.notification), cursor: String(cursor) };
}
