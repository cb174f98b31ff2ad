import { Mutex } from "async-mutex";
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import type { BackgroundTask } from "../ports/BackgroundTask";

const TASK_NAME = "kickwatt-activity-check";
/** Android's minimum. iOS chooses the time itself. */
const MIN_INTERVAL_MINUTES = 15;

/** Each library call first reads whether the task is registered, so two must not overlap. */
const mutex = new Mutex();

export const expoBackgroundTask: BackgroundTask = {
  setTaskHandler(handler) {
    defineTask(TASK_NAME, async () => {
      await handler();
      return BackgroundTaskResult.Success;
    });
  },

  setIsScheduled: (isScheduled) =>
    mutex.runExclusive(() =>
      isScheduled
        ? registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES })
        : unregisterTaskAsync(TASK_NAME),
    ),
};
