import { randomUUID } from "node:crypto";

import type {
  Bottle,
  BottleResult,
  HuntItem,
  HuntItemPage,
  Sighting,
  Store,
  User,
} from "@/lib/api/generated";

export function createUser(overrides: Partial<User> = {}): User {
  return {
    id: randomUUID(),
    email: "hunter@example.com",
    handle: "wheated_hunter",
    birthDate: "1988-04-17",
    role: "hunter",
    homeLat: 38.2527,
    homeLng: -85.7585,
    homeAreaName: "Louisville, KY",
    lastAreaName: null,
    radiusMi: 10,
    alertsOn: true,
    units: "mi",
    points: 0,
    isSuspended: false,
    createdAt: "2026-03-15T12:00:00.000Z",
    ...overrides,
  };
}

export function createBottle(overrides: Partial<Bottle> = {}): Bottle {
  return {
    id: randomUUID(),
    name: "Eagle Rare 10 Year",
    brand: "Eagle Rare",
    category: "bourbon",
    proof: 90,
    sizeMl: 750,
    upc: null,
    isAllocated: false,
    nicknames: [],
    medianPriceCents: null,
    ...overrides,
  };
}

export function createStore(overrides: Partial<Store> = {}): Store {
  return {
    id: randomUUID(),
    placeId: "test:oak-street",
    name: "Oak Street Spirits",
    lat: 38.2527,
    lng: -85.7585,
    addressLine: "410 Oak St",
    isAddedByHunter: false,
    distanceMeters: 1931,
    ...overrides,
  };
}

export function createSighting(overrides: Partial<Sighting> = {}): Sighting {
  const { bottle = createBottle(), store = createStore() } = overrides;
  const { takenAt = new Date().toISOString() } = overrides;
  return {
    id: randomUUID(),
    bottleId: bottle.id,
    bottle,
    storeId: store.id,
    store,
    distanceMeters: store.distanceMeters,
    priceCents: 4499,
    isGoodPrice: false,
    isNewArrival: false,
    isRare: false,
    status: "active",
    hiddenReason: null,
    confirmCount: 0,
    goneCount: 0,
    takenAt,
    lastConfirmedAt: takenAt,
    createdAt: takenAt,
    reporterId: randomUUID(),
    reporterHandle: "rickhouse_7",
    photoId: randomUUID(),
    isOwn: false,
    isHunted: false,
    nextConfirmationAt: null,
    ...overrides,
  };
}

export function createHuntItem(overrides: Partial<HuntItem> = {}): HuntItem {
  const { bottle = createBottle() } = overrides;
  return {
    id: randomUUID(),
    bottleId: bottle.id,
    bottle,
    status: "hunting",
    maxPriceCents: null,
    baggedAt: null,
    createdAt: new Date().toISOString(),
    latestSighting: null,
    ...overrides,
  };
}

export function createPage<Item>(
  items: Item[],
  nextCursor: string | null = null,
): { items: Item[]; nextCursor: string | null } {
  return { items, nextCursor };
}

export function createHuntItemPage(items: HuntItem[]): HuntItemPage {
  const baggedCount = items.filter((item) => item.status === "bagged").length;
  return { ...createPage(items), huntingCount: items.length - baggedCount, baggedCount };
}

export function createBottleResult(overrides: Partial<BottleResult> = {}): BottleResult {
  const nearby = { storeCount: 0, lowestPriceCents: null, nearestDistanceMeters: null };
  return { ...createBottle(), huntItem: null, nearby, ...overrides };
}
