import { createHash } from "node:crypto";
import { expect, onTestFinished, test } from "vitest";
import { startSmtpInbox } from "../../dev/smtp-inbox";
import { createSmtpMailer } from "../../src/adapters/mailer";
import { repeatConcurrently, requestCode, verifyCode } from "../support/actions";
import { createApiClient } from "../support/api-client";
import { createTestUser } from "../support/factories";
import { server } from "../support/test-server";

const EMAIL = "hunter@example.com";

function getWrongCode(code: string) {
  return code === "000000" ? "000001" : "000000";
}

test("delivers a working code over SMTP", async () => {
  const inbox = await startSmtpInbox();
  onTestFinished(inbox.close);
  server.context.mailer = createSmtpMailer(inbox.url, "codes@bluetick.example");

  await createApiClient().post("/auth/code", { email: EMAIL });

  const response = await verifyCode(EMAIL, inbox.codesByEmail.get(EMAIL) ?? "");
  expect(response.status).toBe(200);
});

test("reports an SMTP server that is down", async () => {
  const inbox = await startSmtpInbox();
  await inbox.close();
  server.context.mailer = createSmtpMailer(inbox.url, "codes@bluetick.example");

  const response = await createApiClient().post("/auth/code", { email: EMAIL });

  expect(response.body.error.code).toBe("mail_unavailable");
});

test("keeps the delivered code when a second one cannot be sent", async () => {
  const code = await requestCode(EMAIL);
  server.context.mailer.sendMail = () => Promise.reject(new Error("the SMTP server is down"));

  await createApiClient().post("/auth/code", { email: EMAIL });

  expect((await verifyCode(EMAIL, code)).status).toBe(200);
});

test("returns no user for a new e-mail", async () => {
  const response = await verifyCode(EMAIL, await requestCode(EMAIL));

  expect(response.body).toEqual({ sessionToken: expect.any(String), user: null });
});

test("returns the account of an e-mail typed with spaces and capitals", async () => {
  const user = await createTestUser({ email: EMAIL });

  const response = await verifyCode(
    " Hunter@Example.COM ",
    await requestCode("HUNTER@example.com"),
  );

  expect(response.body.user.id).toBe(user.id);
});

test("accepts a pasted code with a space", async () => {
  const code = await requestCode(EMAIL);

  const response = await verifyCode(EMAIL, `${code.slice(0, 3)} ${code.slice(3)}`);

  expect(response.status).toBe(200);
});

test("sends no mail to an address with a line break", async () => {
  await createApiClient().post("/auth/code", { email: `${EMAIL}\r\nBcc: other@example.com` });

  expect(server.mails).toEqual([]);
});

test("rejects a wrong code", async () => {
  const response = await verifyCode(EMAIL, getWrongCode(await requestCode(EMAIL)));

  expect(response.body.error.code).toBe("code_incorrect");
});

test.each([
  [599, undefined],
  [600, "code_expired"],
])("after %i seconds, a code gives the error %s", async (seconds, expectedCode) => {
  const code = await requestCode(EMAIL);
  server.clock.advanceTime({ seconds });

  expect((await verifyCode(EMAIL, code)).body.error?.code).toBe(expectedCode);
});

test.each([
  [4, undefined],
  [5, "too_many_attempts"],
])(
  "after %i wrong attempts, the right code gives the error %s",
  async (attemptCount, expectedCode) => {
    const code = await requestCode(EMAIL);
    await repeatConcurrently(attemptCount, () => verifyCode(EMAIL, getWrongCode(code)));

    expect((await verifyCode(EMAIL, code)).body.error?.code).toBe(expectedCode);
  },
);

test("gives one session for a code that is sent four times at once", async () => {
  const code = await requestCode(EMAIL);

  const responses = await repeatConcurrently(4, () => verifyCode(EMAIL, code));

  expect(responses.filter((response) => response.status === 200)).toHaveLength(1);
});

test("accepts a new code after too many attempts", async () => {
  const code = await requestCode(EMAIL);
  await repeatConcurrently(6, () => verifyCode(EMAIL, getWrongCode(code)));

  expect((await verifyCode(EMAIL, await requestCode(EMAIL))).status).toBe(200);
});

test("stores a code under a key that only the server's secret verifies", async () => {
  const code = await requestCode(EMAIL);
  server.context.authSecret = "another-secret";

  expect((await verifyCode(EMAIL, code)).status).toBe(400);
});

test("stores a session token as its SHA-256 hash", async () => {
  const { sessionToken } = await createTestUser();

  const sessions = await server.database.selectFrom("sessions").select("tokenHash").execute();

  expect(sessions).toEqual([{ tokenHash: createHash("sha256").update(sessionToken).digest() }]);
});

test("ends the session at sign-out", async () => {
  const user = await createTestUser();

  await user.delete("/auth/session");

  expect((await user.get("/me")).status).toBe(401);
});
