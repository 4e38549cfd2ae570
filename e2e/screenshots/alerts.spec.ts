import { subMinutes } from "date-fns/subMinutes";
import { createHuntItem, listAlerts, updateMe } from "@/lib/api/generated";
import { findBottle } from "../support/catalog";
import { moveNorth } from "../support/coordinates";
import { expect, test } from "../support/fixtures";
import { createLongNameSighting } from "../support/long-name-sighting";
import { API_URL } from "../support/settings";
import { confirmSighting } from "../support/sighting-steps";

const SIGHTINGS = [
  {
    query: "weller full proof",
    name: "Depot Wine & Spirits",
    priceCents: 6499,
    ageMinutes: 2900,
    goneCount: 2,
  },
  { query: "fortaleza reposado", name: "Riverside Liquors", priceCents: 7499, ageMinutes: 2890 },
  {
    query: "weller antique 107",
    name: "Highland Bottle Shop",
    priceCents: 5999,
    ageMinutes: 190,
    isNewArrival: true,
  },
  { query: "eagle rare 10", name: "Oak Street Spirits", priceCents: 4499, ageMinutes: 25 },
];

test("alerts", async ({ api, app, page, origin, capture }) => {
  const user = await api.createUser();
  const { client } = user;
  for (const [index, { query, name, ageMinutes, goneCount = 0, ...item }] of SIGHTINGS.entries()) {
    const { id: bottleId } = await findBottle(user, query);
    await createHuntItem({ client, body: { bottleId } });
    const store = await api.createStore({ name, ...moveNorth(origin, 8000 - index * 2000) });
    const takenAt = subMinutes(new Date(), ageMinutes);
    const sightingId = await api.createSighting({ bottleId, ...item }, { store, takenAt });
    await expect.poll(() => api.getPushes(user.id)).toHaveLength(index + 1);
    for (let count = 0; count < goneCount; count++) {
      await confirmSighting(await api.createUser(), sightingId, store, "gone");
    }
  }
  // The server dates an alert at delivery, so earlier days need an edited response.
  const { data } = await listAlerts({ client });
  const items = data.items.map((alert, index) => ({
    ...alert,
    sentAt: alert.sighting.takenAt,
    readAt: index < 2 ? null : alert.sentAt,
  }));
  await page.route(`${API_URL}/alerts*`, (route) =>
    route.fulfill({ json: { ...data, items, unreadCount: 2 } }),
  );

  await app.open({ user, path: "/alerts" });
  await expect(page.getByText("2 unread")).toBeVisible();
  await capture("alerts/unread", { includeSmall: true });

  await app.updateDevice({ notificationPermission: "blocked" });
  await expect(page.getByText("Notifications are off")).toBeVisible();
  await capture("alerts/notifications-denied", { includeSmall: true });

  await app.updateDevice({ notificationPermission: "granted", isOnline: false });
  await expect(page.getByText("Offline")).toBeVisible();
  await capture("alerts/offline");
});

test("no alerts", async ({ api, app, page, capture }) => {
  const user = await api.createUser();
  await app.open({ user, path: "/alerts" });
  await expect(page.getByText("No alerts yet")).toBeVisible();
  await capture("alerts/empty", { includeSmall: true });

  await updateMe({ client: user.client, body: { alertsOn: false } });
  await page.reload();
  await expect(page.getByText("Alerts are off")).toBeVisible();
  await capture("alerts/off");
});

test("alerts with long names", async ({ api, app, page, origin, capture }) => {
  const user = await api.createUser();
  const { bottle, sightingId } = await createLongNameSighting(api);
  await createHuntItem({ client: user.client, body: { bottleId: bottle.id } });
  await confirmSighting(await api.createUser(), sightingId, origin);
  await expect.poll(() => api.getPushes(user.id)).toHaveLength(1);
  await app.open({ user, path: "/alerts" });
  await expect(page.getByText("1 unread")).toBeVisible();
  await capture("alerts/long-names", { includeSmall: true });
});
