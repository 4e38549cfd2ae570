import { expect, test } from "../support/fixtures";
import { createUniqueHandle } from "../support/handles";
import { API_URL } from "../support/settings";
import {
  signInByEmail,
  submitBirthDate,
  submitEmail,
  submitHandle,
} from "../support/sign-up-steps";

function createEmail() {
  return `${createUniqueHandle()}@example.com`;
}

test("age gate", async ({ app, capture, page }) => {
  await app.open();
  await page.getByText("When were you born?").waitFor();
  await capture("sign-up/welcome", { includeSmall: true });

  await submitBirthDate(page, "02", "30", "1988");
  await page.getByRole("alert").waitFor();
  await capture("sign-up/invalid-date");

  await submitBirthDate(page, "01", "01", String(new Date().getFullYear() - 20));
  await page.getByRole("heading", { name: "You must be 21 or older" }).waitFor();
  await capture("sign-up/under-21", { includeSmall: true });
});

test("e-mail", async ({ app, capture, page }) => {
  await app.open();
  await submitBirthDate(page);
  await page.getByLabel("E-mail").waitFor();
  await capture("sign-up/email", { includeSmall: true });

  await app.failRequests("/auth/code");
  await submitEmail(page, createEmail());
  await page.getByRole("alert").waitFor();
  await capture("sign-up/unreachable");

  await app.stallRequests("/auth/code");
  await page.getByRole("button", { name: "Retry" }).click();
  await capture("sign-up/sending");
});

test("code", async ({ app, capture, page }) => {
  const codeField = page.getByLabel("Six-digit code");
  await app.open();
  await submitBirthDate(page);
  await submitEmail(page, createEmail());
  await codeField.fill("481");
  await capture("sign-up/code", { includeSmall: true });

  await codeField.fill("481000");
  await page.getByRole("alert").waitFor();
  await capture("sign-up/wrong-code");

  for (const code of ["481001", "481002", "481003", "481004", "481005"]) {
    await codeField.fill("");
    await codeField.fill(code);
    await page.getByRole("alert").waitFor();
  }
  await expect(page.getByRole("alert")).toContainText("Too many");
  await capture("sign-up/too-many-attempts");

  const error = { code: "code_expired", message: "That code has expired. Ask for a new one." };
  await page.route(`${API_URL}/auth/verify`, (route) =>
    route.fulfill({ status: 400, json: { error } }),
  );
  await codeField.fill("481516");
  await page.getByText(error.message).waitFor();
  await capture("sign-up/expired-code");
});

test("handle", async ({ api, app, capture, page }) => {
  await app.open();
  await signInByEmail(page, api, createEmail());
  await page.getByLabel("Handle").waitFor();
  await capture("sign-up/handle", { includeSmall: true });

  await submitHandle(page, "rye guy!");
  await page.getByRole("alert").waitFor();
  await capture("sign-up/handle-invalid");

  await submitHandle(page, (await api.createUser()).handle);
  await page.getByText("That handle is taken").waitFor();
  await capture("sign-up/handle-taken");
});

test("location", async ({ api, app, capture, page }) => {
  await app.open({
    user: await api.createUser({ home: null }),
    device: { locationPermission: "blocked" },
  });
  await page.getByText("Hunt close to home").waitFor();
  await capture("sign-up/location", { includeSmall: true });

  await page.getByRole("button", { name: "Use my location" }).click();
  await page.getByText("Location is off").waitFor();
  await capture("sign-up/location-denied", { includeSmall: true });

  await page.getByLabel("Home ZIP code").fill("00000");
  await page.getByRole("alert").waitFor();
  await capture("sign-up/location-unknown-zip");

  await page.getByLabel("Home ZIP code").fill("40202");
  await page.getByText("Louisville, KY").waitFor();
  await capture("sign-up/location-zip");

  await app.updateDevice({ locationPermission: "granted" });
  await page.getByRole("button", { name: "Use my location" }).click();
  await page.getByText("Where you are now").waitFor();
  await capture("sign-up/location-granted");
});

test("revoked session", async ({ api, app, capture, page }) => {
  await app.open({ user: { ...(await api.createUser()), sessionToken: "revoked" } });
  await page.getByText("You were signed out").waitFor();
  await capture("sign-up/revoked");
});
