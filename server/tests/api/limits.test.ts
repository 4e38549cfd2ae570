import { randomUUID } from "node:crypto";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { repeatConcurrently } from "../support/actions";
import { createApiClient } from "../support/api-client";
import { createTestUser, uploadTestPhoto, type TestUser } from "../support/factories";
import { server } from "../support/test-server";

function requestCodeFrom(
  options: Parameters<typeof createApiClient>[0],
  email = `${randomUUID()}@example.com`,
) {
  return createApiClient(options).post("/auth/code", { email });
}

function scanEmptyFile(user: TestUser) {
  const form = new FormData();
  form.set("file", new File([], "barcode.jpg"));
  return user.post("/barcode-scans", form);
}

function countRateLimited(responses: { status: number }[]) {
  return responses.filter((response) => response.status === 429).length;
}

describe("sign-in codes", () => {
  test("are limited to 5 an hour for an e-mail", async () => {
    const responses = await repeatConcurrently(6, (index) =>
      requestCodeFrom({ remoteAddress: `192.0.2.${index}` }, "hunter@example.com"),
    );

    expect(countRateLimited(responses)).toBe(1);
  });

  test("are allowed again after an hour", async () => {
    await repeatConcurrently(6, () => requestCodeFrom({}, "hunter@example.com"));
    vi.setSystemTime(Date.now() + 3_600_001);
    onTestFinished(() => void vi.useRealTimers());

    expect((await requestCodeFrom({}, "hunter@example.com")).status).toBe(204);
  });

  test.each([
    [0, "192.0.2.INDEX", 1],
    [1, "192.0.2.INDEX", 0],
    [1, "192.0.2.INDEX, 198.51.100.1", 1],
  ])(
    "behind %i proxies, 101 requests forwarded for %s have %i rejections",
    async (proxyCount, header, expectedCount) => {
      server.context.trustedProxyCount = proxyCount;

      const responses = await repeatConcurrently(101, (index) =>
        requestCodeFrom({ headers: { "X-Forwarded-For": header.replace("INDEX", String(index)) } }),
      );

      expect(countRateLimited(responses)).toBe(expectedCount);
    },
  );
});

test.each([
  [
    "photos",
    300,
    (user: TestUser) => uploadTestPhoto(user, { image: Buffer.from("not an image") }),
  ],
  [
    "flags",
    60,
    (user: TestUser) => user.post(`/sightings/${randomUUID()}/flags`, { reason: "fake" }),
  ],
  [
    "bottles",
    60,
    (user: TestUser) =>
      user.post("/bottles", { name: "Copper Hollow", brand: "Copper Hollow", category: "rye" }),
  ],
  [
    "barcodes",
    60,
    (user: TestUser) => user.post(`/bottles/${randomUUID()}/barcodes`, { upc: "012345678905" }),
  ],
  ["barcode scans", 300, scanEmptyFile],
  [
    "typed stores",
    60,
    (user: TestUser) =>
      user.post("/reports", {
        photoId: randomUUID(),
        storeName: "Corner Cask",
        items: [{ bottleId: randomUUID() }],
      }),
  ],
])("limits a user's %s to %i an hour", async (_name, limit, sendRequest) => {
  const user = await createTestUser();

  expect(countRateLimited(await repeatConcurrently(limit + 1, () => sendRequest(user)))).toBe(1);
});

test("rejects a JSON body over 16 KB", async () => {
  const response = await createApiClient().post("/auth/code", { email: "a".repeat(16 * 1024) });

  expect(response.body.error.code).toBe("payload_too_large");
});

test.each([
  [100, 200],
  [101, 400],
])("a search of %i characters gets status %i", async (length, expectedStatus) => {
  const user = await createTestUser();

  expect((await user.get(`/bottles?query=${"a".repeat(length)}`)).status).toBe(expectedStatus);
});

test.each([
  ["/me", "PATCH", "application/json"],
  ["/photos", "POST", "multipart/form-data; boundary=x"],
  ["/reports", "POST", "text/plain"],
])("gives a typed error for an unparsable body to %s", async (path, method, contentType) => {
  const { sessionToken } = await createTestUser();
  const headers = { Authorization: `Bearer ${sessionToken}`, "Content-Type": contentType };

  const response = await server.app.request(path, { method, headers, body: "{" });

  expect(await response.json()).toMatchObject({ error: { code: "invalid_input" } });
});

test("gives a typed error for deeply nested JSON", async () => {
  const response = await server.app.request("/auth/code", {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: `{"email":${"[".repeat(8000)}${"]".repeat(8000)}}`,
  });

  expect(await response.json()).toMatchObject({ error: { code: "invalid_input" } });
});

test("does not read the body of an upload without a session", async () => {
  const request = new Request("http://localhost/photos", { method: "POST", body: new FormData() });

  await server.app.request(request);

  expect(request.bodyUsed).toBe(false);
});

test.each(["/photos", "/barcode-scans"])("rejects a 21 MB body to %s", async (path) => {
  const form = new FormData();
  form.set("padding", new Blob([new Uint8Array(21 * 1024 * 1024)]));

  const response = await (await createTestUser()).post(path, form);

  expect(response.body.error.code).toBe("photo_too_large");
});

test.each([
  [100, 200],
  [101, 400],
])("a page of %i items gets status %i", async (limit, expectedStatus) => {
  const user = await createTestUser();

  expect((await user.get(`/stores?limit=${limit}`)).status).toBe(expectedStatus);
});
