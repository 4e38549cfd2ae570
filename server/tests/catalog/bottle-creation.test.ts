import { describe, expect, test } from "vitest";
import { mergeTestBottles } from "../support/actions";
import { createTestBottle, createTestUser } from "../support/factories";
import { searchNames } from "./search-support";

const PATRON = { name: "Patrón Añejo", brand: "Patrón", category: "tequila" } as const;
const TYPED_PATRON = { name: "patron anejo", brand: "patron", category: "tequila" };

describe("GET /similar-bottles", () => {
  test.each([
    "name=patron anejo",
    "name=patorn anejo tequila",
    "name=Anejo&brand=Patron",
    "name=Patron Anejo&brand=Bacardi Martini Global Holdings Incorporated",
    "name=Patron Anejo&sizeMl=375",
  ])("offers the existing bottle for %s", async (parameters) => {
    const bottle = await createTestBottle(PATRON);
    const user = await createTestUser();

    const { body } = await user.get(`/similar-bottles?${parameters}`);

    expect(body.items).toMatchObject([{ id: bottle.id }]);
  });

  test("offers nothing for another brand", async () => {
    await createTestBottle(PATRON);
    const user = await createTestUser();

    const { body } = await user.get("/similar-bottles?name=Luna Falsa Anejo&brand=Luna Falsa");

    expect(body.items).toEqual([]);
  });
});

describe("POST /bottles", () => {
  test("adds a new bottle's words to the typo dictionary", async () => {
    const user = await createTestUser();

    await user.post("/bottles", PATRON);

    expect(await searchNames("patrin")).toEqual(["Patrón Añejo"]);
  });

  test.each([
    {},
    { sizeMl: 750 },
    { name: "ANEJO TEQUILA PATRON 750ML" },
    { name: "Añejo" },
    { brand: "Bacardi" },
    { category: "other" },
  ])("rejects the same product and size, typed with %o", async (fields) => {
    const bottle = await createTestBottle(PATRON);
    const user = await createTestUser();

    const { body } = await user.post("/bottles", { ...TYPED_PATRON, ...fields });

    expect(body.error).toMatchObject({
      code: "bottle_exists",
      detail: expect.stringContaining(bottle.id),
    });
  });

  test.each([{ sizeMl: 375 }, { name: "Patron Extra Anejo" }])(
    "accepts a bottle that differs by %o",
    async (fields) => {
      await createTestBottle(PATRON);
      const user = await createTestUser();

      const { status } = await user.post("/bottles", { ...TYPED_PATRON, ...fields });

      expect(status).toBe(201);
    },
  );

  test("names the target when the duplicate was merged", async () => {
    const target = await createTestBottle();
    await mergeTestBottles(await createTestBottle(PATRON), target);
    const user = await createTestUser();

    const { body } = await user.post("/bottles", TYPED_PATRON);

    expect(body.error.detail).toContain(target.id);
  });

  test("creates one bottle from concurrent requests", async () => {
    const user = await createTestUser();

    const responses = await Promise.all(
      [PATRON, TYPED_PATRON, PATRON, TYPED_PATRON].map((bottle) => user.post("/bottles", bottle)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
  });
});

describe("POST /bottles/{id}/sizes", () => {
  test("creates the size with the product's facts", async () => {
    const facts = { ...PATRON, proof: 80, isAllocated: true, nicknames: ["Orange Ribbon"] };
    const bottle = await createTestBottle(facts);
    const user = await createTestUser();

    const { body } = await user.post(`/bottles/${bottle.id}/sizes`, { sizeMl: 1750 });

    expect(body).toMatchObject({ ...facts, sizeMl: 1750 });
  });

  test("picks a size that exists", async () => {
    const standard = await createTestBottle(PATRON);
    const small = await createTestBottle({ ...PATRON, source: "imported", sizeMl: 375 });
    const user = await createTestUser();

    const { body } = await user.post(`/bottles/${small.id}/sizes`, { sizeMl: 750 });

    expect(body.id).toBe(standard.id);
  });

  test("creates one bottle from concurrent requests", async () => {
    const bottle = await createTestBottle(PATRON);
    const user = await createTestUser();

    const responses = await Promise.all(
      Array.from({ length: 4 }, () => user.post(`/bottles/${bottle.id}/sizes`, { sizeMl: 50 })),
    );

    expect([...new Set(responses.map(({ body }) => body.id))]).toEqual([expect.any(String)]);
  });
});
