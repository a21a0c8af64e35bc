import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import { backgroundTask } from "./background-task";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

function runDefinedTask() {
  return jest.mocked(defineTask).mock.lastCall![1](undefined as never);
}

it("registers the task under the name it was defined with", async () => {
  backgroundTask.define(async () => {});

  await backgroundTask.register();

  const [taskName] = jest.mocked(defineTask).mock.lastCall!;
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

it("reports success to the system when the task resolves", async () => {
  backgroundTask.define(async () => {});

  expect(await runDefinedTask()).toBe(BackgroundTaskResult.Success);
});

it("reports failure to the system when the task rejects", async () => {
  backgroundTask.define(() => Promise.reject(new Error("Network request failed")));

  expect(await runDefinedTask()).toBe(BackgroundTaskResult.Failed);
});
