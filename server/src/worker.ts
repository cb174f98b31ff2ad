import { createWorker } from "./composition/createWorker";
import { createDependencies } from "./composition/dependencies";
import { environmentSchema, readEnvironment } from "./composition/environment";
import { waitForShutdownSignal } from "./composition/waitForShutdownSignal";

async function runWorker(): Promise<void> {
  const dependencies = createDependencies(readEnvironment(environmentSchema));
  const worker = await createWorker(dependencies);
  dependencies.logger.info("Worker is running");

  const isSignalled = await Promise.race([
    waitForShutdownSignal().then(() => true),
    worker.exit.then(() => false),
  ]);
  if (!isSignalled) throw new Error("A job runner ended without a shutdown signal");
  await worker.stop();
  await dependencies.pool.end();
}

void runWorker();
