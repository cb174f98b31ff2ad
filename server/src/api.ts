import { once } from "node:events";
import { createApi } from "./composition/createApi";
import { createDependencies } from "./composition/dependencies";
import { environmentSchema, readEnvironment } from "./composition/environment";
import { waitForShutdownSignal } from "./composition/waitForShutdownSignal";

async function runApi(): Promise<void> {
  const dependencies = createDependencies(readEnvironment(environmentSchema));
  const server = createApi(dependencies).listen(dependencies.environment.PORT);
  await once(server, "listening");
  dependencies.logger.info({ address: server.address() }, "API is listening");

  await waitForShutdownSignal();
  dependencies.logger.info("API is draining its requests");
  await once(server.close(), "close");
  await dependencies.pool.end();
}

void runApi();
