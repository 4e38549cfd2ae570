import { randomUUID } from "node:crypto";
import type {
  Alert,
  AlertPage,
  Confirmation,
  FlaggedSighting,
  SightingDetail,
} from "@/lib/api/generated";
import { createPage, createSighting } from "./factories";

export function createAlert(overrides: Partial<Alert> = {}): Alert {
  const { sighting = createSighting() } = overrides;
  return {
    id: randomUUID(),
    sightingId: sighting.id,
    sighting,
    sentAt: sighting.createdAt,
    readAt: null,
    ...overrides,
  };
}

export function createAlertPage(alerts: Alert[]): AlertPage {
  return {
    ...createPage(alerts),
    unreadCount: alerts.filter(({ readAt }) => readAt === null).length,
  };
}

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

export function createFlaggedSighting(overrides: Partial<FlaggedSighting> = {}): FlaggedSighting {
  return {
    sighting: createSighting(),
    photo: { id: randomUUID(), mode: "shelf", width: 1600, height: 900, box: null },
    reasons: ["fake"],
    firstFlaggedAt: new Date().toISOString(),
    isReporterSuspended: false,
    ...overrides,
  };
}
