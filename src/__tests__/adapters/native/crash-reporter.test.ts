import { createCrashReporter } from "@/adapters/native/crash-reporter";
import { startCrashlytics } from "@/adapters/native/crashlytics";
import { scrubError } from "@/adapters/native/scrub-error";

jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));
const { getCrashlytics, recordError } = jest.requireMock("@react-native-firebase/crashlytics");

beforeEach(() => jest.resetAllMocks());

test("does not start Crashlytics in a build without Firebase", () => {
  createCrashReporter(false).recordError(new Error("Failed"));

  expect(getCrashlytics).not.toHaveBeenCalled();
});

test("scrubs a recorded error", () => {
  startCrashlytics().recordError(new Error("No code for hunter@example.com"));

  expect(recordError.mock.lastCall[1].message).toBe("No code for [email]");
});

test("scrubs an uncaught error before Crashlytics' handler receives it", () => {
  const crashlyticsHandler = jest.fn();
  getCrashlytics.mockImplementation(() => ErrorUtils.setGlobalHandler(crashlyticsHandler));
  startCrashlytics();

  ErrorUtils.getGlobalHandler()(new Error("Invalid lat 38.2527"), true);

  expect(crashlyticsHandler).toHaveBeenCalledWith(new Error("Invalid lat [coordinate]"), true);
});

describe("scrubError", () => {
  test.each([
    ['{"email":"first.last+tag@mail.example.com"}', '{"email":"[email]"}'],
    ["Authorization: Bearer abc.def", "Authorization: [token]"],
    ["session q3Zk-1vB_x9TnW0aLm7Yc2RdE5sUoJh8GfPi4NbKtXw", "session [token]"],
    ["at 38.2527,-85.7585", "at [coordinate],[coordinate]"],
    ["GET /stores?lat=38&lng=-85 failed", "GET /stores?[query] failed"],
    ["POST /photos failed with status 503", "POST /photos failed with status 503"],
  ])("turns %s into %s", (message, expectedMessage) => {
    expect(scrubError(new Error(message)).message).toBe(expectedMessage);
  });

  test("scrubs the stack's message and keeps its frames", () => {
    const error = new Error();
    error.stack =
      "Error: hunter@example.com\n    at submit (address at index.android.bundle:1:204817)";

    expect(scrubError(error).stack).toBe(
      "Error: [email]\n    at submit (address at index.android.bundle:1:204817)",
    );
  });

  test("drops other properties, such as a request's headers", () => {
    const error = Object.assign(new Error("Failed"), { headers: { Authorization: "secret" } });

    expect(scrubError(error)).not.toHaveProperty("headers");
  });

  test("converts a thrown string into an Error", () => {
    expect(scrubError("hunter@example.com")).toEqual(new Error("[email]"));
  });
});
