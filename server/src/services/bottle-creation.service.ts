import { ApiError } from "../api-error";
import {
  getProductFacts,
  insertBottle,
  lockCatalog,
  type NewBottleRow,
} from "../catalog/insert-bottles";
import { computeProductKey, isSameProduct, type Product } from "../catalog/product-identity";
import { extractSize, isSameSize } from "../catalog/sizes";
import { runTransaction, type Context } from "../context";
import type { BottleDetail, NewBottle } from "../schemas/bottle.schema";
import { insertBarcode } from "./barcode.service";
import { getBottleDetail, resolveBottleId } from "./bottle.service";
import { enforceRateLimit } from "./rate-limit.service";
import type { Viewer } from "./viewer";

async function findExistingBottleId(
  { database }: Context,
  product: Product,
  sizeMl: number | null,
): Promise<string | undefined> {
  // Users also enter the distillery as the brand, so the name alone is compared too.
  const variants = [product, { ...product, brand: "" }];
  const candidates = await database
    .selectFrom("bottles")
    .select(["id", "mergedInto", "name", "brand", "category", "sizeMl"])
    .where("productKey", "in", variants.map(computeProductKey))
    .orderBy("source")
    .orderBy("createdAt")
    .execute();
  const existing = candidates
    .filter((candidate) => isSameSize(sizeMl, candidate.sizeMl))
    .find((candidate) => variants.some((variant) => isSameProduct(variant, candidate)));
  return existing?.mergedInto ?? existing?.id;
}

async function insertUserBottle(
  { database, clock }: Context,
  { user }: Viewer,
  bottle: Omit<NewBottleRow, "source">,
): Promise<string> {
  const origin = { source: "user", createdBy: user.id, createdAt: clock.now() } as const;
  const { id } = await insertBottle(database, { ...bottle, ...origin });
  return id;
}

export async function createBottle(
  context: Context,
  viewer: Viewer,
  { upc, ...bottle }: NewBottle,
): Promise<BottleDetail> {
  await enforceRateLimit(context, "bottlesPerUser", viewer.user.id);
  const sizeMl = bottle.sizeMl ?? extractSize(bottle.name).sizeMl;
  return runTransaction(context, async (transaction) => {
    await lockCatalog(transaction.database);
    const existingId = await findExistingBottleId(transaction, bottle, sizeMl);
    if (existingId) {
      const detail = `name "${bottle.name}" and sizeMl ${sizeMl} match bottle ${existingId}`;
      throw new ApiError("bottle_exists", detail, { field: "name" });
    }
    const id = await insertUserBottle(transaction, viewer, { ...bottle, sizeMl });
    if (upc) await insertBarcode(transaction, id, upc);
    return getBottleDetail(transaction, viewer, id);
  });
}

/** Returns the bottle's product in `sizeMl`, and creates that bottle if it does not exist. */
export async function resolveBottleSize(
  context: Context,
  viewer: Viewer,
  bottleId: string,
  sizeMl: number,
): Promise<BottleDetail> {
  const bottle = await context.database
    .selectFrom("bottles")
    .selectAll()
    .where("id", "=", await resolveBottleId(context, bottleId))
    .executeTakeFirstOrThrow();
  const existingId =
    bottle.sizeMl === sizeMl ? bottle.id : await findExistingBottleId(context, bottle, sizeMl);
  if (existingId) return getBottleDetail(context, viewer, existingId);

  await enforceRateLimit(context, "bottlesPerUser", viewer.user.id);
  return runTransaction(context, async (transaction) => {
    await lockCatalog(transaction.database);
    const sizeId =
      (await findExistingBottleId(transaction, bottle, sizeMl)) ??
      (await insertUserBottle(transaction, viewer, { ...getProductFacts(bottle), sizeMl }));
    return getBottleDetail(transaction, viewer, sizeId);
  });
}
