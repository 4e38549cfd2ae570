import { collectBottles, filterBottles } from "@/lib/offline-search";
import {
  createBottle,
  createHuntItem,
  createPage,
  createSighting,
  createUser,
} from "../support/factories";

const BOTTLES = [
  createBottle({ name: "Patrón Añejo", brand: "Patrón", category: "tequila" }),
  createBottle({ name: "Blanton's Single Barrel", brand: "Blanton's" }),
  createBottle({ name: "Old Grand-Dad", brand: "Old Grand-Dad" }),
  createBottle({ name: "Weller Antique 107", brand: "Weller", nicknames: ["OWA"] }),
];

test.each([
  ["patron anejo", ["Patrón Añejo"]],
  ["Blanton’s", ["Blanton's Single Barrel"]],
  ["blantons", ["Blanton's Single Barrel"]],
  ["old grand dad", ["Old Grand-Dad"]],
  ["107 wel", ["Weller Antique 107"]],
  ["owa", ["Weller Antique 107"]],
  ["weller 10", []],
  ["???", []],
])("matches the query %p to %j", (query, expectedNames) => {
  expect(filterBottles(BOTTLES, query).map((bottle) => bottle.name)).toEqual(expectedNames);
});

test("keeps only the bottles of the given category", () => {
  expect(filterBottles(BOTTLES, "", "tequila").map((bottle) => bottle.name)).toEqual([
    "Patrón Añejo",
  ]);
});

test("collects a bottle once from any depth of the cached responses", () => {
  const bottle = createBottle();
  const responses = [
    undefined,
    createUser(),
    { pages: [createPage([createHuntItem({ bottle })])] },
    createSighting({ bottle }),
  ];

  expect(collectBottles(responses)).toEqual([bottle]);
});
