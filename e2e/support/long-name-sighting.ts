import { subMinutes } from "date-fns/subMinutes";
import type { Bottle } from "@/lib/api/generated";
import { createUniqueWord, type ApiDriver, type TestUser } from "./api-driver";
import { createLongHandle } from "./handles";

interface LongNameSighting {
  bottle: Bottle;
  reporter: TestUser;
  storeId: string;
  sightingId: string;
}

/** A sighting with a 60-character bottle name, a 20-character handle and a four-digit price. */
export async function createLongNameSighting(api: ApiDriver): Promise<LongNameSighting> {
  const brand = createUniqueWord();
  const bottle = await api.createBottle({
    brand,
    name: `${brand} Master Distiller's Cask Strength Sherry Oak 23 Year`,
    proof: 128.4,
    sizeMl: 1750,
  });
  const store = await api.createStore({
    name: "Bardstown Road Fine Wine & Spirits Superstore",
    addressLine: "12345 Old Shepherdsville Road, Suite 200",
  });
  const reporter = await api.createUser({ handle: createLongHandle() });
  const sightingId = await api.createSighting(
    { bottleId: bottle.id, priceCents: 129_999, isRare: true, isNewArrival: true },
    { user: reporter, store, takenAt: subMinutes(new Date(), 45) },
  );
  return { bottle, reporter, storeId: store.id, sightingId };
}
