// Jest has no layout, so FlashList gets the sizes of a phone, as in the library's own jestSetup.js.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 640 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 640 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 112 }),
}));
