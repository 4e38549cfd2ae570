import { describe, expect, test } from "vitest";
import { mergeTestBottles } from "../support/actions";
import { createTestBottle, createTestUser } from "../support/factories";
import { searchBottles, searchNames } from "./search-support";

const WELLER = { name: "Weller Special Reserve", brand: "Weller", isFlagship: true };

describe("ranking", () => {
  test("ranks the flagship, then bundled bottles, then imported ones", async () => {
    await createTestBottle({ name: "Weller Gold", brand: "Weller", source: "imported" });
    await createTestBottle({ name: "Weller 12 Year", brand: "Weller" });
    await createTestBottle(WELLER);

    expect(await searchNames("weller")).toEqual([
      "Weller Special Reserve",
      "Weller 12 Year",
      "Weller Gold",
    ]);
  });

  test("ranks the named brand before a name that contains it", async () => {
    await createTestBottle({ name: "Daniel Weller", brand: "Daniel Weller", isFlagship: true });
    await createTestBottle(WELLER);

    expect(await searchNames("weller")).toEqual(["Weller Special Reserve", "Daniel Weller"]);
  });

  test("corrects a typo that is also a word of a long-tail name", async () => {
    await createTestBottle({ name: "Alder Kettle Gin", brand: "Alder", source: "imported" });
    await createTestBottle({ name: "Ketel One", brand: "Ketel One" });

    expect(await searchNames("kettle")).toEqual(["Ketel One", "Alder Kettle Gin"]);
  });

  test("ranks the age above common words when no name has both", async () => {
    await createTestBottle({ name: "Oban Legacy Single Malt", brand: "Oban", source: "imported" });
    await createTestBottle({ name: "Oban 14 Year", brand: "Oban" });

    expect(await searchNames("oban single malt 14")).toEqual([
      "Oban 14 Year",
      "Oban Legacy Single Malt",
    ]);
  });

  test("ranks the whole name before a flagship that has its words", async () => {
    await createTestBottle({ name: "Sol Extra Añejo", brand: "Sol", isFlagship: true });
    await createTestBottle({ name: "Sol Añejo", brand: "Sol" });

    expect(await searchNames("sol anejo")).toEqual(["Sol Añejo", "Sol Extra Añejo"]);
  });

  test.each([
    ["weller", 750],
    ["weller 750ml", 750],
    ["weller 375", 375],
    ["1.75L weller", 1750],
    ["weller handle", 1750],
    ["weller 1 liter", 750],
  ])("ranks first for %s the %i mL bottle", async (query, expectedSizeMl) => {
    await createTestBottle({ ...WELLER, source: "imported", sizeMl: 375 });
    await createTestBottle({ ...WELLER, source: "user", sizeMl: 1750 });
    await createTestBottle(WELLER);

    const [first] = await searchBottles({ query });

    expect(first?.sizeMl).toBe(expectedSizeMl);
  });
});

describe("merged bottles", () => {
  async function createMergedPair() {
    const source = await createTestBottle({ name: "Weller Greenie", category: "other" });
    await mergeTestBottles(source, await createTestBottle(WELLER));
  }

  test("finds the target by the merged bottle's name, in the target's category", async () => {
    await createMergedPair();

    const bottles = await searchBottles({ query: "greenie", category: "bourbon" });

    expect(bottles).toMatchObject([{ name: "Weller Special Reserve" }]);
  });

  test.each(["weller", ""])("lists the target once for query '%s'", async (query) => {
    await createMergedPair();

    expect(await searchNames(query)).toEqual(["Weller Special Reserve"]);
  });
});

describe("category and paging", () => {
  test.each(["", "bulleit"])("keeps to the category for query '%s'", async (query) => {
    await createTestBottle({ name: "Bulleit Bourbon" });
    await createTestBottle({ name: "Bulleit Rye", category: "rye" });

    expect(await searchBottles({ query, category: "rye" })).toMatchObject([
      { name: "Bulleit Rye" },
    ]);
  });

  test("lists allocated bottles first and imported ones last without a query", async () => {
    await createTestBottle({ name: "Alder", source: "imported" });
    await createTestBottle({ name: "Birch" });
    await createTestBottle({ name: "Cedar", isAllocated: true });

    expect(await searchNames("")).toEqual(["Cedar", "Birch", "Alder"]);
  });

  test("continues the ranking on the next page", async () => {
    for (const age of [10, 12, 15]) await createTestBottle({ name: `Weller ${age}` });
    const user = await createTestUser();

    const first = await user.get("/bottles?query=weler&limit=2");
    const second = await user.get(`/bottles?query=weler&limit=2&cursor=${first.body.nextCursor}`);

    expect(first.body.items).toMatchObject([{ name: "Weller 10" }, { name: "Weller 12" }]);
    expect(second.body).toMatchObject({ items: [{ name: "Weller 15" }], nextCursor: null });
  });
});
