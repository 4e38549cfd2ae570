import { runTransaction, type Context } from "../context";
import type { BottleDetail, NewBottle } from "../schemas/bottle.schema";
import { insertBarcode } from "./barcode.service";
import { getBottleDetail } from "./bottle.service";
import { enforceRateLimit } from "./rate-limit.service";
import type { Viewer } from "./viewer";

export async function createBottle(
  context: Context,
  viewer: Viewer,
  { upc, ...bottle }: NewBottle,
): Promise<BottleDetail> {
  await enforceRateLimit(context, "bottlesPerUser", viewer.user.id);
  return runTransaction(context, async (transaction) => {
    const { id } = await transaction.database
      .insertInto("bottles")
      .values({
        ...bottle,
        source: "user",
        createdBy: viewer.user.id,
        createdAt: context.clock.now(),
      })
      .returning("id")
      .executeTakeFirstOrThrow();
    if (upc) await insertBarcode(transaction, id, upc);
    return getBottleDetail(transaction, viewer, id);
  });
}

export async function resolveBottleSize(
  context: Context,
  viewer: Viewer,
  bottleId: string,
  sizeMl: number,
): Promise<BottleDetail> {
  const { name, brand, category, proof } = await getBottleDetail(context, viewer, bottleId);
  const existing = await context.database
    .selectFrom("bottles")
    .select("id")
    .where("name", "=", name)
    .where("sizeMl", "=", sizeMl)
    .executeTakeFirst();
  if (existing) return getBottleDetail(context, viewer, existing.id);
  return createBottle(context, viewer, { name, brand, category, proof, sizeMl });
}
