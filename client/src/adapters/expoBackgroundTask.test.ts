import { registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { expoBackgroundTask } from "./expoBackgroundTask";

jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));

beforeEach(() => jest.resetAllMocks());

test("the task runs the handler and reports success", async () => {
  const handler = jest.fn();
  expoBackgroundTask.setTaskHandler(handler);
  const [, runTask] = jest.mocked(defineTask).mock.calls[0];

  expect(await runTask({})).toBe(1);
  expect(handler).toHaveBeenCalledTimes(1);
});

test("scheduling registers the defined task for every 15 minutes", async () => {
  expoBackgroundTask.setTaskHandler(jest.fn());
  const [taskName] = jest.mocked(defineTask).mock.calls[0];

  await expoBackgroundTask.setIsScheduled(true);

  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test("unregisters only after a pending registration has finished", async () => {
  const finishedCalls: string[] = [];
  jest.mocked(registerTaskAsync).mockImplementation(async () => {
    await new Promise(setImmediate);
    finishedCalls.push("register");
  });
  jest.mocked(unregisterTaskAsync).mockImplementation(async () => void finishedCalls.push("unregister"));

  await Promise.all([expoBackgroundTask.setIsScheduled(true), expoBackgroundTask.setIsScheduled(false)]);

  expect(finishedCalls).toEqual(["register", "unregister"]);
});
