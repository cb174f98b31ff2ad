import { parseCronItems, run } from "graphile-worker";
import { advanceSeasonRebuild } from "../services/seasonRebuild.service";
import { applySharedCountChanges } from "../services/sharedCounts.service";
import { createJobLogger } from "../workers/jobLogger";
import { startPolling } from "../workers/startPolling";
import { createTaskList, createWeatherTaskList, SCHEDULED_TASKS } from "../workers/taskList";
import type { Dependencies } from "./dependencies";

/** For each of the two runners. A job uses one connection at a time. */
const CONCURRENT_JOB_COUNT = 4;

interface Worker {
  /** Settles when a runner has ended, after stop or after an error. */
  exit: Promise<void>;
  /** Waits for the running jobs. */
  stop(): Promise<void>;
}

/** Starts processing jobs. */
export async function createWorker(dependencies: Dependencies): Promise<Worker> {
  const options = {
    pgPool: dependencies.pool,
    logger: createJobLogger(dependencies.logger),
    concurrency: CONCURRENT_JOB_COUNT,
    noHandleSignals: true,
  };
  const runners = [
    await run({
      ...options,
      taskList: createTaskList(dependencies),
      parsedCronItems: parseCronItems(SCHEDULED_TASKS),
    }),
    // A runner of its own, so that jobs waiting for a slow weather host never take the slots of verification.
    await run({ ...options, taskList: createWeatherTaskList(dependencies), parsedCronItems: [] }),
  ];
  const stopSharedCounts = startPolling(dependencies.logger, () => applySharedCountChanges(dependencies));
  const stopSeasonRebuilds = startPolling(dependencies.logger, () => advanceSeasonRebuild(dependencies));
  return {
    exit: Promise.race(runners.map((runner) => runner.promise)),
    async stop() {
      await Promise.all([
        ...runners.map((runner) => runner.stop()),
        stopSharedCounts(),
        stopSeasonRebuilds(),
      ]);
    },
  };
}
