import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { getUploadQueue } from "@/lib/upload-queue/upload-queue";

import { DEFAULT_POSITION } from "../../../dev/adapters/fake-device";
import { createHuntItem, createHuntItemPage, createUser } from "../support/factories";
import { fakeApi } from "../support/fake-api";
import { pressButton } from "../support/interactions";
import { advanceTime, renderApp } from "../support/render-app";
import { completeSignIn, submitBirthDate } from "../support/sign-in-steps";

const CACHE_SAVE_DELAY_MS = 3000;

/** Signs in a user who has a cached hunt list and one photo that could not be uploaded. */
async function renderAppWithData() {
  const user = createUser();
  fakeApi.respond("GET /hunt-items", createHuntItemPage([createHuntItem()]));
  fakeApi.disconnect("POST /photos");
  const app = await renderApp({ user, device: { nextPhotoUri: "file:///cache/photo.jpg" } });
  const queue = getUploadQueue(user.id, app.adapters);
  await act(() =>
    queue.capturePhoto({ mode: "shelf", position: DEFAULT_POSITION, suggestedBottleId: null }),
  );
  await advanceTime(CACHE_SAVE_DELAY_MS);
  return { ...app, user };
}

async function openSignOutDialog() {
  await pressButton("Profile");
  await pressButton(/^Sign out/);
}

async function switchAccount() {
  await openSignOutDialog();
  await pressButton("Sign out anyway");
  fakeApi.stall("GET /hunt-items");
  await submitBirthDate();
  await completeSignIn(createUser({ handle: "second_hunter" }));
}

test("starts offline with the cached hunt list and the Offline banner", async () => {
  const { device, restartApp } = await renderAppWithData();

  act(() => device.update({ isOnline: false }));
  await restartApp();

  expect(await screen.findByText("Eagle Rare 10 Year")).toBeOnTheScreen();
  expect(screen.getByText("Offline")).toBeOnTheScreen();
});

test("stays signed in when the server is unreachable", async () => {
  const { restartApp } = await renderApp();

  fakeApi.disconnect("GET /me");
  await restartApp();

  expect(await screen.findByText("Your hunt")).toBeOnTheScreen();
});

test("deletes a token that survived a reinstall and shows the age gate", async () => {
  const { device } = await renderApp({
    user: null,
    device: { secureItems: { "session-token": "old-token" } },
  });

  expect(await screen.findByText("When were you born?")).toBeOnTheScreen();
  expect(device.getState().secureItems).toEqual({});
});

describe("sign-out", () => {
  test("warns about an unsent photo", async () => {
    await renderAppWithData();

    await openSignOutDialog();

    expect(screen.getByText(/^Signing out deletes 1 unsent photo/)).toBeOnTheScreen();
  });

  test("ends the session on the server", async () => {
    await renderApp();

    await openSignOutDialog();
    await pressButton("Yes, sign out");

    expect(fakeApi.getRequests("DELETE /auth/session")).toHaveLength(1);
  });

  test("deletes the token while offline too", async () => {
    const { device } = await renderApp({ device: { isOnline: false } });

    await openSignOutDialog();
    await pressButton("Yes, sign out");

    expect(device.getState().secureItems).toEqual({});
  });

  test("deletes the stored user and cache", async () => {
    await renderAppWithData();

    await openSignOutDialog();
    await pressButton("Sign out anyway");
    await advanceTime(CACHE_SAVE_DELAY_MS);

    expect((await AsyncStorage.getAllKeys()).join()).not.toMatch(/session-user|query-cache/);
  });

  test("shows the next account nothing of the previous one after an offline restart", async () => {
    const { device, restartApp } = await renderAppWithData();
    await switchAccount();

    act(() => device.update({ isOnline: false }));
    await restartApp();

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(screen.queryByText("Eagle Rare 10 Year")).toBeNull();
  });

  test("uploads no photo of the previous account as the next one", async () => {
    await renderAppWithData();

    await switchAccount();
    await advanceTime(60_000);

    expect(fakeApi.getRequests("POST /photos")).toMatchObject([
      { authorization: "Bearer test-token" },
    ]);
  });
});

describe("a revoked session", () => {
  async function revokeSession() {
    const app = await renderAppWithData();
    fakeApi.reject("GET /me", 401, { code: "unauthorized", message: "Please sign in again." });
    await app.restartApp();
    return app;
  }

  test("leads to Sign in", async () => {
    await revokeSession();

    expect(await screen.findByText(/^You were signed out/)).toBeOnTheScreen();
  });

  test("keeps the upload queue", async () => {
    const { user } = await revokeSession();

    await completeSignIn(user);
    await pressButton("Profile");

    expect(await screen.findByText("1 photo waiting")).toBeOnTheScreen();
  });

  test("does not let a new e-mail skip the age gate", async () => {
    await revokeSession();

    await completeSignIn(null);

    expect(await screen.findByText("When were you born?")).toBeOnTheScreen();
  });
});

describe("a suspension", () => {
  test("is explained as soon as a request is rejected for it", async () => {
    await renderApp();
    fakeApi.stall("GET /me");
    fakeApi.reject("GET /me/sightings", 403, { code: "account_suspended", message: "Suspended." });

    await pressButton("Profile");

    expect(await screen.findByText("Your account is suspended")).toBeOnTheScreen();
  });

  test("ends when the server no longer reports it", async () => {
    const user = createUser({ isSuspended: true });
    const { restartApp } = await renderApp({ user });

    fakeApi.respond("GET /me", { ...user, isSuspended: false });
    await restartApp();

    expect(await screen.findByText("Your hunt")).toBeOnTheScreen();
  });
});

test("offers a way back from an unknown link", async () => {
  await renderApp({ path: "/no-such-route" });

  await pressButton("Back to your hunt");

  expect(await screen.findByText("Your hunt")).toBeOnTheScreen();
});

describe("a screen that throws", () => {
  async function crashScreen() {
    jest.spyOn(console, "error").mockImplementation();
    fakeApi.respond("GET /me/sightings", { items: [{ id: "malformed" }], nextCursor: null });
    const app = await renderApp();
    act(() => router.push("/profile"));
    await screen.findByText("We lost the scent");
    return app;
  }

  afterEach(() => jest.mocked(console.error).mockRestore());

  test("is reported to the crash reporter", async () => {
    const { device } = await crashScreen();

    expect(device.getState().recordedErrors).toHaveLength(1);
  });

  test("offers a way back to Hunt", async () => {
    const { getPathname } = await crashScreen();

    await pressButton("Back to Bluetick");

    expect(await screen.findByText("Your hunt")).toBeOnTheScreen();
    expect(getPathname()).toBe("/");
  });

  test("offers a way back when a deep link opened it", async () => {
    const { restartApp } = await crashScreen();
    await restartApp("/profile");

    await pressButton("Back to Bluetick");

    expect(await screen.findByText("Your hunt")).toBeOnTheScreen();
  });

  test("is not rendered again from the cached data that made it throw", async () => {
    const { restartApp } = await crashScreen();
    fakeApi.respond("GET /hunt-items", {
      ...createHuntItemPage([]),
      items: [{ ...createHuntItem(), bottle: null }],
      huntingCount: 1,
    });
    await restartApp();
    await screen.findByText("We lost the scent");

    fakeApi.respond("GET /hunt-items", createHuntItemPage([createHuntItem()]));
    await pressButton("Back to Bluetick");

    expect(await screen.findByText("Eagle Rare 10 Year")).toBeOnTheScreen();
  });
});
