import { screen } from "@testing-library/react-native";

import { createUser } from "../support/factories";
import { fakeApi } from "../support/fake-api";
import { fillField, pressButton } from "../support/interactions";
import { advanceTime, renderApp } from "../support/render-app";
import { completeSignIn, submitBirthDate, submitEmail } from "../support/sign-in-steps";

beforeEach(async () => {
  fakeApi.respond("POST /auth/code");
  await renderApp({ user: null });
  await submitBirthDate();
});

test("takes a returning user straight to Hunt", async () => {
  await completeSignIn(createUser());

  expect(await screen.findByText("Your hunt")).toBeOnTheScreen();
});

describe("the e-mail step", () => {
  test("trims and lower-cases the address", async () => {
    await submitEmail(" Hunter@Example.COM ");

    expect(fakeApi.getRequests("POST /auth/code")).toMatchObject([
      { body: { email: "hunter@example.com" } },
    ]);
  });

  test("rejects a malformed address", async () => {
    await submitEmail("hunter@");

    expect(await screen.findByText(/^Enter an e-mail address/)).toBeOnTheScreen();
  });

  test("sends one request for two presses", async () => {
    fakeApi.stall("POST /auth/code");

    await submitEmail();
    await pressButton("Send code");

    expect(fakeApi.getRequests("POST /auth/code")).toHaveLength(1);
  });

  test("retries after the server was unreachable", async () => {
    fakeApi.disconnect("POST /auth/code");
    await submitEmail();

    fakeApi.respond("POST /auth/code");
    await pressButton("Retry");

    expect(await screen.findByText("Enter your code")).toBeOnTheScreen();
  });
});

describe("the code step", () => {
  beforeEach(() => submitEmail());

  test("submits a pasted code without its space", async () => {
    await fillField("Six-digit code", "123 456");

    expect(fakeApi.getRequests("POST /auth/verify")).toMatchObject([{ body: { code: "123456" } }]);
  });

  test("offers one-time-code autofill", async () => {
    expect(await screen.findByLabelText("Six-digit code")).toHaveProp(
      "autoComplete",
      "one-time-code",
    );
  });

  test("shows why a code was rejected", async () => {
    fakeApi.reject("POST /auth/verify", 400, {
      code: "code_incorrect",
      message: "That code isn't right.",
    });

    await fillField("Six-digit code", "123456");

    expect(await screen.findByText("That code isn't right.")).toBeOnTheScreen();
  });

  test("starts a new code with a digit that is typed after a rejected one", async () => {
    fakeApi.reject("POST /auth/verify", 400, {
      code: "code_incorrect",
      message: "That code isn't right.",
    });
    await fillField("Six-digit code", "123456");

    await fillField("Six-digit code", "1234569");

    expect(screen.getByLabelText("Six-digit code")).toHaveDisplayValue("9");
  });

  test.each(["code_expired", "too_many_attempts"] as const)(
    "sends a new code at once after %s",
    async (code) => {
      fakeApi.reject("POST /auth/verify", 400, { code, message: "Ask for a new code." });
      await fillField("Six-digit code", "123456");

      await pressButton("Send a new code");

      expect(await screen.findByText("A new code is on its way.")).toBeOnTheScreen();
    },
  );

  test("retries the same code after the server was unreachable", async () => {
    fakeApi.disconnect("POST /auth/verify");
    await fillField("Six-digit code", "123456");

    await pressButton("Retry");

    expect(fakeApi.getRequests("POST /auth/verify")[1]?.body).toMatchObject({ code: "123456" });
  });

  test("disables resending during the countdown", async () => {
    await advanceTime(10_000);

    expect(screen.getByRole("button", { name: "Send a new code in 20 s" })).toBeDisabled();
  });

  test("enables resending after 30 seconds", async () => {
    await advanceTime(30_000);

    expect(screen.getByRole("button", { name: "Send a new code" })).toBeEnabled();
  });

  test("keeps the address when the user goes back", async () => {
    await pressButton("Back");

    expect(screen.getByLabelText("E-mail")).toHaveDisplayValue("hunter@example.com");
  });
});

describe("the handle step", () => {
  async function submitHandle(handle = "rye_guy") {
    await fillField("Handle", handle);
    await pressButton("Continue");
  }

  beforeEach(() => completeSignIn(null));

  test("shows the community rules", async () => {
    expect(await screen.findByText("No reselling, listings or contact details.")).toBeOnTheScreen();
  });

  test("creates the account with the birth date of the age gate", async () => {
    await submitHandle();

    expect(fakeApi.getRequests("POST /me")).toMatchObject([
      { authorization: "Bearer new-token", body: { handle: "rye_guy", birthDate: "1988-04-17" } },
    ]);
  });

  test("leads to the location set-up", async () => {
    fakeApi.respond("POST /me", createUser({ homeLat: null, homeLng: null }));

    await submitHandle();

    expect(await screen.findByText("Hunt close to home")).toBeOnTheScreen();
  });

  test.each(["ab", "a".repeat(21), "rye guy"])("rejects the handle %s", async (handle) => {
    await submitHandle(handle);

    expect(await screen.findByRole("alert")).toHaveTextContent(
      "Use 3 to 20 letters, digits or underscores.",
    );
  });

  test.each([
    ["handle_taken", 409, "Rejected."],
    ["under_age", 403, "You must be 21 or older"],
    ["unauthorized", 401, /^You were signed out/],
  ] as const)("explains the rejection %s", async (code, status, expectedText) => {
    fakeApi.reject("POST /me", status, { code, message: "Rejected." });

    await submitHandle();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
