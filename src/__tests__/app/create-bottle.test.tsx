import { fireEvent, screen, within } from "@testing-library/react-native";
import { createBottleResult, createPage } from "../support/factories";
import { fakeApi } from "../support/fake-api";
import { fillDebouncedField, pressButton } from "../support/interactions";
import { advanceTime, renderApp } from "../support/render-app";

async function pressFormButton(name: string) {
  const form = within(screen.UNSAFE_getByProps({ visible: true, "aria-label": "Create bottle" }));
  fireEvent.press(form.getByRole("button", { name }));
  await advanceTime(0);
}

async function fillRequiredFields() {
  await fillDebouncedField("Brand", "Copper Fox");
  fireEvent.press(within(screen.getByLabelText("Category")).getByRole("radio", { name: "Rye" }));
}

beforeEach(async () => {
  fakeApi.respond("GET /bottles", createPage([]));
  fakeApi.respond("GET /similar-bottles", createPage([]));
  await renderApp({ path: "/search" });
  await fillDebouncedField("Search bottles", "Copper Fox Sassy");
  await pressButton("Create bottle");
});

test("sends the searched name with the typed facts", async () => {
  fakeApi.stall("POST /bottles");
  await fillRequiredFields();
  await fillDebouncedField("Proof", "90,4");

  await pressFormButton("Create bottle");

  expect(fakeApi.getRequests("POST /bottles").map(({ body }) => body)).toEqual([
    {
      name: "Copper Fox Sassy",
      brand: "Copper Fox",
      category: "rye",
      proof: 90.4,
      sizeMl: null,
      upc: null,
    },
  ]);
});

test("requires a category", async () => {
  await pressFormButton("Create bottle");

  expect(await screen.findByText("Pick a category")).toBeOnTheScreen();
});

test.each([
  ["Brand", " ", "Enter the brand"],
  ["Proof", "201", "Enter 1 to 200"],
  ["Size in mL", "1.75", "Enter mL, like 750"],
  ["Barcode", "12345", "A barcode has 8, 12 or 13 digits"],
])("rejects the %s %p", async (label, text, expectedError) => {
  await fillDebouncedField(label, text);

  await pressFormButton("Create bottle");

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

test("keeps the typed text when the server rejects the bottle", async () => {
  fakeApi.reject("POST /bottles", 400, {
    code: "invalid_input",
    field: "name",
    message: "Names can't include links.",
  });
  await fillRequiredFields();

  await pressFormButton("Create bottle");

  expect(await screen.findByText("Names can't include links.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Brand")).toHaveDisplayValue("Copper Fox");
});

test("offers the bottle that already has the typed barcode", async () => {
  fakeApi.respond("GET /bottles", createPage([createBottleResult()]));

  await fillDebouncedField("Barcode", "012345678905");

  expect(await screen.findByText("That barcode is on this bottle")).toBeOnTheScreen();
});

test("offers a bottle that was created although its response was lost", async () => {
  await fillRequiredFields();
  fakeApi.disconnect("POST /bottles");
  fakeApi.respond("GET /similar-bottles", createPage([createBottleResult()]));

  await pressFormButton("Create bottle");

  expect(await screen.findByText("Is it already in the catalog?")).toBeOnTheScreen();
});

test("asks before discarding typed text", async () => {
  await fillRequiredFields();

  await pressFormButton("Close");

  expect(screen.getByText("Discard this bottle?")).toBeOnTheScreen();
});
