import path from "node:path";
import type { Pool } from "pg";
import { pool as createProcessPool } from "workerpool";
import { KeyedSemaphore } from "../concurrency/KeyedSemaphore";
import { findCompressedBatches } from "../repositories/pointBatch.repository";
import type { RideUpload } from "../repositories/rideUpload.repository";
import type { StoredRecording } from "./recordingTasks";

const MAX_PROCESS_COUNT = 2;
/** By default V8 lets the heap grow to four times its live data. */
const NODE_ARGUMENTS = ["--import", "tsx", "--optimize-for-size"];

/** Runs the functions of recordingTasks.ts in child processes, which start on first use. */
export class RecordingProcessPool {
  private readonly processes = createProcessPool(path.join(__dirname, "recordingProcess.ts"), {
    workerType: "process",
    maxWorkers: MAX_PROCESS_COUNT,
    forkOpts: { execArgv: NODE_ARGUMENTS, serialization: "advanced" },
  });
  /** One task for each rider, so that a process is left for the others. */
  private readonly riderSemaphore = new KeyedSemaphore(1);
  private isStopped = false;

  constructor(private readonly pool: Pool) {}

  /** Calls task with the stored recording of ride, followed by parameters. */
  runTask<Parameters extends unknown[], Result>(
    task: (recording: StoredRecording, ...parameters: Parameters) => Result | Promise<Result>,
    ride: RideUpload,
    ...parameters: Parameters
  ): Promise<Result> {
    return this.riderSemaphore.runExclusive(ride.ownerId, async () => {
      const recording: StoredRecording = {
        ride,
        compressedBatches: await findCompressedBatches(this.pool, ride.id),
      };
      // workerpool would start a new child process, which keeps its parent from exiting.
      if (this.isStopped) throw new Error(`Cannot run ${task.name} for ride ${ride.id} after stopProcesses`);
      return await this.processes.exec(task.name, [recording, ...parameters]);
    });
  }

  /** Waits for the running tasks. The waiting ones, as of a request that its client aborted, are rejected. */
  async stopProcesses(): Promise<void> {
    this.isStopped = true;
    await this.processes.terminate();
  }
}
