import { fakeApi } from "./fake-api";

export const TEST_NOTIFICATION = {
  title: "Weller Antique 107 and 2 more",
  body: "Oak Street Spirits",
  sightingId: "s1",
};

/** The alert arrives after the app's first check. */
export function respondWithOneAlert(): void {
  fakeApi.respond("GET /notifications", ({ query: { after } }) =>
    after === undefined
      ? { items: [], cursor: "1" }
      : { items: after === "1" ? [TEST_NOTIFICATION] : [], cursor: "2" },
  );
}
