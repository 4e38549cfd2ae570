import { Platform } from "react-native";
import Toast from "react-native-simple-toast";

import { toast } from "@/adapters/native/toast";

jest.mock("react-native-simple-toast", () => ({
  BOTTOM: "bottom",
  LONG: "long",
  show: jest.fn(),
  showWithGravityAndOffset: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

test("lifts the toast above the tab bar on iOS", () => {
  jest.replaceProperty(Platform, "OS", "ios");

  toast.show("Thanks!");

  expect(Toast.showWithGravityAndOffset).toHaveBeenCalledWith(
    "Thanks!",
    "long",
    "bottom",
    0,
    -80,
    expect.anything(),
  );
});

test("leaves the position to the system on Android", () => {
  jest.replaceProperty(Platform, "OS", "android");

  toast.show("Thanks!");

  expect(Toast.show).toHaveBeenCalledWith("Thanks!", "long");
});
