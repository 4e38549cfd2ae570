import { findCurrentStore, getStoreError } from "@/lib/review/store-choice";

import { createStore } from "../../support/factories";

const POSITION = { lat: 38.2527, lng: -85.7585, accuracyMeters: 10 };

test.each([
  [150, "Oak Street Spirits"],
  [151, undefined],
])("a store %d m away is preselected as %s", (distanceMeters, expectedName) => {
  expect(findCurrentStore([createStore({ distanceMeters })], POSITION)?.name).toBe(expectedName);
});

test.each([
  [null, "Oak Street Spirits"],
  [300, "Oak Street Spirits"],
  [301, undefined],
])("a position with an accuracy of %s m preselects %s", (accuracyMeters, expectedName) => {
  const stores = [createStore({ distanceMeters: 20 })];

  expect(findCurrentStore(stores, { ...POSITION, accuracyMeters })?.name).toBe(expectedName);
});

test.each([
  [300, undefined],
  [301, "You need to be at the store"],
])("a chosen store %d m away has the error %s", (distanceMeters, expectedError) => {
  expect(getStoreError({ kind: "listed", store: createStore({ distanceMeters }) })).toBe(
    expectedError,
  );
});
