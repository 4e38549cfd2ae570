import { screen } from "@testing-library/react-native";
import { renderApp } from "../support/render-app";

// The router remembers its last route between tests, so a cold start needs a file of its own.
test("a cold deep link to a shared route opens in the Hunt tab", async () => {
  await renderApp({ path: "/profile" });

  expect(screen.getByRole("tab", { name: "Hunt" })).toBeSelected();
});
