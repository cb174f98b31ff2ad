import { randomBytes } from "node:crypto";
import { once } from "node:events";
import type { RideRecording } from "@kickwatt/core/ride/verifyRide";
import { createDemoRider, type DemoRider, type RiderOptions } from "@kickwatt/dev/demo/demoAccounts";
import { uploadDemoRide } from "@kickwatt/dev/demo/uploadDemoRide";
import { createLocalEnvironment } from "@kickwatt/dev/server/createLocalEnvironment";
import { deriveDatabaseUrl, dropDatabase, ensureDatabase } from "@kickwatt/dev/server/databases";
import { getListeningPort } from "@kickwatt/dev/server/getListeningPort";
import { startMailbox } from "@kickwatt/dev/server/startMailbox";
import { createApi } from "@kickwatt/server/composition/createApi";
import { createWorker } from "@kickwatt/server/composition/createWorker";
import {
  closeDependencies,
  createDependencies,
  type Dependencies,
} from "@kickwatt/server/composition/dependencies";
import { applySharedCountChanges } from "@kickwatt/server/services/sharedCounts.service";
import { afterAll, expect, inject } from "vitest";

interface TestServerOptions {
  variables?: Parameters<typeof createLocalEnvironment>[0];
  overrides?: Partial<Dependencies>;
  /** Replaces the copy of the migrated template. */
  createDatabase?: (databaseUrl: string) => Promise<void>;
}

export function createUniqueName(prefix: string) {
  return `${prefix}_${randomBytes(5).toString("hex")}`;
}

/** Starts the production API and worker on a throwaway database, until the end of the test file. */
export async function startTestServer({
  variables,
  overrides,
  createDatabase = (databaseUrl) => ensureDatabase(databaseUrl, inject("templateUrl")),
}: TestServerOptions = {}) {
  const databaseUrl = deriveDatabaseUrl(createUniqueName("test"));
  await createDatabase(databaseUrl);
  const mailbox = await startMailbox();
  const environment = createLocalEnvironment({
    DATABASE_URL: databaseUrl,
    SMTP_URL: mailbox.smtpUrl,
    LOG_LEVEL: "error",
    ...variables,
  });
  const dependencies = { ...createDependencies(environment), ...overrides };
  const worker = await createWorker(dependencies);
  const httpServer = createApi(dependencies).listen(0, "127.0.0.1");
  const url = `http://127.0.0.1:${await getListeningPort(httpServer)}`;

  afterAll(async () => {
    await Promise.all([once(httpServer.close(), "close"), worker.stop(), mailbox.stopMailbox()]);
    await closeDependencies(dependencies);
    await dropDatabase(databaseUrl);
  });

  /** route is like "GET /rides?limit=2". A JSON response body is parsed, and any other is returned as text. */
  async function sendRequest(sender: { sessionToken: string } | null, route: string, body?: unknown) {
    const [method, ...pathParts] = route.split(" ");
    const response = await fetch(url + pathParts.join(" "), {
      method,
      headers: {
        "Content-Type": "application/json",
        ...(sender && { Authorization: `Bearer ${sender.sessionToken}` }),
      },
      body: JSON.stringify(body),
    });
    const isJson = response.headers.get("Content-Type")?.includes("json");
    return {
      status: response.status,
      headers: response.headers,
      body: await (isJson ? response.json() : response.text()),
    };
  }

  return {
    url,
    mailbox,
    dependencies,
    sendRequest,
    queryRows: async (sql: string, values: unknown[] = []) =>
      (await dependencies.pool.query(sql, values)).rows,
    createRider: (options: Partial<RiderOptions> = {}) =>
      createDemoRider(dependencies, { handle: createUniqueName("rider"), ...options }),
    /** Returns the ride with its verdict. */
    uploadRide: (rider: DemoRider, recording: RideRecording) =>
      uploadDemoRide(dependencies, rider, recording),
    /** Waits for what the worker derives in the background: the boards of an edited season, and the heat map. */
    async waitForDerivedData() {
      await expect
        .poll(async () => (await dependencies.pool.query("TABLE season_rebuilds")).rows)
        .toEqual([]);
      await applySharedCountChanges(dependencies);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
