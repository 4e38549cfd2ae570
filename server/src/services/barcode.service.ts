import { ApiError } from "../api-error";
import { lockCatalog } from "../catalog/insert-bottles";
import { runTransaction, type Context } from "../context";
import { readBarcodes } from "../recognition/read-barcodes";
import { resolveBottleId } from "./bottle.service";
import { normalizeImage } from "./image.service";
import { enforceRateLimit } from "./rate-limit.service";

/** Does nothing if the bottle has the barcode already. Call it holding the catalog's lock. */
export async function insertBarcode(
  { database }: Context,
  bottleId: string,
  upc: string,
): Promise<void> {
  await database
    .insertInto("barcodes")
    .values({ upc, bottleId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const barcode = await database
    .selectFrom("barcodes")
    .select("bottleId")
    .where("upc", "=", upc)
    .executeTakeFirstOrThrow();
  if (barcode.bottleId !== bottleId) {
    throw new ApiError("barcode_taken", `upc ${upc} belongs to bottle ${barcode.bottleId}`, {
      field: "upc",
    });
  }
}

export async function attachBarcode(
  context: Context,
  userId: string,
  bottleId: string,
  upc: string,
): Promise<void> {
  await enforceRateLimit(context, "barcodesPerUser", userId);
  await runTransaction(context, async (transaction) => {
    await lockCatalog(transaction.database);
    await insertBarcode(transaction, await resolveBottleId(transaction, bottleId), upc);
  });
}

export async function scanBarcode(
  context: Context,
  userId: string,
  file: File,
): Promise<{ upc: string }> {
  await enforceRateLimit(context, "barcodeScansPerUser", userId);
  const [upc] = await readBarcodes((await normalizeImage(file)).data);
  if (!upc) throw new ApiError("barcode_unreadable", "file shows no UPC or EAN barcode");
  return { upc };
}
