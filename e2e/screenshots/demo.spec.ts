import { expect, test } from "../support/fixtures";
import { getButton, takePhoto } from "../support/report-steps";

test("the demo hunter's screens, as in the user guide", async ({ api, app, page, capture }) => {
  await app.open({ user: await api.getDemoUser() });
  const huntRow = getButton(page, /^Eagle Rare 10 Year,/);
  await expect(huntRow).toBeVisible();
  await capture("demo/hunt");

  await huntRow.click();
  await expect(page.getByLabel("Map of the nearest stores")).toBeVisible();
  await capture("demo/bottle");

  await getButton(page, /^Oak Street Spirits/)
    .first()
    .click();
  await expect(page.getByRole("img", { name: "Box around" })).toBeVisible();
  await capture("demo/sighting");

  await page.getByRole("tab", { name: "Alerts" }).click();
  await expect(page.getByText("Mark all read")).toBeVisible();
  await capture("demo/alerts");

  await page.getByRole("tab", { name: "Report" }).click();
  await expect(page.getByText("You're at Oak Street Spirits")).toBeVisible();
  await capture("demo/report");

  await takePhoto(app, "shelf");
  await getButton(page, "Antique 107").click();
  await expect(getButton(page, "Submit 4 sightings")).toBeEnabled();
  await capture("demo/review");
});
