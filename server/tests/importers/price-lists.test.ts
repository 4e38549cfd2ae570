import { describe, expect, test } from "vitest";
import { searchBottles } from "../catalog/search-support";
import { mergeTestBottles } from "../support/actions";
import { createTestBottle } from "../support/factories";
import { server } from "../support/test-server";
import { importPriceList, readFixture } from "./import-support";

const UPC = "012345678905";
const EAGLE_RARE = { name: "Eagle Rare 10 Year", brand: "Eagle Rare", proof: 90, isFlagship: true };

function importRows(...rows: string[]) {
  return importPriceList(["Name;Size;Proof;UPC;Category", ...rows].join("\n"));
}

function listImportedBottles() {
  return server.database
    .selectFrom("bottles")
    .selectAll()
    .where("source", "=", "imported")
    .orderBy("name")
    .execute();
}

describe("rows", () => {
  test("adds new sizes and new products, but no bundled bottle", async () => {
    await createTestBottle(EAGLE_RARE);

    await importPriceList(await readFixture("price-list.csv"));

    expect(await listImportedBottles()).toMatchObject([
      { ...EAGLE_RARE, sizeMl: 1750 },
      { name: "Luna Falsa Anejo Tequila", brand: "Luna Falsa", category: "tequila", proof: 80.6 },
    ]);
  });

  test("changes nothing on a second import", async () => {
    await createTestBottle(EAGLE_RARE);
    await importPriceList(await readFixture("price-list.csv"));

    const report = await importPriceList(await readFixture("price-list.csv"));

    expect(report).toMatchObject({ addedCount: 0, updatedCount: 0, unchangedCount: 3 });
  });

  test.each([
    [
      "ELM BOURBON BARREL CABERNET;750;;;AMERICAN RED",
      "not a spirit (wine, beer, mixer or supplies)",
    ],
    ["ELM MALBEC;750;;;ARGENTINA", "not a spirit (wine, beer, mixer or supplies)"],
    ["ELM RYE;355;;;DOMESTIC BEER", "not a spirit (wine, beer, mixer or supplies)"],
    ["ELM GIN W/2 GLASSES;750", "a gift set"],
    ["ELM GIN W /TONIC;750", "a gift set"],
    ["ELM GIN;4pk", "a multipack or can"],
    ["ELM GIN;0", "with a size that is not 20 to 6000 mL"],
    ["ELM GIN;750;900", "with a proof that is not 0 to 200"],
    ["Total;750", "without a name"],
  ])("skips %s", async (row, reason) => {
    const report = await importRows("ALDER GIN;750", row);

    expect(report.skippedRows).toEqual([{ location: "line 3", reason }]);
  });

  test.each(["1750", "1,750", "1750 ML", "1.75L", "1,75", "175 cl"])(
    "reads the size %s",
    async (size) => {
      await importRows(`ALDER GIN;${size}`);

      expect(await listImportedBottles()).toMatchObject([{ sizeMl: 1750 }]);
    },
  );

  test.each([
    ["HA MCALDER'S SGL BRL BBN-12 YR OLD", "McAlder's Single Barrel Bourbon 12 Year"],
    ["ALDER RUM - SPICED - 6/750ML (1 Bottle)", "Alder Rum Spiced"],
    ["SOOH HEART OF ALDER XO 100PRF PET - USE CODE 1234", "Heart of Alder XO 100 Proof"],
    ["ALDER STR. RYE WHY.", "Alder Straight Rye Whiskey"],
    ["ALDER REPOSADO GOLD TEQUILA", "Alder Reposado Tequila"],
    ["PATRON EXTRA ANEJO MINI", "Patrón Extra Añejo"],
  ])("writes %s as %s", async (description, name) => {
    await createTestBottle({ name: "Patrón Añejo", brand: "Patrón" });

    await importRows(description);

    expect(await listImportedBottles()).toMatchObject([{ name }]);
  });

  test("takes the brand from the words that a maker's products share", async () => {
    await importRows("QUILL CREEK MILL GIN", "QUILL CREEK MILL PLUM", "QUILL CREEK MILL SLOE");

    const brands = (await listImportedBottles()).map((bottle) => bottle.brand);
    expect(brands).toEqual(Array(3).fill("Quill Creek Mill"));
  });

  test("rejects a store list", async () => {
    await expect(importPriceList(await readFixture("chain-locator.csv"))).rejects.toThrow(
      "no header row has columns for name + size or name + proof or name + upc",
    );
  });

  test("quotes only the first 500 characters of an unknown header", async () => {
    await expect(importPriceList("x".repeat(501))).rejects.toThrow(`(found: ${"x".repeat(500)})`);
  });

  test("uses an explicit column mapping", async () => {
    await importPriceList("Maker,Label\nQUILL,NAVY GIN", { brand: "Maker", name: "Label" });

    expect(await listImportedBottles()).toMatchObject([{ name: "Quill Navy Gin", brand: "Quill" }]);
  });

  test("adds a new size of a merged duplicate to the product that replaced it", async () => {
    const duplicate = await createTestBottle({
      name: "Quill Bourbon",
      brand: "Quill",
      source: "imported",
    });
    await mergeTestBottles(duplicate, await createTestBottle(EAGLE_RARE));

    await importRows("QUILL BOURBON;1750");

    expect(await listImportedBottles()).toMatchObject([
      { name: "Eagle Rare 10 Year", sizeMl: 1750 },
      { id: duplicate.id },
    ]);
  });

  test("fills in a proof from a later list", async () => {
    await importRows("ALDER GIN - NAVY;750");

    await importRows("ALDER NAVY GIN;750;114");

    expect(await listImportedBottles()).toMatchObject([{ proof: 114 }]);
  });
});

describe("barcodes", () => {
  test("gives a bundled bottle a barcode that lost its leading zero", async () => {
    const { id } = await createTestBottle(EAGLE_RARE);

    await importPriceList(await readFixture("price-list.csv"));

    expect(await searchBottles({ upc: UPC })).toMatchObject([{ id }]);
  });

  test("gives a merged bottle's barcode to its target", async () => {
    const target = await createTestBottle();
    await mergeTestBottles(await createTestBottle(EAGLE_RARE), target);

    await importRows(`EAGLE RARE;750;;${UPC}`);

    expect(await searchBottles({ upc: UPC })).toMatchObject([{ id: target.id }]);
  });

  test("leaves out a barcode that is listed for different bottles", async () => {
    await importRows(`ALDER GIN;750;;${UPC}`, `BIRCH RUM;750;;${UPC}`);

    expect(await searchBottles({ upc: UPC })).toEqual([]);
  });

  test("leaves a barcode with the bottle that has it", async () => {
    await importRows(`ALDER GIN;750;;${UPC}`);

    await importRows(`BIRCH RUM;750;;${UPC}`);

    expect(await searchBottles({ upc: UPC })).toMatchObject([{ name: "Alder Gin" }]);
  });

  test.each([
    ["012345678906", "  1 with a wrong check digit (line 2)"],
    ["1.23457E+10", "  1 not 8 to 13 digits (line 2)"],
  ])("adds the bottle and reports the barcode %s", async (upc, expectedNote) => {
    const report = await importRows(`ALDER GIN;750;;${upc}`);

    expect(report).toMatchObject({
      addedCount: 1,
      notes: ["Barcodes: 0 added, 1 skipped", expectedNote],
    });
  });
});
