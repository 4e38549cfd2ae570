import type { SightingDetail } from "@/lib/api/generated";
import { fakeApi } from "./fake-api";
import { renderApp, type RenderOptions } from "./render-app";
import { createSightingDetail } from "./sighting-factories";

/** Opens the sighting with the id "s1". */
export function renderSighting(
  overrides: Partial<SightingDetail> = {},
  options?: RenderOptions,
): ReturnType<typeof renderApp> {
  fakeApi.respond("GET /sightings/s1", createSightingDetail(overrides));
  fakeApi.respond("POST /alerts/read");
  return renderApp({ path: "/sightings/s1", ...options });
}
