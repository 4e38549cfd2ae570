import { randomUUID } from "node:crypto";
import { expect } from "@playwright/test";
import {
  createConfirmation,
  createReport,
  getPhoto,
  uploadPhoto,
  type ConfirmationKind,
  type ReportResult,
} from "@/lib/api/generated";
import type { Coordinates } from "@/lib/coordinates";
import { getPhotoUrl, type TestUser } from "./api-driver";

export async function confirmSighting(
  { client }: TestUser,
  sightingId: string,
  { lat, lng }: Coordinates,
  kind: ConfirmationKind = "still_there",
): Promise<void> {
  await createConfirmation({ client, path: { id: sightingId }, body: { kind, lat, lng } });
}

/** Reports the sample shelf's leftmost detection as a rare find, so that its sighting has a box. */
export async function reportDetectedBottle(
  { client }: TestUser,
  { id: storeId, lat, lng }: Coordinates & { id: string },
  takenAt = new Date(),
): Promise<ReportResult["items"][number]> {
  const id = randomUUID();
  const file = await (await fetch(getPhotoUrl("shelf"))).blob();
  await uploadPhoto({
    client,
    body: { id, file, mode: "shelf", lat, lng, takenAt: takenAt.toISOString() },
  });
  await expect
    .poll(async () => (await getPhoto({ client, path: { id } })).data.state)
    .toBe("analyzed");

  const { detections } = (await getPhoto({ client, path: { id } })).data;
  const minX = Math.min(...detections.map(({ box: [x = 0] }) => x));
  const items = detections.flatMap(
    ({ box: [x], candidates: [bottle], priceCents }, detectionIndex) =>
      bottle && x === minX ? { bottleId: bottle.id, priceCents, detectionIndex, isRare: true } : [],
  );
  const [item] = (await createReport({ client, body: { photoId: id, storeId, items } })).data.items;
  if (!item) throw new Error(`The report of photoId ${id} returned no item`);
  return item;
}
