import { createAxiosHttpClient } from "@kickwatt/client/src/adapters/axiosHttpClient";
import { describe, expect, test } from "vitest";
import { IMPLEMENTED_ROUTE_KEYS, InMemoryServer } from "../inMemoryServer/InMemoryServer";
import { startTestServer } from "../server/support/startTestServer";
import { defineAccountTests } from "./accountContract";
import { createContractClient } from "./contractClient";
import { defineRideTests } from "./rideContract";
import { defineScooterTests } from "./scooterContract";
import { defineVoltTests } from "./voltContract";

const realServer = await startTestServer();
const inMemoryServer = new InMemoryServer();

describe.each([
  {
    name: "the real server",
    http: createAxiosHttpClient(realServer.url),
    getLastMail: () => realServer.mailbox.mails[0],
  },
  { name: "the in-memory server", http: inMemoryServer, getLastMail: () => inMemoryServer.state.mails[0] },
])("$name", (server) => {
  const client = createContractClient(server);
  defineAccountTests(client);
  defineScooterTests(client);
  defineRideTests(client);
  defineVoltTests(client);
});

test("the tests above request every route of the in-memory server", () => {
  expect(
    IMPLEMENTED_ROUTE_KEYS.filter((routeKey) => inMemoryServer.listRequests(routeKey).length === 0),
  ).toEqual([]);
});
