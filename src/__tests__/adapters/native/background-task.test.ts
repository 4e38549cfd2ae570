import { backgroundTask } from "@/adapters/native/background-task";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: "success", Failed: "failed" },
  registerTaskAsync: jest.fn(),
}));
const { defineTask } = jest.requireMock("expo-task-manager");
const { registerTaskAsync } = jest.requireMock("expo-background-task");

test("registers the defined task with an interval of 15 minutes", async () => {
  backgroundTask.define(async () => undefined);

  await backgroundTask.register();

  const [taskName] = defineTask.mock.lastCall;
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test.each([
  ["success", () => Promise.resolve()],
  ["failed", () => Promise.reject(new Error("Offline"))],
])("reports the result %s to the system", async (expectedResult, runTask) => {
  backgroundTask.define(runTask);

  const [, executeTask] = defineTask.mock.lastCall;
  expect(await executeTask()).toBe(expectedResult);
});
