import * as SecureStore from "expo-secure-store";

import { secureStore } from "@/adapters/native/secure-store";

jest.mock("expo-secure-store", () => {
  const items = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlockThisDeviceOnly",
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) => items.set(key, value)),
    deleteItemAsync: async (key: string) => items.delete(key),
  };
});

test("returns a stored value", async () => {
  await secureStore.setItem("token", "secret");

  expect(await secureStore.getItem("token")).toBe("secret");
});

test("returns null for a removed value", async () => {
  await secureStore.setItem("token", "secret");

  await secureStore.removeItem("token");

  expect(await secureStore.getItem("token")).toBeNull();
});

test("stores values so that the background task can read them on a locked iPhone", async () => {
  await secureStore.setItem("token", "secret");

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith("token", "secret", {
    keychainAccessible: "afterFirstUnlockThisDeviceOnly",
  });
});
