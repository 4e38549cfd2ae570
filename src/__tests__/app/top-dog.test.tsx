import { act, screen } from "@testing-library/react-native";
import { addHours } from "date-fns/addHours";
import type { Leaderboard } from "@/lib/api/generated";
import { createEntry, createLeaderboard, createOwnEntry } from "../support/leaderboard-factories";
import { fakeApi } from "../support/fake-api";
import { pressButton, pressControl, scrollToListEnd } from "../support/interactions";
import { renderApp } from "../support/render-app";

const PODIUM = [
  createEntry(1, "rickhouse_7", 538),
  createEntry(2, "peat_repeat", 412),
  createEntry(3, "agave_trail", 365),
];

function renderTopDog(leaderboard: Leaderboard) {
  fakeApi.respond("GET /leaderboard", leaderboard);
  return renderApp({ path: "/top-dog" });
}

describe("the ranking", () => {
  test("shows the leader on the podium", async () => {
    await renderTopDog(createLeaderboard(PODIUM));

    expect(await screen.findByLabelText("1st, rickhouse_7, 538 points")).toHaveTextContent(
      /538 pts/,
    );
  });

  test("lists the hunters after the podium", async () => {
    await renderTopDog(createLeaderboard([...PODIUM, createEntry(4, "high_rye", 290)]));

    expect(await screen.findByLabelText("4th, high_rye, 290 points")).toBeOnTheScreen();
  });

  test("shows the same rank for tied hunters on the podium", async () => {
    await renderTopDog(
      createLeaderboard([createEntry(1, "high_rye", 50), createEntry(1, "neat_pour", 50)]),
    );

    expect(await screen.findAllByText("1")).toHaveLength(2);
  });

  test("marks the vacant podium ranks when there are fewer than three hunters", async () => {
    await renderTopDog(createLeaderboard(PODIUM.slice(0, 1)));

    expect(await screen.findAllByText("Up for grabs")).toHaveLength(2);
  });

  test("loads the next page at the end of the list", async () => {
    fakeApi.respond("GET /leaderboard", ({ query }) =>
      query.cursor === "4"
        ? createLeaderboard([createEntry(5, "dusty_shelf", 244)])
        : { ...createLeaderboard([...PODIUM, createEntry(4, "high_rye", 290)]), nextCursor: "4" },
    );
    await renderApp({ path: "/top-dog" });

    await scrollToListEnd("high_rye");

    expect(await screen.findByLabelText("5th, dusty_shelf, 244 points")).toBeOnTheScreen();
  });

  test("opens Report from an empty leaderboard", async () => {
    const { getPathname } = await renderTopDog(createLeaderboard([], { points: 0 }));

    await pressButton("Report a find");

    expect(getPathname()).toBe("/report");
  });
});

describe("the user's own row", () => {
  test("is shown when the user is outside the loaded list", async () => {
    await renderTopDog(createLeaderboard(PODIUM));

    expect(
      await screen.findByLabelText("Your rank: 12th with 126 points. 9 points to 11th"),
    ).toBeOnTheScreen();
  });

  test("is highlighted in the list", async () => {
    await renderTopDog(createLeaderboard([...PODIUM, createOwnEntry(4, 126)]));

    expect(await screen.findByLabelText("4th, You, 126 points")).toHaveStyle({
      backgroundColor: "#FCEBCB",
    });
  });

  test("has no rank without points", async () => {
    await renderTopDog(createLeaderboard(PODIUM, { rank: 4, points: 0 }));

    expect(await screen.findByLabelText(/^Your rank: no points yet/)).not.toHaveTextContent(/4/);
  });
});

describe("the period and scope", () => {
  test("default to this week and nearby", async () => {
    await renderTopDog(createLeaderboard(PODIUM));
    await screen.findByText("rickhouse_7");

    expect(fakeApi.getLastQuery("GET /leaderboard")).toEqual({ period: "week", scope: "nearby" });
  });

  test.each([
    ["Month", "month"],
    ["All-time", "all"],
  ])("the %s tab requests period %s", async (label, expectedPeriod) => {
    await renderTopDog(createLeaderboard(PODIUM));

    await pressControl("tab", label);

    expect(fakeApi.getLastQuery("GET /leaderboard")).toEqual({
      period: expectedPeriod,
      scope: "nearby",
    });
  });

  test("the All chip requests every hunter", async () => {
    await renderTopDog(createLeaderboard(PODIUM));

    await pressControl("radio", "All");

    expect(fakeApi.getLastQuery("GET /leaderboard")).toEqual({ period: "week", scope: "all" });
  });

  test("the header says when the period ends", async () => {
    const periodEndsAt = addHours(new Date(), 60).toISOString();
    await renderTopDog({ ...createLeaderboard(PODIUM), periodEndsAt });

    expect(await screen.findByText("This week ends in 2 days")).toBeOnTheScreen();
  });
});

describe("a failed request", () => {
  test("can be retried", async () => {
    fakeApi.reject("GET /leaderboard", 400, { code: "invalid_input", message: "Try again." });
    await renderApp({ path: "/top-dog" });
    await screen.findByText("Try again.");
    fakeApi.respond("GET /leaderboard", createLeaderboard(PODIUM));

    await pressButton("Retry");

    expect(await screen.findByText("rickhouse_7")).toBeOnTheScreen();
  });
});

test("keeps the ranking under a banner while offline", async () => {
  const { device } = await renderTopDog(createLeaderboard(PODIUM));
  await screen.findByText("rickhouse_7");

  await act(async () => device.update({ isOnline: false }));

  expect(await screen.findByText("Offline")).toBeOnTheScreen();
  expect(screen.getByText("rickhouse_7")).toBeOnTheScreen();
});
