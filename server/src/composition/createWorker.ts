import { parseCronItems, run } from "graphile-worker";
import { createJobLogger } from "../workers/jobLogger";
import { createTaskList, createWeatherTaskList, SCHEDULED_TASKS } from "../workers/taskList";
import type { Dependencies } from "./dependencies";

/** For each of the two runners. With their LISTEN connections they use at most the pool's 10. */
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
  return {
    exit: Promise.race(runners.map((runner) => runner.promise)),
    async stop() {
      await Promise.all(runners.map((runner) => runner.stop()));
    },
  };
}
