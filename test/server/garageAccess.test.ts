import { expect, test } from "vitest";
import { createGarageHelpers } from "./support/garageHelpers";
import { startTestServer } from "./support/startTestServer";

const server = await startTestServer();
const { addScooter, setEntitlementState } = createGarageHelpers(server);

const ITEM = { name: "Folding latch", intervalDays: 30 };
const ENTRY = { date: "2026-05-01", kind: "brakes" };

const ROUTES = [
  { route: "PATCH /scooters/:scooterId", body: { nickname: "Blue" }, readOnlyStatus: 403 },
  { route: "DELETE /scooters/:scooterId", readOnlyStatus: 204 },
  { route: "GET /scooters/:scooterId/discount-codes", readOnlyStatus: 200 },
  { route: "GET /scooters/:scooterId/maintenance", readOnlyStatus: 200 },
  { route: "POST /scooters/:scooterId/maintenance", body: ITEM, readOnlyStatus: 403 },
  { route: "PUT /maintenance-items/:itemId", body: ITEM, readOnlyStatus: 403 },
  { route: "PATCH /maintenance-items/:itemId", body: ITEM, readOnlyStatus: 403 },
  { route: "POST /maintenance-items/:itemId/done", readOnlyStatus: 403 },
  { route: "DELETE /maintenance-items/:itemId", readOnlyStatus: 204 },
  { route: "GET /scooters/:scooterId/service-entries", readOnlyStatus: 200 },
  { route: "POST /scooters/:scooterId/service-entries", body: ENTRY, readOnlyStatus: 403 },
  { route: "PUT /service-entries/:entryId", body: ENTRY, readOnlyStatus: 403 },
  { route: "PATCH /service-entries/:entryId", body: ENTRY, readOnlyStatus: 403 },
  { route: "DELETE /service-entries/:entryId", readOnlyStatus: 204 },
];

/** Gives a Pro rider a second scooter with a custom item and a service entry, and fills their ids into route. */
async function createOwnedRoute(route: string) {
  const owner = await server.createRider({ isPro: true });
  const { body: scooter } = await addScooter(owner);
  const { body: item } = await server.sendRequest(owner, `POST /scooters/${scooter.id}/maintenance`, ITEM);
  const { body: entry } = await server.sendRequest(
    owner,
    `POST /scooters/${scooter.id}/service-entries`,
    ENTRY,
  );
  const ownedRoute = route
    .replace(":scooterId", scooter.id)
    .replace(":itemId", item.id)
    .replace(":entryId", entry.id);
  return { owner, ownedRoute };
}

test.each(ROUTES)("$route returns 404 to another rider", async ({ route, body }) => {
  const { ownedRoute } = await createOwnedRoute(route);
  const otherRider = await server.createRider({ isPro: true });

  expect((await server.sendRequest(otherRider, ownedRoute, body)).status).toBe(404);
});

test.each(ROUTES)(
  "$route returns $readOnlyStatus for a read-only scooter",
  async ({ route, body, readOnlyStatus }) => {
    const { owner, ownedRoute } = await createOwnedRoute(route);
    await setEntitlementState(owner, "expired");

    expect((await server.sendRequest(owner, ownedRoute, body)).status).toBe(readOnlyStatus);
  },
);
