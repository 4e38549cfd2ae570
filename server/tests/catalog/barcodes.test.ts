import { describe, expect, test } from "vitest";
import { renderBarcode } from "../recognition/render-barcode";
import { createBlankImage, createTestBottle, createTestUser } from "../support/factories";
import { searchBottles, searchNames } from "./search-support";

const UPC = "012345678905";

async function attachBarcode(bottle: { id: string }, upc = UPC) {
  const user = await createTestUser();
  return user.post(`/bottles/${bottle.id}/barcodes`, { upc });
}

async function scanImage(image: Buffer) {
  const form = new FormData();
  form.set("file", new File([new Uint8Array(image)], "barcode.png"));
  const user = await createTestUser();
  return user.post("/barcode-scans", form);
}

describe("look-up", () => {
  test.each([UPC, "0012345678905", "0 12345 67890 5"])("finds the bottle by %s", async (upc) => {
    const bottle = await createTestBottle();
    await attachBarcode(bottle);

    expect(await searchBottles({ upc })).toMatchObject([{ id: bottle.id }]);
  });

  test.each([
    ["01234505", "012000003455"],
    ["01234531", "012300000451"],
    ["01234543", "012340000053"],
    ["01234565", "012345000065"],
  ])("reads UPC-E %s as %s", async (upc, fullUpc) => {
    const bottle = await createTestBottle();
    await attachBarcode(bottle, fullUpc);

    expect(await searchBottles({ upc })).toMatchObject([{ id: bottle.id }]);
  });

  test("finds nothing for an unknown barcode", async () => {
    await createTestBottle();

    expect(await searchBottles({ upc: UPC })).toEqual([]);
  });

  test("rejects a wrong check digit", async () => {
    const user = await createTestUser();

    const { body } = await user.get("/bottles?upc=012345678906");

    expect(body.error).toMatchObject({
      field: "upc",
      message: "That barcode's check digit is wrong. Look for a typo.",
    });
  });
});

describe("attaching", () => {
  test("accepts the same barcode again", async () => {
    const bottle = await createTestBottle();
    await attachBarcode(bottle);

    expect((await attachBarcode(bottle)).status).toBe(204);
  });

  test("rejects another bottle's barcode", async () => {
    await attachBarcode(await createTestBottle());

    const { body } = await attachBarcode(await createTestBottle());

    expect(body.error.code).toBe("barcode_taken");
  });

  test("creates no bottle whose barcode is taken", async () => {
    await attachBarcode(await createTestBottle({ name: "Alder Rye" }));
    const user = await createTestUser();

    await user.post("/bottles", { name: "Birch Gin", brand: "Birch", category: "gin", upc: UPC });

    expect(await searchNames("")).toEqual(["Alder Rye"]);
  });
});

describe("POST /barcode-scans", () => {
  test("returns the photographed barcode", async () => {
    const { body } = await scanImage(await renderBarcode("0012345678905"));

    expect(body).toEqual({ upc: "0012345678905" });
  });

  test("rejects a photo without a barcode", async () => {
    const { body } = await scanImage(await createBlankImage().png().toBuffer());

    expect(body.error.code).toBe("barcode_unreadable");
  });
});
