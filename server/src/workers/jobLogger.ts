import { Logger as JobLogger } from "graphile-worker";
import type { Logger } from "pino";

/** Routes graphile-worker's messages to pino, without their metadata, which holds whole jobs and errors. */
export function createJobLogger(logger: Logger): JobLogger {
  return new JobLogger(() => (level: string, message) => {
    if (level === "error") logger.error(message);
    else if (level === "warning") logger.warn(message);
    else logger.debug(message);
  });
}
