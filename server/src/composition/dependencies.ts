import type { Pool } from "pg";
import type { Logger } from "pino";
import { createSmtpMailer } from "../adapters/smtpMailer";
import { createPool } from "../db/database";
import type { Mailer } from "../ports/Mailer";
import { createLogger } from "./createLogger";
import type { Environment } from "./environment";

/** The first parameter of every router, service and job. */
export interface Dependencies {
  environment: Environment;
  logger: Logger;
  pool: Pool;
  mailer: Mailer;
}

export function createDependencies(environment: Environment): Dependencies {
  const logger = createLogger(environment.LOG_LEVEL);
  return {
    environment,
    logger,
    pool: createPool(environment.DATABASE_URL, logger),
    mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
  };
}
