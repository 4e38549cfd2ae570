import { fireEvent, screen } from "@testing-library/react-native";

import type { Bottle, Detection } from "@/lib/api/generated";

import { createBottle, createPage } from "../support/factories";
import { fakeApi } from "../support/fake-api";
import { fillField, pressButton } from "../support/interactions";
import { advanceTime } from "../support/render-app";
import {
  BUFFALO_TRACE,
  createAnalysis,
  createDetection,
  EAGLE_RARE,
  WELLER_ANTIQUE,
  WELLER_FULL_PROOF,
} from "../support/review-factories";
import {
  getItemCard,
  getSubmittedReports,
  renderReportTab,
  renderReview,
  takePhoto,
} from "../support/review-steps";

const UNCERTAIN_WELLER = createDetection({
  confidence: 0.52,
  candidates: [WELLER_ANTIQUE, WELLER_FULL_PROOF],
});

function renderDetections(...detections: Detection[]) {
  return renderReview({ analysis: createAnalysis(detections) });
}

async function pickFromSearch(bottle: Bottle) {
  fakeApi.respond("GET /bottles", createPage([bottle]));
  await fillField("Find a bottle", bottle.name);
  await advanceTime(1000);
  await pressButton(new RegExp(bottle.name));
}

async function expectSubmittedItems(expectedItems: object[]) {
  await pressButton(/^Submit/);
  expect(getSubmittedReports()).toMatchObject([{ items: expectedItems }]);
}

test("shows a match with its confidence and price", async () => {
  await renderReview();

  const card = getItemCard("Eagle Rare 10 Year");
  expect(card.getByText("97% sure")).toBeOnTheScreen();
  expect(card.getByLabelText("Price")).toHaveDisplayValue("44.99");
});

test("submits the toggles", async () => {
  await renderReview();

  fireEvent.press(screen.getByRole("checkbox", { name: "New arrival" }));
  fireEvent.press(screen.getByRole("checkbox", { name: "Rare" }));

  await expectSubmittedItems([{ isNewArrival: true, isRare: false }]);
});

describe("a low-confidence item", () => {
  test("makes Submit wait", async () => {
    await renderDetections(UNCERTAIN_WELLER);

    expect(screen.getByText("Check 1 bottle before you submit")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Submit 1 sighting" })).toBeDisabled();
  });

  test("is answered in one tap", async () => {
    await renderDetections(UNCERTAIN_WELLER);

    await pressButton("Full Proof");

    await expectSubmittedItems([{ bottleId: WELLER_FULL_PROOF.id, detectionIndex: 0 }]);
  });
});

test("corrects a match through the search", async () => {
  await renderReview();

  await pressButton(/^Eagle Rare 10 Year/);
  await pressButton("Other bottle");
  await pickFromSearch(BUFFALO_TRACE);

  await expectSubmittedItems([{ bottleId: BUFFALO_TRACE.id, priceCents: 4499, detectionIndex: 0 }]);
});

describe("Different size", () => {
  const route = `POST /bottles/${EAGLE_RARE.id}/sizes` as const;

  beforeEach(async () => {
    await renderReview();
    await pressButton(/^Eagle Rare 10 Year/);
    await pressButton("Different size");
  });

  test("reports the bottle of that size", async () => {
    const largeBottle = createBottle({ sizeMl: 1750 });
    fakeApi.respond(route, largeBottle);

    fireEvent.press(screen.getByRole("radio", { name: "1.75 L" }));
    await advanceTime(0);

    await expectSubmittedItems([{ bottleId: largeBottle.id }]);
  });

  test("takes a typed size", async () => {
    await fillField("Other size in mL", "500");
    await pressButton("Use size");

    expect(fakeApi.getRequests(route)).toMatchObject([{ body: { sizeMl: 500 } }]);
  });

  test("rejects an impossible size", async () => {
    await fillField("Other size in mL", "1.75");
    await pressButton("Use size");

    expect(screen.getByText("Enter 20 to 6000")).toBeOnTheScreen();
  });

  test("shows a failed request", async () => {
    fakeApi.disconnect(route);

    fireEvent.press(screen.getByRole("radio", { name: "1 L" }));

    expect(await screen.findByText(/^Can't reach Bluetick/)).toBeOnTheScreen();
  });
});

test("opens Create bottle with the text of a label that is not in the catalog", async () => {
  await renderDetections(
    createDetection({ label: "Copper Hollow Rye", confidence: 0, candidates: [] }),
  );

  await pressButton("Create bottle");

  expect(screen.getByLabelText("Name on the label")).toHaveDisplayValue("Copper Hollow Rye");
});

describe("a removed item", () => {
  beforeEach(async () => {
    await renderDetections(createDetection(), createDetection({ candidates: [BUFFALO_TRACE] }));
    await pressButton("Remove Eagle Rare 10 Year");
  });

  test("is not submitted", async () => {
    await expectSubmittedItems([{ bottleId: BUFFALO_TRACE.id, detectionIndex: 1 }]);
  });

  test("loses its box, and the other box keeps its number", () => {
    expect(screen.queryByLabelText("Box 1")).toBeNull();
    expect(screen.getByLabelText("Box 2")).toBeOnTheScreen();
  });

  test("returns on Undo", async () => {
    await pressButton("Undo");

    await expectSubmittedItems([{ bottleId: EAGLE_RARE.id }, { bottleId: BUFFALO_TRACE.id }]);
  });
});

test("adds a missed bottle", async () => {
  await renderReview();

  await pressButton("Add a bottle");
  await pickFromSearch(BUFFALO_TRACE);

  await expectSubmittedItems([
    { bottleId: BUFFALO_TRACE.id, priceCents: null },
    { bottleId: EAGLE_RARE.id },
  ]);
});

test("offers no second bottle for a single-bottle photo", async () => {
  await renderReportTab();

  await takePhoto("Single bottle");

  expect(screen.getByText("Review 1 bottle")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Add a bottle" })).toBeNull();
});

test.each([
  [15, false],
  [16, true],
])(
  "with %d detections, the limit message is shown: %s",
  async (totalDetectionCount, isExpected) => {
    await renderReview({ analysis: createAnalysis([createDetection()], { totalDetectionCount }) });

    expect(screen.queryByText("Only 15 bottles per shelf photo") !== null).toBe(isExpected);
  },
);

test.each([
  ["analyzed", "No bottles recognized"],
  ["failed", "We couldn't read this photo"],
] as const)("explains an empty %s photo", async (state, expectedTitle) => {
  await renderReview({ analysis: createAnalysis([], { state }) });

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test.each(["analyzed", "failed"] as const)(
  "submits a manual pick for an empty %s photo",
  async (state) => {
    await renderReview({ analysis: createAnalysis([], { state }) });

    await pressButton("Pick the bottle");
    await pickFromSearch(BUFFALO_TRACE);

    await expectSubmittedItems([{ bottleId: BUFFALO_TRACE.id, detectionIndex: null }]);
  },
);

describe("a price far from the median", () => {
  beforeEach(async () => {
    const bottle = createBottle({ medianPriceCents: 4499 });
    await renderDetections(createDetection({ candidates: [bottle], priceCents: 44900 }));
  });

  test("is asked about before Submit", () => {
    expect(screen.getByText("Is $449 right?")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Submit 1 sighting" })).toBeDisabled();
  });

  test("is accepted once confirmed", async () => {
    await pressButton("Yes, it is");

    await expectSubmittedItems([{ priceCents: 44900 }]);
  });

  test("is not asked about in the middle of typing", async () => {
    await fillField("Price", "4");

    expect(screen.queryByText(/ right\?$/)).toBeNull();
  });
});
