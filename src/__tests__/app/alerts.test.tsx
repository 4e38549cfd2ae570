import { act, screen } from "@testing-library/react-native";
import type { Alert } from "@/lib/api/generated";
import { createAlert, createAlertPage } from "../support/sighting-factories";
import { createSighting, createUser } from "../support/factories";
import { fakeApi } from "../support/fake-api";
import { pressButton } from "../support/interactions";
import "../support/list-layout";
import { advanceTime, renderApp, type RenderOptions } from "../support/render-app";

const UNREAD_ROW = { name: /^Unread, Eagle Rare/ };

function renderAlerts(alerts: Alert[], options?: RenderOptions) {
  fakeApi.respond("GET /alerts", createAlertPage(alerts));
  return renderApp({ path: "/alerts", ...options });
}

describe("the list", () => {
  test("marks only unread alerts", async () => {
    await renderAlerts([createAlert(), createAlert({ readAt: "2027-01-09T12:00:00.000Z" })]);

    expect(await screen.findAllByRole("button", UNREAD_ROW)).toHaveLength(1);
  });

  test("strikes through the price of a gone sighting", async () => {
    await renderAlerts([createAlert({ sighting: createSighting({ status: "gone" }) })]);

    expect(await screen.findByText("$44.99")).toHaveStyle({ textDecorationLine: "line-through" });
  });

  test("mounts only the rows around the viewport among 2,000 alerts", async () => {
    await renderAlerts(Array.from({ length: 2000 }, () => createAlert()));
    await screen.findByText("2000 unread");
    await advanceTime(1000);

    expect(screen.getAllByText("Eagle Rare 10 Year").length).toBeLessThan(15);
  });

  test("leads to Search when it is empty", async () => {
    const { getPathname } = await renderAlerts([]);

    await pressButton("Add a bottle");

    expect(getPathname()).toBe("/search");
  });
});

describe("marking read", () => {
  test("clears every dot before the server answers", async () => {
    fakeApi.stall("POST /alerts/read");
    await renderAlerts([createAlert(), createAlert()]);

    await pressButton("Mark all read");

    expect(screen.queryAllByRole("button", UNREAD_ROW)).toEqual([]);
  });

  test("restores the dots after a failure", async () => {
    const { device } = await renderAlerts([createAlert()]);
    await screen.findByText("1 unread");
    fakeApi.disconnect("POST /alerts/read");
    fakeApi.disconnect("GET /alerts");

    await pressButton("Mark all read");

    expect(device.getState().toasts).toEqual([
      "Can't reach Bluetick. Check your signal and try again.",
    ]);
    expect(screen.getByRole("button", UNREAD_ROW)).toBeOnTheScreen();
  });

  test("sends an alert opened offline after reconnecting", async () => {
    const { device } = await renderAlerts([
      createAlert({ sighting: createSighting({ id: "s1" }) }),
    ]);
    await screen.findByText("1 unread");
    act(() => device.update({ isOnline: false }));
    await pressButton(UNREAD_ROW.name);

    act(() => device.update({ isOnline: true }));
    await advanceTime(0);

    expect(fakeApi.getRequests("POST /alerts/read")).toMatchObject([
      { body: { sightingId: "s1" } },
    ]);
  });
});

describe("the settings notice", () => {
  test("opens Settings when notifications are blocked", async () => {
    const { device } = await renderAlerts([], { device: { notificationPermission: "blocked" } });

    await pressButton("Settings");

    expect(device.getState().settingsOpenCount).toBe(1);
  });

  test("asks for an undetermined notification permission", async () => {
    const { device } = await renderAlerts([], {
      device: { notificationPermission: "undetermined" },
    });

    await pressButton("Turn on");

    expect(device.getState().notificationPermission).toBe("granted");
  });

  test("turns alerts back on", async () => {
    const user = createUser({ alertsOn: false });
    fakeApi.respond("PATCH /me", { ...user, alertsOn: true });
    await renderAlerts([], { user });

    await pressButton("Turn on");

    expect(fakeApi.getRequests("PATCH /me")).toMatchObject([{ body: { alertsOn: true } }]);
  });
});
