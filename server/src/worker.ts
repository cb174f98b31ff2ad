import { createWorker } from "./composition/createWorker";
import { createDependencies } from "./composition/dependencies";
import { environmentSchema, readEnvironment } from "./composition/environment";
import { waitForShutdownSignal } from "./composition/waitForShutdownSignal";

async function runWorker(): Promise<void> {
  const dependencies = createDependencies(readEnvironment(environmentSchema));
  const worker = await createWorker(dependencies);
  dependencies.logger.info("Worker is running");

  await waitForShutdownSignal();
  await worker.stop();
  await dependencies.pool.end();
}

void runWorker();
