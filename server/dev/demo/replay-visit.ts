import { randomUUID } from "node:crypto";
import { subMinutes } from "date-fns/subMinutes";
import type { Context } from "../../src/context";
import type { Position } from "../../src/database/geography";
import { createAlerts } from "../../src/services/alert-delivery.service";
import { confirmSighting } from "../../src/services/confirmation.service";
import { saveDetections } from "../../src/services/detection.service";
import { flagSighting } from "../../src/services/flag.service";
import { uploadPhoto } from "../../src/services/photo-upload.service";
import { submitReport } from "../../src/services/report.service";
import { getShelfBoxes, renderShelfPhoto } from "../render-photo";
import { getShelfBottle } from "../sample-photos";
import type { DemoVisit } from "./demo-data";
import { getDemoViewer } from "./demo-users";

export function rewindClock(context: Context, hoursAgo: number): Context {
  const time = subMinutes(context.clock.now(), hoursAgo * 60);
  return { ...context, clock: { now: () => time } };
}

/** Plays one visit through the real services, so that points and alerts follow the rules. */
export async function replayVisit(
  context: Context,
  visit: DemoVisit,
  { id: storeId, lat, lng }: Position & { id: string },
): Promise<void> {
  const visitContext = rewindClock(context, visit.hoursAgo);
  const { user } = await getDemoViewer(context, visit.handle);
  const bottles = await Promise.all(
    visit.shelf.map(async ([name, priceCents, mark]) => ({
      ...(await getShelfBottle(context, [name, priceCents])),
      mark,
    })),
  );
  const file = new File([new Uint8Array(await renderShelfPhoto(bottles))], "shelf.jpg");
  const takenAt = visitContext.clock.now();
  const photo = await uploadPhoto(visitContext, user.id, {
    id: randomUUID(),
    file,
    mode: "shelf",
    lat,
    lng,
    takenAt,
  });
  // Only the boxes are needed, and reading every demo photo would delay the first real one.
  const unreadFields = {
    label: "",
    brand: null,
    proof: null,
    priceCents: null,
    confidence: 0,
    candidateIds: [],
  };
  await saveDetections(
    context,
    photo.id,
    getShelfBoxes(bottles.length).map((box) => ({ ...unreadFields, box })),
  );

  const items = bottles.map(({ id, priceCents, mark }, detectionIndex) => ({
    bottleId: id,
    priceCents,
    detectionIndex,
    isRare: mark === "rare",
    isNewArrival: mark === "new",
  }));
  const report = await submitReport(visitContext, user.id, { photoId: photo.id, storeId, items });
  await createAlerts(
    visitContext,
    report.items.map((item) => item.sightingId),
  );

  const [firstItem] = report.items;
  if (firstItem?.outcome !== "created") return;
  for (const [handle, hoursAgo, kind = "still_there"] of visit.confirmations ?? []) {
    const viewer = await getDemoViewer(context, handle);
    await confirmSighting(rewindClock(context, hoursAgo), viewer, firstItem.sightingId, {
      kind,
      lat,
      lng,
    });
  }
  for (const [handle, reason] of visit.flags ?? []) {
    const viewer = await getDemoViewer(context, handle);
    await flagSighting(visitContext, viewer.user.id, firstItem.sightingId, reason);
  }
}
