import { createConnectivity } from "@/adapters/native/connectivity";

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
const netInfo = jest.requireMock("@react-native-community/netinfo");

function emitState(isConnected: boolean | null, isInternetReachable: boolean | null) {
  netInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable });
}

test("tests reachability against the app's own server", () => {
  createConnectivity("https://api.bluetick.test");

  expect(netInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({ reachabilityUrl: "https://api.bluetick.test/health" }),
  );
});

test.each([
  [null, null, true],
  [true, null, true],
  [true, true, true],
  [true, false, false],
  [false, null, false],
])(
  "with isConnected %s and isInternetReachable %s, isOnline is %s",
  (isConnected, isReachable, expected) => {
    const connectivity = createConnectivity("https://api.bluetick.test");

    emitState(isConnected, isReachable);

    expect(connectivity.isOnline()).toBe(expected);
  },
);

test("notifies a listener of changes only", () => {
  const listener = jest.fn();
  createConnectivity("https://api.bluetick.test").subscribe(listener);

  emitState(true, true);
  emitState(false, false);
  emitState(true, false);
  emitState(true, true);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
