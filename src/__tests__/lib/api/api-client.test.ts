import { onlineManager } from "@tanstack/react-query";
import axios from "axios";

import { createApiClient } from "@/lib/api/api-client";
import { getMe, getZipCode, listStores } from "@/lib/api/generated";

import { API_URL, fakeApi } from "../../support/fake-api";

function createTestClient() {
  axios.defaults.adapter = fakeApi.adapter;
  const [recordError, onSessionRejected] = [jest.fn(), jest.fn()];
  const client = createApiClient({
    apiUrl: API_URL,
    sessionToken: "secret",
    crashReporter: { recordError },
    onSessionRejected,
  });
  return { client, recordError, onSessionRejected };
}

afterEach(() => onlineManager.setOnline(true));

test("sends the session token as a bearer header", async () => {
  fakeApi.respond("GET /me");

  await getMe({ client: createTestClient().client });

  expect(fakeApi.getRequests("GET /me")).toMatchObject([{ authorization: "Bearer secret" }]);
});

test("gives every request a timeout", async () => {
  fakeApi.respond("GET /me");

  const response = await getMe({ client: createTestClient().client });

  expect(response.config.timeout).toBe(15_000);
});

test("throws the code, message and detail of a rejection", async () => {
  const error = { code: "forbidden", message: "Not for you.", detail: "role is hunter" } as const;
  fakeApi.reject("GET /me", 403, error);

  await expect(getMe({ client: createTestClient().client })).rejects.toMatchObject({
    code: "forbidden",
    message: "Not for you.",
    status: 403,
    body: { detail: "role is hunter" },
  });
});

test("throws a network error when no response arrives", async () => {
  fakeApi.disconnect("GET /me");

  await expect(getMe({ client: createTestClient().client })).rejects.toMatchObject({
    status: null,
    code: "unreachable",
  });
});

test("fails without a request while offline", async () => {
  onlineManager.setOnline(false);

  await expect(getMe({ client: createTestClient().client })).rejects.toMatchObject({
    code: "offline",
  });
  expect(fakeApi.getRequests("GET /me")).toEqual([]);
});

test("does not end the session after a server error", async () => {
  const { client, onSessionRejected } = createTestClient();
  fakeApi.reject("GET /me", 500, { code: "internal_error", message: "Try again." });

  await getMe({ client, throwOnError: false });

  expect(onSessionRejected).not.toHaveBeenCalled();
});

describe("the crash report of a failed request", () => {
  test("omits coordinates", async () => {
    const { client, recordError } = createTestClient();
    fakeApi.reject("GET /stores", 500, { code: "internal_error", message: "Try again." });

    await listStores({ client, query: { lat: 38.25, lng: -85.75 }, throwOnError: false });

    expect(recordError).toHaveBeenCalledWith(
      new Error("GET /stores failed with code internal_error and status 500"),
    );
  });

  test("omits path parameters", async () => {
    const { client, recordError } = createTestClient();
    fakeApi.disconnect("GET /zip-codes/40202");

    await getZipCode({ client, path: { zipCode: "40202" }, throwOnError: false });

    expect(recordError).toHaveBeenCalledWith(
      new Error("GET /zip-codes/{id} failed with code unreachable and status null"),
    );
  });

  test("is not sent for a rejection that the screen explains", async () => {
    const { client, recordError } = createTestClient();
    fakeApi.reject("GET /zip-codes/00000", 404, {
      code: "zip_code_not_found",
      message: "Unknown.",
    });

    await getZipCode({ client, path: { zipCode: "00000" }, throwOnError: false });

    expect(recordError).not.toHaveBeenCalled();
  });
});
