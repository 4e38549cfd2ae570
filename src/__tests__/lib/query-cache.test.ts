import AsyncStorage from "@react-native-async-storage/async-storage";

import { openAccountCache } from "@/lib/query-cache";

const SAVE_DELAY_MS = 3000;

jest.useFakeTimers();

async function openCache(userId = "first") {
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);
  return openAccountCache(userId, jest.fn());
}

async function getRestoredKeys(userId?: string) {
  const { queryClient } = await openCache(userId);
  return queryClient.getQueriesData({}).map(([queryKey]) => queryKey[0]);
}

test("restores an account's queries", async () => {
  (await openCache()).queryClient.setQueryData(["hunt-items"], ["Eagle Rare"]);

  expect((await openCache()).queryClient.getQueryData(["hunt-items"])).toEqual(["Eagle Rare"]);
});

test("restores nothing of another account", async () => {
  (await openCache("first")).queryClient.setQueryData(["hunt-items"], ["Eagle Rare"]);

  expect(await getRestoredKeys("second")).toEqual([]);
});

test("keeps the data of a query whose refetch failed", async () => {
  const { queryClient } = await openCache();
  queryClient.setQueryData(["alerts"], ["Weller"]);

  await queryClient.prefetchQuery({
    queryKey: ["alerts"],
    queryFn: () => Promise.reject(new Error("timeout")),
    staleTime: 0,
  });

  expect((await openCache()).queryClient.getQueryState(["alerts"])).toMatchObject({
    status: "success",
    data: ["Weller"],
  });
});

test("does not persist the device's own state", async () => {
  (await openCache()).queryClient.setQueryData(["device", "permission"], "granted");

  expect(await getRestoredKeys()).toEqual([]);
});

test("drops the oldest queries above one million characters", async () => {
  const { queryClient } = await openCache();

  ["oldest", "older", "newest"].forEach((key, index) => {
    queryClient.setQueryData([key], "x".repeat(400_000), { updatedAt: Date.now() + index });
  });

  expect(await getRestoredKeys()).toEqual(["newest", "older"]);
});

test("discards a cache of another version", async () => {
  (await openCache()).queryClient.setQueryData(["alerts"], ["Weller"]);
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);

  await AsyncStorage.mergeItem("query-cache:first", JSON.stringify({ buster: "0" }));

  expect(await getRestoredKeys()).toEqual([]);
});

test("clearCache also cancels a pending save", async () => {
  const { queryClient, clearCache } = await openCache();
  queryClient.setQueryData(["alerts"], ["Weller"]);

  await clearCache();
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
