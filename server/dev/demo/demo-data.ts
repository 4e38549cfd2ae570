import type { FlagReason } from "../../src/database/generated/schema";
import { positionSchema } from "../../src/schemas/common.schema";
import type { HuntItemChanges } from "../../src/schemas/hunt-item.schema";

// Every store, hunter and price here is invented.

export const DEMO_CENTER = positionSchema.parse({
  lat: Number(process.env.DEMO_LAT ?? 38.2527),
  lng: Number(process.env.DEMO_LNG ?? -85.7585),
});

export const DEMO_STORES = {
  oak: {
    name: "Oak Street Spirits",
    addressLine: "410 Oak St",
    milesNorth: 0.01,
    milesEast: 0.005,
  },
  highland: {
    name: "Highland Bottle Shop",
    addressLine: "1722 Alder Rd",
    milesNorth: -1.3,
    milesEast: 2,
  },
  riverside: {
    name: "Riverside Liquors",
    addressLine: "88 Ferry Landing",
    milesNorth: 1.2,
    milesEast: 3.6,
  },
  corner: {
    name: "Corner Cask",
    addressLine: "2301 Cooper Ave",
    milesNorth: -0.9,
    milesEast: -1.4,
  },
  depot: {
    name: "Depot Wine & Spirits",
    addressLine: "5150 Depot Pkwy",
    milesNorth: -4.2,
    milesEast: 4.4,
  },
  stave: {
    name: "Stave & Hoop",
    addressLine: "960 Millrace Blvd",
    milesNorth: -6.5,
    milesEast: -2.5,
  },
};

export const MAIN_HANDLE = "wheated_hound";
export const MODERATOR_HANDLE = "kennel_keeper";

export const DEMO_HANDLES = [
  MAIN_HANDLE,
  MODERATOR_HANDLE,
  "rickhouse_7",
  "peat_repeat",
  "agave_trail",
  "high_rye",
  "dusty_shelf",
  "cask_strength",
  "neat_pour",
  "char_no_4",
  "flip_king",
  "first_pour",
] as const;
export type DemoHandle = (typeof DEMO_HANDLES)[number];

/** A duplicate for the moderator to merge. */
export const DUPLICATE_BOTTLE = {
  name: "Eagle Rare Ten",
  brand: "Eagle Rare",
  category: "bourbon",
} as const;

export const DEMO_HUNT_ITEMS: [DemoHandle, bottleName: string, HuntItemChanges?][] = [
  [MAIN_HANDLE, "Eagle Rare 10 Year"],
  [MAIN_HANDLE, "Weller Antique 107"],
  [MAIN_HANDLE, "Fortaleza Reposado"],
  [MAIN_HANDLE, "Blanton's Single Barrel", { maxPriceCents: 9000 }],
  [MAIN_HANDLE, "Lagavulin 16 Year"],
  [MAIN_HANDLE, "Sazerac Rye", { status: "bagged" }],
  [MAIN_HANDLE, "Redbreast 12 Year", { status: "bagged" }],
  ["rickhouse_7", "Maker's Mark"],
  ["rickhouse_7", "Weller Antique 107"],
  ["peat_repeat", "Springbank 10 Year"],
  ["peat_repeat", "Eagle Rare 10 Year"],
  ["agave_trail", "Fortaleza Reposado"],
  ["high_rye", "Eagle Rare 10 Year"],
  ["high_rye", "Weller Antique 107"],
  ["neat_pour", "Eagle Rare 10 Year"],
];

export interface DemoVisit {
  hoursAgo: number;
  handle: DemoHandle;
  store: keyof typeof DEMO_STORES;
  shelf: [bottleName: string, priceCents: number, mark?: "rare" | "new"][];
  /** Of the first bottle on the shelf. */
  confirmations?: [DemoHandle, hoursAgo: number, kind?: "gone"][];
  /** Of the first bottle on the shelf. */
  flags?: [DemoHandle, FlagReason][];
}
