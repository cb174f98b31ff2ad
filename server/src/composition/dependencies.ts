import type { Pool } from "pg";
import type { Logger } from "pino";
import { createOpenMeteoWeatherProvider } from "../adapters/openMeteoWeatherProvider";
import { createSmtpMailer } from "../adapters/smtpMailer";
import { createPool } from "../db/database";
import type { Mailer } from "../ports/Mailer";
import type { PurchaseVerifier } from "../ports/PurchaseVerifier";
import type { WeatherProvider } from "../ports/WeatherProvider";
import { RecordingProcessPool } from "../recordings/RecordingProcessPool";
import { createLogger } from "./createLogger";
import type { Environment } from "./environment";

/** The first parameter of every router, service and job. */
export interface Dependencies {
  environment: Environment;
  logger: Logger;
  pool: Pool;
  recordingProcesses: RecordingProcessPool;
  mailer: Mailer;
  /** Null without WEATHER_API_URL. */
  weatherProvider: WeatherProvider | null;
  /** Null in production, which has no billing vendor. */
  purchaseVerifier: PurchaseVerifier | null;
}

export function createDependencies(environment: Environment): Dependencies {
  const logger = createLogger(environment.LOG_LEVEL);
  const pool = createPool(environment.DATABASE_URL, logger);
  return {
    environment,
    logger,
    pool,
    recordingProcesses: new RecordingProcessPool(pool),
    mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    weatherProvider: environment.WEATHER_API_URL
      ? createOpenMeteoWeatherProvider(environment.WEATHER_API_URL)
      : null,
    purchaseVerifier: null,
  };
}

export async function closeDependencies({ pool, recordingProcesses }: Dependencies): Promise<void> {
  await recordingProcesses.stopProcesses();
  await pool.end();
}
