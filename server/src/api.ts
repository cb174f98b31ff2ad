import { once } from "node:events";
import { createApi } from "./composition/createApi";
import { closeDependencies, createDependencies } from "./composition/dependencies";
import { environmentSchema, readEnvironment } from "./composition/environment";
import { waitForShutdownSignal } from "./composition/waitForShutdownSignal";
import { getOperator } from "./services/operator.service";

/** Above the 60 s of common proxies, so that a proxy never reuses a connection as the server closes it. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const DRAIN_INTERVAL_MS = 100;

async function runApi(): Promise<void> {
  const dependencies = createDependencies(readEnvironment(environmentSchema));
  const server = createApi(dependencies).listen(dependencies.environment.PORT);
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(server, "listening");
  dependencies.logger.info({ address: server.address() }, "API is listening");
  const { name, address } = getOperator(dependencies);
  if (!name || !address) dependencies.logger.warn("The legal pages need OPERATOR_NAME and OPERATOR_ADDRESS");

  await waitForShutdownSignal();
  dependencies.logger.info("API is draining its requests");
  // close() ends only the connections that are idle at that moment.
  setInterval(() => server.closeIdleConnections(), DRAIN_INTERVAL_MS).unref();
  await once(server.close(), "close");
  await closeDependencies(dependencies);
}

void runApi();
