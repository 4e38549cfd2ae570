import { Platform } from "react-native";

import { createNotifications } from "@/adapters/native/notifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
const expoNotifications = jest.requireMock("expo-notifications");

function createResponse(data: object) {
  return { notification: { request: { content: { data } } } };
}

beforeEach(() => jest.resetAllMocks());

test("displays a notification while the app is in the foreground", async () => {
  createNotifications();

  const [handler] = expoNotifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test("has a channel before the permission prompt, on Android only", async () => {
  let channelCount;
  expoNotifications.requestPermissionsAsync.mockImplementation(async () => {
    channelCount = expoNotifications.setNotificationChannelAsync.mock.calls.length;
    return { status: "granted" };
  });

  await createNotifications().requestPermission();

  expect(channelCount).toBe(Platform.select({ android: 1, ios: 0 }));
});

test("prefixes the push token with its platform", async () => {
  expoNotifications.getDevicePushTokenAsync.mockResolvedValue({ type: "ios", data: "a1b2" });

  expect(await createNotifications().getPushToken()).toBe("ios:a1b2");
});

test("has no push token in a build without Firebase", async () => {
  expoNotifications.getDevicePushTokenAsync.mockRejectedValue(new Error("No FirebaseApp"));

  expect(await createNotifications().getPushToken()).toBeNull();
});

test("shows a notification at once, in the alerts channel, with its sighting id", async () => {
  await createNotifications().show({ title: "Eagle Rare", body: "$44.99", sightingId: "s1" });

  expect(expoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "s1",
    content: { title: "Eagle Rare", body: "$44.99", sound: true, data: { sightingId: "s1" } },
    trigger: { channelId: "alerts" },
  });
});

test("delivers the tap that launched the app to one subscriber only", () => {
  const { clearLastNotificationResponse, getLastNotificationResponse } = expoNotifications;
  getLastNotificationResponse.mockReturnValue(createResponse({ sightingId: "s1" }));
  clearLastNotificationResponse.mockImplementation(() =>
    getLastNotificationResponse.mockReturnValue(null),
  );
  const notifications = createNotifications();
  const listener = jest.fn();

  notifications.subscribeToTaps(listener);
  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([["s1"]]);
});

test.each([
  [{ sightingId: "s2" }, [["s2"]]],
  [{ sightingId: 2 }, []],
  [{}, []],
])("for a tap with data %j, the listener's calls are %j", (data, expectedCalls) => {
  const listener = jest.fn();
  createNotifications().subscribeToTaps(listener);

  expoNotifications.addNotificationResponseReceivedListener.mock.lastCall[0](createResponse(data));

  expect(listener.mock.calls).toEqual(expectedCalls);
});
