import { act, fireEvent, screen } from "@testing-library/react-native";

import { fakeApi } from "../support/fake-api";
import { fillField, pressButton } from "../support/interactions";
import { advanceTime } from "../support/render-app";
import {
  BUFFALO_TRACE,
  createAnalysis,
  createDetection,
  EAGLE_RARE,
  WELLER_ANTIQUE,
} from "../support/review-factories";
import {
  getItemCard,
  getSubmittedReports,
  OAK_STREET,
  renderReportTab,
  renderReview,
} from "../support/review-steps";

const THREE_BOTTLES = createAnalysis(
  [EAGLE_RARE, BUFFALO_TRACE, WELLER_ANTIQUE].map((bottle) =>
    createDetection({ candidates: [bottle] }),
  ),
);

test("submits confident matches in one tap", async () => {
  await renderReview();

  await pressButton("Submit 1 sighting");

  expect(getSubmittedReports()).toEqual([
    {
      photoId: expect.any(String),
      storeId: OAK_STREET.id,
      items: [
        {
          bottleId: EAGLE_RARE.id,
          priceCents: 4499,
          isNewArrival: false,
          isRare: true,
          detectionIndex: 0,
        },
      ],
    },
  ]);
});

test("closes with thanks after a report", async () => {
  const { device, getPathname } = await renderReview();

  await pressButton("Submit 1 sighting");

  expect(getPathname()).toBe("/report");
  expect(device.getState().toasts).toEqual(["Thanks! You earned 15 points."]);
});

test("celebrates the points that a report earned", async () => {
  const { user } = await renderReview();
  fakeApi.respond("GET /me", { ...user, points: 15 });

  await pressButton("Submit 1 sighting");

  expect(await screen.findByText("+15", { includeHiddenElements: true })).toBeOnTheScreen();
});

test("cannot be submitted again while the request is pending", async () => {
  await renderReview();
  fakeApi.stall("POST /reports");

  await pressButton("Submit 1 sighting");

  expect(screen.getByRole("button", { name: "Submit 1 sighting" })).toBeDisabled();
});

describe("three items, the second priced $0.50", () => {
  async function setSecondPrice(priceText: string) {
    fireEvent.changeText(getItemCard("Buffalo Trace").getByLabelText("Price"), priceText);
    await advanceTime(1000);
  }

  beforeEach(async () => {
    await renderReview({ analysis: THREE_BOTTLES });
    await setSecondPrice("0.50");
    await pressButton("Submit 3 sightings");
  });

  test("shows the error on the second item and sends nothing", () => {
    expect(
      getItemCard("Buffalo Trace").getByText("Enter a price from $1 to $100,000"),
    ).toBeOnTheScreen();
    expect(getSubmittedReports()).toEqual([]);
  });

  test("reports three sightings from one photo after the correction", async () => {
    await setSecondPrice("27.99");
    await pressButton("Submit 3 sightings");

    expect(getSubmittedReports()).toMatchObject([
      { items: [{ priceCents: 4499 }, { priceCents: 2799 }, { priceCents: 4499 }] },
    ]);
    expect(fakeApi.getRequests("POST /photos")).toHaveLength(1);
  });
});

describe("when the server rejects the second item", () => {
  const message = "We couldn't find that bottle.";

  beforeEach(async () => {
    await renderReview({ analysis: THREE_BOTTLES });
    fakeApi.reject("POST /reports", 404, {
      code: "bottle_not_found",
      message,
      field: "items.1.bottleId",
    });
    await pressButton("Submit 3 sightings");
  });

  test("shows the reason on that item", () => {
    expect(getItemCard("Buffalo Trace").getByText(message)).toBeOnTheScreen();
  });

  test("the queue says that the report needs a fix", async () => {
    await pressButton("Close");

    expect(screen.getByText("Needs a fix")).toBeOnTheScreen();
  });
});

test("offline, the report waits in the queue for a connection", async () => {
  const { device } = await renderReview();
  act(() => device.update({ isOnline: false }));

  await pressButton("Submit 1 sighting");

  expect(screen.getByText("Report saved")).toBeOnTheScreen();
  expect(screen.getByText("Waiting for a connection")).toBeOnTheScreen();
});

test("edits survive a restart", async () => {
  const { restartApp } = await renderReview();
  await fillField("Price", "39.99");

  await restartApp("/report");
  await pressButton("Review");

  expect(screen.getByLabelText("Price")).toHaveDisplayValue("39.99");
});

test("Retake replaces the photo", async () => {
  const { getPathname } = await renderReview();
  const firstPathname = getPathname();

  await pressButton("Retake");
  await advanceTime(100);

  expect(getPathname()).not.toBe(firstPathname);
  await pressButton("Close");
  expect(screen.getAllByText("1 bottle found")).toHaveLength(1);
});

test("Discard closes Review and empties the queue", async () => {
  const { getPathname } = await renderReview();

  await pressButton("Discard photo");
  await pressButton("Yes, discard it");

  expect(getPathname()).toBe("/report");
  expect(screen.queryByText("Upload queue")).toBeNull();
});

test("explains a photo that is no longer queued", async () => {
  await renderReportTab({ path: "/review/unknown" });

  expect(await screen.findByText("Nothing to review")).toBeOnTheScreen();
});
