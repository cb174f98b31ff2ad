import { setTimeout as delay } from "node:timers/promises";
import type { Logger } from "pino";

const POLL_INTERVAL_MS = 500;

/**
 * Repeats runStep, for work that is due more often than a cron item can run. A step that returns true has more to do
 * and is repeated at once. The returned function stops the loop and waits for its end.
 */
export function startPolling(logger: Logger, runStep: () => Promise<unknown>): () => Promise<void> {
  let isStopped = false;

  async function runLoop(): Promise<void> {
    while (!isStopped) {
      const result = await runStep().catch((error: unknown) =>
        logger.error({ err: error }, "Polling step failed"),
      );
      if (result !== true) await delay(POLL_INTERVAL_MS);
    }
  }

  const loop = runLoop();
  return () => {
    isStopped = true;
    return loop;
  };
}
