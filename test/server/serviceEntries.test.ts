import type { DemoRider } from "@kickwatt/dev/demo/demoAccounts";
import { expect, test } from "vitest";
import { createGarageHelpers } from "./support/garageHelpers";
import { startTestServer } from "./support/startTestServer";

const server = await startTestServer();
const { setEntitlementState } = createGarageHelpers(server);

const ENTRY = { date: "2026-05-01", kind: "New tyre", note: "Rear" };

function addEntry(rider: DemoRider, overrides: object = {}) {
  return server.sendRequest(rider, `POST /scooters/${rider.scooterId}/service-entries`, {
    ...ENTRY,
    ...overrides,
  });
}

async function getServiceLog(rider: DemoRider, query = "") {
  return (await server.sendRequest(rider, `GET /scooters/${rider.scooterId}/service-entries?${query}`)).body;
}

test("pages through the log by date, newest first, across entries that share a date", async () => {
  const rider = await server.createRider();
  for (const date of ["2026-03-01", "2026-05-01", "2026-01-01", "2026-03-01"]) {
    await addEntry(rider, { date });
  }

  const firstPage = await getServiceLog(rider, "limit=2");
  const secondPage = await getServiceLog(rider, `limit=2&cursor=${firstPage.nextCursor}`);

  const entries = [...firstPage.items, ...secondPage.items];
  expect(entries.map(({ date }) => date)).toEqual(["2026-05-01", "2026-03-01", "2026-03-01", "2026-01-01"]);
  expect(new Set(entries.map(({ id }) => id)).size).toBe(4);
});

test("totals the costs of the whole log for each currency", async () => {
  const rider = await server.createRider({ isPro: true });
  await addEntry(rider, { costCents: 1250, currency: "EUR" });
  await addEntry(rider, { costCents: 3000, currency: " eur " });
  await addEntry(rider, { costCents: 900, currency: "CHF" });
  await addEntry(rider);

  expect((await getServiceLog(rider, "limit=1")).costTotals).toEqual([
    { currency: "EUR", costCents: 4250, entryCount: 2 },
    { currency: "CHF", costCents: 900, entryCount: 1 },
  ]);
});

test("PUT replaces an entry's fields", async () => {
  const rider = await server.createRider();
  const { body: entry } = await addEntry(rider);

  await server.sendRequest(rider, `PUT /service-entries/${entry.id}`, { date: "2026-04-30", kind: "screws" });

  expect((await getServiceLog(rider)).items).toMatchObject([
    { date: "2026-04-30", kind: "screws", note: "" },
  ]);
});

test("PATCH changes only the fields that it is sent", async () => {
  const rider = await server.createRider({ isPro: true });
  const { body: entry } = await addEntry(rider, { costCents: 1250, currency: "EUR" });

  const { body } = await server.sendRequest(rider, `PATCH /service-entries/${entry.id}`, { kind: "screws" });

  expect(body).toEqual({ ...entry, kind: "screws" });
});

test.each([
  { currency: "HRK", expectedStatus: 200 },
  { currency: "EUO", expectedStatus: 400 },
])(
  "PATCH to $currency of an entry in the withdrawn HRK returns $expectedStatus",
  async ({ currency, expectedStatus }) => {
    const rider = await server.createRider({ isPro: true });
    const { body: entry } = await addEntry(rider, { costCents: 1250, currency: "EUR" });
    await server.queryRows("UPDATE service_entries SET currency = 'HRK' WHERE id = $1", [entry.id]);

    const { status } = await server.sendRequest(rider, `PATCH /service-entries/${entry.id}`, { currency });

    expect(status).toBe(expectedStatus);
  },
);

test("DELETE removes an entry and its cost", async () => {
  const rider = await server.createRider({ isPro: true });
  const { body: entry } = await addEntry(rider, { costCents: 1250, currency: "EUR" });

  await server.sendRequest(rider, `DELETE /service-entries/${entry.id}`);

  expect(await getServiceLog(rider)).toEqual({ items: [], costTotals: [], nextCursor: null });
});

test("returns 403 when a free rider records a cost", async () => {
  expect((await addEntry(await server.createRider(), { costCents: 1250, currency: "EUR" })).status).toBe(403);
});

test.each([
  { action: "keeping", cost: { costCents: 1250, currency: "EUR" }, expectedStatus: 200 },
  { action: "removing", cost: { costCents: null, currency: null }, expectedStatus: 200 },
  { action: "changing", cost: { costCents: 1300, currency: "EUR" }, expectedStatus: 403 },
])("after a downgrade, $action a cost returns $expectedStatus", async ({ cost, expectedStatus }) => {
  const rider = await server.createRider({ isPro: true });
  const { body: entry } = await addEntry(rider, { costCents: 1250, currency: "EUR" });
  await setEntitlementState(rider, "expired");

  const { status } = await server.sendRequest(rider, `PUT /service-entries/${entry.id}`, {
    ...ENTRY,
    ...cost,
  });

  expect(status).toBe(expectedStatus);
});

test.each([
  ["date", { date: "2026-02-30" }],
  ["kind", { kind: " " }],
  ["note", { note: "x".repeat(2001) }],
  ["costCents", { costCents: 2 ** 31, currency: "EUR" }],
  ["currency", { costCents: 100 }],
  ["currency", { costCents: 100, currency: "€" }],
  ["currency", { costCents: 100, currency: "EUO" }],
])("returns 400 that names an invalid %s", async (field, overrides) => {
  const response = await addEntry(await server.createRider({ isPro: true }), overrides);

  expect(response).toMatchObject({
    status: 400,
    body: { error: { message: expect.stringContaining(field) } },
  });
});
