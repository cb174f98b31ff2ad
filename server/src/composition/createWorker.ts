import { parseCronItems, run, type Runner } from "graphile-worker";
import { createJobLogger } from "../workers/jobLogger";
import { createTaskList, createWeatherTaskList, SCHEDULED_TASKS } from "../workers/taskList";
import type { Dependencies } from "./dependencies";

/** For each of the two runners. With their LISTEN connections they use at most the pool's 10. */
const CONCURRENT_JOB_COUNT = 4;

export type Worker = Pick<Runner, "stop">;

/** Starts processing jobs. stop() waits for the running ones. */
export async function createWorker(dependencies: Dependencies): Promise<Worker> {
  const options = {
    pgPool: dependencies.pool,
    logger: createJobLogger(dependencies.logger),
    concurrency: CONCURRENT_JOB_COUNT,
    noHandleSignals: true,
  };
  const mainRunner = await run({
    ...options,
    taskList: createTaskList(dependencies),
    parsedCronItems: parseCronItems(SCHEDULED_TASKS),
  });
  // A runner of its own, so that jobs waiting for a slow weather host never take the slots of verification.
  const weatherRunner = await run({
    ...options,
    taskList: createWeatherTaskList(dependencies),
    parsedCronItems: [],
  });
  return {
    async stop() {
      await Promise.all([mainRunner.stop(), weatherRunner.stop()]);
    },
  };
}
