import { createApi } from "@kickwatt/server/composition/createApi";
import { createWorker } from "@kickwatt/server/composition/createWorker";
import { createDependencies, type Dependencies } from "@kickwatt/server/composition/dependencies";
import { migrateDatabase } from "@kickwatt/server/db/migrateDatabase";
import cors from "cors";
import express from "express";
import { seedDemoData } from "../demo/seedDemoData";
import { startFollowResponder } from "../demo/startFollowResponder";
import { createDevRouter } from "./createDevRouter";
import { createLocalEnvironment } from "./createLocalEnvironment";
import { ensureDatabase } from "./databases";
import { fakePurchaseVerifier } from "./fakePurchaseVerifier";
import { fakeWeatherProvider } from "./fakeWeatherProvider";
import { getListeningPort } from "./getListeningPort";
import { startMailbox } from "./startMailbox";

/** Runs the production API and worker in this process, with stand-ins, demo data and the /dev routes. */
export async function startDevServer(databaseUrl: string, port: number): Promise<void> {
  await ensureDatabase(databaseUrl);
  const mailbox = await startMailbox();
  const environment = createLocalEnvironment({
    DATABASE_URL: databaseUrl,
    SMTP_URL: mailbox.smtpUrl,
    PUBLIC_URL: `http://localhost:${port}`,
  });
  const dependencies: Dependencies = {
    ...createDependencies(environment),
    weatherProvider: fakeWeatherProvider,
    purchaseVerifier: fakePurchaseVerifier,
  };

  await migrateDatabase(databaseUrl, dependencies.logger);
  await seedDemoData(dependencies);
  await createWorker(dependencies);
  startFollowResponder(dependencies);

  const app = express()
    .use(cors())
    .use("/dev", createDevRouter(dependencies, mailbox))
    .use(createApi(dependencies));
  await getListeningPort(app.listen(port));
}
