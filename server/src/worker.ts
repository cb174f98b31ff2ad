import { createWorker } from "./composition/createWorker";
import { closeDependencies, createDependencies } from "./composition/dependencies";
import { environmentSchema, readEnvironment } from "./composition/environment";
import { waitForShutdownSignal } from "./composition/waitForShutdownSignal";

async function runWorker(): Promise<void> {
  const dependencies = createDependencies(readEnvironment(environmentSchema));
  // graphile-worker does not await the query that releases a job, so a dropped connection would end the process.
  // The job stays locked, and requeue_stalled_rides enqueues its ride again.
  process.on("unhandledRejection", (error) =>
    dependencies.logger.error({ err: error }, "Unhandled rejection"),
  );
  const worker = await createWorker(dependencies);
  dependencies.logger.info("Worker is running");

  const isSignalled = await Promise.race([
    waitForShutdownSignal().then(() => true),
    worker.exit.then(() => false),
  ]);
  if (!isSignalled) throw new Error("A job runner ended without a shutdown signal");
  await worker.stop();
  await closeDependencies(dependencies);
}

runWorker().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
