import { randomUUID } from "node:crypto";
import { encodeFakeReceipt } from "@kickwatt/dev/fakes/fakeReceipt";
import { fakePurchaseVerifier } from "@kickwatt/dev/server/fakePurchaseVerifier";
import { runTransaction } from "@kickwatt/server/db/database";
import { upsertAccount } from "@kickwatt/server/repositories/account.repository";
import { lockProfile } from "@kickwatt/server/repositories/profile.repository";
import { createSession } from "@kickwatt/server/services/session.service";
import { expect, test } from "vitest";
import { createSteadyRecording } from "../support/createSteadyRecording";
import { createUniqueName, startTestServer } from "./support/startTestServer";

const server = await startTestServer({ overrides: { purchaseVerifier: fakePurchaseVerifier } });

async function sendAcceptedRequest(sender, route: string, body?: unknown) {
  const response = await server.sendRequest(sender, route, body);
  if (response.status >= 300) throw new Error(`${route} answered ${JSON.stringify(response.body)}`);
  return response.body;
}

/** Every table of every schema, the job queue's included. */
function listTables() {
  return server.queryRows(
    `SELECT format('%I.%I', schemaname, tablename)::regclass::text AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY name`,
  );
}

async function findTablesContaining(texts: string[]) {
  const tableNames = [];
  for (const { name } of await listTables()) {
    const rows = await server.queryRows(
      `SELECT FROM ${name} AS record, unnest($1::text[]) AS search_text WHERE strpos(record::text, search_text) > 0`,
      [texts],
    );
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}

/** The row count of each table that refers to accounts, directly or through other tables. */
async function countRiderRows() {
  const tables = await server.queryRows(
    `WITH RECURSIVE rider_tables (id) AS (
       SELECT 'accounts'::regclass
       UNION SELECT conrelid::regclass FROM pg_constraint JOIN rider_tables ON confrelid = id
     ) SELECT id::text AS name FROM rider_tables`,
  );
  const rowCounts: Record<string, number> = {};
  for (const { name } of tables) {
    rowCounts[name] = (await server.queryRows(`SELECT count(*) FROM ${name}`))[0].count;
  }
  return rowCounts;
}

async function exerciseSocialFeatures(rider, rideId: string) {
  const friend = await server.createRider({ visibility: "public" });
  const friendRide = await server.uploadRide(friend, createSteadyRecording());
  for (const [sender, recipient, recipientRideId] of [
    [rider, friend, friendRide.id],
    [friend, rider, rideId],
  ]) {
    await sendAcceptedRequest(sender, `PUT /follows/${recipient.id}`);
    await sendAcceptedRequest(sender, `POST /rides/${recipientRideId}/volt`);
    await sendAcceptedRequest(sender, `POST /profiles/${recipient.id}/reports`, { reason: "spam" });
  }
  await sendAcceptedRequest(rider, `PUT /blocks/${(await server.createRider()).id}`);
  await sendAcceptedRequest(await server.createRider(), `PUT /blocks/${rider.id}`);
  await sendAcceptedRequest(rider, "PUT /activity/read", { readUntil: new Date().toISOString() });
}

async function exerciseProFeatures(rider) {
  const receipt = encodeFakeReceipt({
    subscriptionId: randomUUID(),
    productId: "pro.annual",
    state: "active",
    expiresAt: "2099-01-01T00:00:00.000Z",
    issuedAt: new Date().toISOString(),
  });
  await sendAcceptedRequest(rider, "POST /entitlement", { receipt });
  await sendAcceptedRequest(rider, `POST /scooters/${rider.scooterId}/maintenance`, {
    name: "Lights",
    intervalDays: 30,
  });
  await sendAcceptedRequest(rider, `POST /scooters/${rider.scooterId}/service-entries`, {
    date: "2026-06-17",
    kind: "Brake pads",
    costCents: 1900,
    currency: "EUR",
  });
}

async function exerciseSignInFeatures(rider) {
  const { email } = rider;
  await sendAcceptedRequest(rider, "PUT /account/password", { password: "long password" });
  await sendAcceptedRequest(null, "POST /auth/password", { email, password: "long password" });
  await server.sendRequest(null, "POST /auth/verify", { email, code: "000000" });
  await sendAcceptedRequest(null, "POST /auth/email-link", { email });
}

async function createRiderWithEveryFeature() {
  const rider = await server.createRider({ visibility: "public" });
  const ride = await server.uploadRide(rider, createSteadyRecording({ distanceM: 10_500 }));
  await sendAcceptedRequest(rider, `DELETE /rides/${randomUUID()}`);
  await exerciseSocialFeatures(rider, ride.id);
  await exerciseProFeatures(rider);
  await exerciseSignInFeatures(rider);
  return { rider, ride };
}

test("createRiderWithEveryFeature writes to every table that refers to an account", async () => {
  const previousCounts = await countRiderRows();

  await createRiderWithEveryFeature();

  const rowCounts = await countRiderRows();
  expect(Object.keys(rowCounts).filter((name) => rowCounts[name] === previousCounts[name])).toEqual([]);
});

test("no table holds the rider's id, email or handle after deletion", async () => {
  const { rider } = await createRiderWithEveryFeature();
  const identifiers = [rider.id, rider.email, rider.handle, rider.scooterId];
  expect(await findTablesContaining(identifiers)).toEqual(
    expect.arrayContaining(["profiles", "service_entries", "sign_in_challenges", "sign_in_code_failures"]),
  );

  const response = await server.sendRequest(rider, "DELETE /account");

  expect(response.status).toBe(204);
  expect(await findTablesContaining(identifiers)).toEqual([]);
});

test("removes the rows of the rider's rides and no other rider's rows", async () => {
  await server.uploadRide(await server.createRider(), createSteadyRecording());
  const expectedCounts = await countRiderRows();
  const rider = await server.createRider();
  await server.uploadRide(rider, createSteadyRecording());

  await server.sendRequest(rider, "DELETE /account");

  expect(await countRiderRows()).toEqual(expectedCounts);
});

test("lowers the volt count of another rider's ride", async () => {
  const owner = await server.createRider({ visibility: "public" });
  const ride = await server.uploadRide(owner, createSteadyRecording());
  const givers = [await server.createRider(), await server.createRider()];
  for (const giver of givers) await sendAcceptedRequest(giver, `POST /rides/${ride.id}/volt`);

  await server.sendRequest(givers[0], "DELETE /account");

  expect((await sendAcceptedRequest(owner, `GET /rides/${ride.id}`)).voltCount).toBe(1);
});

test("a repeated request answers unauthenticated", async () => {
  const rider = await server.createRider();
  await server.sendRequest(rider, "DELETE /account");

  const response = await server.sendRequest(rider, "DELETE /account");

  expect(response).toMatchObject({ status: 401, body: { error: { code: "unauthenticated" } } });
});

test("deletes an account before onboarding", async () => {
  const { pool } = server.dependencies;
  const email = `${createUniqueName("rider")}@kickwatt.example`;
  const session = await createSession(pool, await upsertAccount(pool, email), "email");

  const response = await server.sendRequest(session, "DELETE /account");

  expect(response.status).toBe(204);
  expect(await findTablesContaining([email])).toEqual([]);
});

test("waits for the profile lock before it deletes anything", async () => {
  const rider = await server.createRider();
  const listBlockedQueries = () =>
    server.queryRows(
      "SELECT query FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
    );

  const { deletion } = await runTransaction(server.dependencies.pool, async (client) => {
    await lockProfile(client, rider.id);
    const deletion = server.sendRequest(rider, "DELETE /account");
    await expect
      .poll(listBlockedQueries, { timeout: 5000 })
      .toEqual([{ query: expect.stringContaining("FROM profiles") }]);
    return { deletion };
  });

  expect((await deletion).status).toBe(204);
});
