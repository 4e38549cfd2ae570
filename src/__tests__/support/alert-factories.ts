import { randomUUID } from "node:crypto";
import type { Alert, AlertPage } from "@/lib/api/generated";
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
