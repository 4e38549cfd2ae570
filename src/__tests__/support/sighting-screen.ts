import { randomUUID } from "node:crypto";
import type { Confirmation, SightingDetail } from "@/lib/api/generated";
import { createSighting } from "./factories";
import { fakeApi } from "./fake-api";
import { renderApp } from "./render-app";

export function createSightingDetail(overrides: Partial<SightingDetail> = {}): SightingDetail {
  const sighting = createSighting({ id: "s1", ...overrides });
  return {
    ...sighting,
    photo: {
      id: randomUUID(),
      mode: "shelf",
      width: 1600,
      height: 1200,
      box: [0.1, 0.2, 0.25, 0.5],
    },
    reportedPriceCents: sighting.priceCents,
    confirmations: [],
    supersededById: null,
    hasFlagged: false,
    ...overrides,
  };
}

export function createConfirmation(overrides: Partial<Confirmation> = {}): Confirmation {
  return {
    id: randomUUID(),
    kind: "still_there",
    userId: randomUUID(),
    handle: "peat_repeat",
    priceCents: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

/** Opens the sighting with the id "s1". */
export function renderSighting(
  overrides: Partial<SightingDetail> = {},
  options?: Parameters<typeof renderApp>[0],
): ReturnType<typeof renderApp> {
  fakeApi.respond("GET /sightings/s1", createSightingDetail(overrides));
  fakeApi.respond("POST /alerts/read");
  return renderApp({ path: "/sightings/s1", ...options });
}
