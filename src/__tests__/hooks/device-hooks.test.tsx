import { focusManager, QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook, waitFor } from "@testing-library/react-native";

import { AdaptersProvider } from "@/contexts/adapters-context";
import { useCameraPermission, useNotificationPrompt } from "@/hooks/use-permissions";
import { usePosition } from "@/hooks/use-position";
import { createQueryClient } from "@/lib/query-cache";

import { createFakeAdapters } from "../../../dev/adapters/fake-adapters";
import { createFakeDevice, type FakeDeviceState } from "../../../dev/adapters/fake-device";

async function renderOnDevice<Result>(useHook: () => Result, state: Partial<FakeDeviceState>) {
  jest.useFakeTimers();
  const adapters = createFakeAdapters(createFakeDevice(state));
  const queryClient = createQueryClient();
  const { result } = renderHook(useHook, {
    wrapper: ({ children }) => (
      <AdaptersProvider adapters={adapters}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </AdaptersProvider>
    ),
  });
  await act(() => jest.advanceTimersByTimeAsync(1));
  return { adapters, result };
}

test("a permission's status follows the answer to the prompt", async () => {
  const { result } = await renderOnDevice(useCameraPermission, {
    cameraPermission: "undetermined",
    permissionAnswer: "denied",
  });

  await act(() => result.current.requestPermission());

  await waitFor(() => expect(result.current.status).toBe("denied"));
});

test("a permission that was changed in Settings is read when the app returns", async () => {
  const { adapters, result } = await renderOnDevice(useCameraPermission, {
    cameraPermission: "blocked",
  });
  focusManager.setFocused(false);
  jest.spyOn(adapters.camera, "getPermission").mockResolvedValue("granted");

  focusManager.setFocused(true);

  await waitFor(() => expect(result.current.status).toBe("granted"));
});

test.each([
  ["undetermined", 1],
  ["denied", 1],
  ["blocked", 0],
  ["granted", 0],
] as const)(
  "a notification permission that is %s is requested %i times",
  async (status, expectedCount) => {
    const { adapters, result } = await renderOnDevice(useNotificationPrompt, {
      notificationPermission: status,
    });
    const requestPermission = jest.spyOn(adapters.notifications, "requestPermission");

    await act(async () => result.current());

    expect(requestPermission).toHaveBeenCalledTimes(expectedCount);
  },
);

test.each(["granted", "approximate"] as const)(
  "a position is read when location is %s",
  async (status) => {
    const { result } = await renderOnDevice(usePosition, { locationPermission: status });

    await waitFor(() =>
      expect(result.current.position).toMatchObject({ lat: 38.2527, lng: -85.7585 }),
    );
  },
);

test.each(["undetermined", "denied", "blocked"] as const)(
  "there is no position when location is %s",
  async (status) => {
    const { result } = await renderOnDevice(usePosition, { locationPermission: status });

    expect(result.current).toMatchObject({ position: null, isLoading: false });
  },
);
