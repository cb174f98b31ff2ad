import { parseCronItems, run, type Runner } from "graphile-worker";
import { createJobLogger } from "../workers/jobLogger";
import { createTaskList, SCHEDULED_TASKS } from "../workers/taskList";
import type { Dependencies } from "./dependencies";

const CONCURRENT_JOB_COUNT = 4;

export type Worker = Pick<Runner, "stop">;

/** Starts processing jobs. stop() waits for the running ones. */
export function createWorker(dependencies: Dependencies): Promise<Worker> {
  return run({
    pgPool: dependencies.pool,
    logger: createJobLogger(dependencies.logger),
    concurrency: CONCURRENT_JOB_COUNT,
    noHandleSignals: true,
    taskList: createTaskList(dependencies),
    parsedCronItems: parseCronItems(SCHEDULED_TASKS),
  });
}
