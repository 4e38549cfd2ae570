import { beforeEach, describe, expect, test } from "vitest";
import { insertBottles, type NewBottleRow } from "../../src/catalog/insert-bottles";
import { server } from "../support/test-server";
import { searchNames } from "./search-support";

const PRODUCTS: [brand: string, name: string, facts?: Partial<NewBottleRow>][] = [
  ["1792", "1792 Small Batch"],
  ["Blanton's", "Blanton's Single Barrel"],
  ["Buffalo Trace", "Buffalo Trace", { isFlagship: true }],
  ["Buffalo Trace", "Buffalo Trace Bourbon Cream", { category: "other" }],
  ["E.H. Taylor", "Colonel E.H. Taylor Single Barrel"],
  ["E.H. Taylor", "Colonel E.H. Taylor Straight Rye", { category: "rye" }],
  ["Eagle Rare", "Eagle Rare 10 Year", { isFlagship: true }],
  ["Elijah Craig", "Elijah Craig Small Batch", { isFlagship: true }],
  ["Elijah Craig", "Elijah Craig Barrel Proof", { nicknames: ["ECBP"] }],
  ["Four Roses", "Four Roses Single Barrel"],
  ["Heaven Hill", "Heaven Hill Bottled in Bond"],
  ["Hendrick's", "Hendrick's Gin", { category: "gin" }],
  ["J&B", "J&B Rare", { category: "scotch" }],
  ["Knob Creek", "Knob Creek Single Barrel"],
  ["Old Grand-Dad", "Old Grand-Dad 114"],
  ["Patrón", "Patrón Añejo", { category: "tequila" }],
  ["Patrón", "Patrón Silver", { category: "tequila", isFlagship: true }],
  ["Redbreast", "Redbreast 12 Year", { category: "irish" }],
  ["Redbreast", "Redbreast 21 Year", { category: "irish" }],
  ["Rittenhouse", "Rittenhouse Rye", { category: "rye", proof: 100 }],
  ["Toki", "Toki", { category: "other", labelPhrases: ["Suntory"] }],
];

beforeEach(async () => {
  const defaults = { source: "bundled", category: "bourbon", sizeMl: 750 } as const;
  await insertBottles(
    server.database,
    PRODUCTS.map(([brand, name, facts]) => ({ ...defaults, brand, name, ...facts })),
  );
});

describe.each<[string, [query: string, expectedName: string][]]>([
  [
    "accents and apostrophes",
    [
      ["patron anejo", "Patrón Añejo"],
      ["Blanton’s", "Blanton's Single Barrel"],
      ["Blanton's", "Blanton's Single Barrel"],
      ["blantons", "Blanton's Single Barrel"],
    ],
  ],
  ["word order", [["rye taylor eh", "Colonel E.H. Taylor Straight Rye"]]],
  [
    "joined and split words",
    [
      ["old grand dad", "Old Grand-Dad 114"],
      ["old granddad", "Old Grand-Dad 114"],
      ["red breast 21", "Redbreast 21 Year"],
      ["j and b", "J&B Rare"],
    ],
  ],
  [
    "prefixes",
    [
      ["k", "Knob Creek Single Barrel"],
      ["buffalo tr", "Buffalo Trace"],
      ["elijah craig b", "Elijah Craig Barrel Proof"],
    ],
  ],
  [
    "typos",
    [
      ["blantins", "Blanton's Single Barrel"],
      ["ptaron anejo", "Patrón Añejo"],
      ["nob creek", "Knob Creek Single Barrel"],
      ["hendrix", "Hendrick's Gin"],
      ["ritenho", "Rittenhouse Rye"],
    ],
  ],
  [
    "nicknames and synonyms",
    [
      ["ecbp", "Elijah Craig Barrel Proof"],
      ["4 roses sb", "Four Roses Single Barrel"],
      ["kc single barrel", "Knob Creek Single Barrel"],
      ["hh bib", "Heaven Hill Bottled in Bond"],
      ["patron blanco", "Patrón Silver"],
    ],
  ],
  [
    "spelled numbers",
    [
      ["redbreast twelve", "Redbreast 12 Year"],
      ["redbreast twenty-one year", "Redbreast 21 Year"],
    ],
  ],
  [
    "shelf tags",
    [
      ["COL E.H. TAYLOR SNGL BRL 750ML", "Colonel E.H. Taylor Single Barrel"],
      ["HEAVEN HILL BIB BBN", "Heaven Hill Bottled in Bond"],
      ["REDBREAST-21 YR OLD (IRISH)", "Redbreast 21 Year"],
    ],
  ],
  [
    "words beyond the name",
    [
      ["Buffalo Trace Kentucky Straight Bourbon Whiskey", "Buffalo Trace"],
      ["rye 100 proof", "Rittenhouse Rye"],
      ["a fifth of rit", "Rittenhouse Rye"],
      ["suntory", "Toki"],
      ["Elijah Craig Barrel Proof batch C923", "Elijah Craig Barrel Proof"],
      ["eagle rare 2019 store pick", "Eagle Rare 10 Year"],
    ],
  ],
])("%s", (_topic, cases) => {
  test.each(cases)("%s finds %s first", async (query, expectedName) => {
    const [firstName] = await searchNames(query);

    expect(firstName).toBe(expectedName);
  });
});

test.each([
  "eagle rare 17",
  "eagle rare seventeen",
  "eagle rare 1",
  "1793",
  "179",
  "old grand dad 115",
])("matches no other number for %s", async (query) => {
  expect(await searchNames(query)).toEqual([]);
});

test.each(["qwertyuiop", "zebra canyon bourbon", "hidden creek single barrel", "?!", "威士忌"])(
  "finds nothing for %s",
  async (query) => {
    expect(await searchNames(query)).toEqual([]);
  },
);

test("treats operators in the query as text", async () => {
  expect(await searchNames("!toki:* & (' | \\ %")).toEqual(["Toki"]);
});
