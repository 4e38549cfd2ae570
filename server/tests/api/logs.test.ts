import { expect, test } from "vitest";
import { requestCode, verifyCode } from "../support/actions";
import { createTestUser } from "../support/factories";
import { server } from "../support/test-server";

test("logs a sign-in without its e-mail, code or token", async () => {
  const code = await requestCode("hunter@example.com");

  const { body } = await verifyCode("hunter@example.com", code);

  const logText = server.logLines.join("");
  expect(logText).toContain('"route":"/auth/verify"');
  expect(logText).not.toMatch(new RegExp(`hunter@|\\b${code}\\b|${body.sessionToken}`));
});

test.each([
  ["/stores?lat=38.254321&lng=-85.75", "/stores"],
  ["/zip-codes/40202", "/zip-codes/:zipCode"],
])("logs %s as its route alone", async (path, route) => {
  await (await createTestUser()).get(path);

  expect(JSON.parse(server.logLines.join(""))).toEqual({
    level: 30,
    msg: "request",
    method: "GET",
    route,
    status: expect.any(Number),
    durationMs: expect.any(Number),
    time: expect.any(Number),
    pid: expect.any(Number),
    hostname: expect.any(String),
  });
});

test("logs a database error without the row's values", async () => {
  const user = await createTestUser({ email: "hunter@example.com" });
  const breakConstraint = server.database.updateTable("users").set({ radiusMi: 0 });
  server.pushSender.register = async () => void (await breakConstraint.execute());

  await user.put("/me/push-token", { token: "ios:abc" });

  const logText = server.logLines.join("");
  expect(logText).toContain("violates check constraint");
  expect(logText).not.toContain("hunter@");
});
