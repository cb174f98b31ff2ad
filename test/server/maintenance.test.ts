import type { DemoRider } from "@kickwatt/dev/demo/demoAccounts";
import { describe, expect, test } from "vitest";
import { createSteadyRecording } from "../support/createSteadyRecording";
import { createGarageHelpers } from "./support/garageHelpers";
import { startTestServer } from "./support/startTestServer";

const server = await startTestServer();
const { backdateItems, getItem, listItems, setEntitlementState } = createGarageHelpers(server);

function addCustomItem(rider: DemoRider, item: object = { name: "Folding latch", intervalDays: 30 }) {
  return server.sendRequest(rider, `POST /scooters/${rider.scooterId}/maintenance`, item);
}

function markDone(rider: DemoRider, item: { id: string }) {
  return server.sendRequest(rider, `POST /maintenance-items/${item.id}/done`);
}

async function updateBrakes(rider: DemoRider, interval: object) {
  return server.sendRequest(rider, `PUT /maintenance-items/${(await getItem(rider, "brakes")).id}`, interval);
}

async function listEntries(rider: DemoRider) {
  return (await server.sendRequest(rider, `GET /scooters/${rider.scooterId}/service-entries`)).body.items;
}

test("a new scooter has the four standard items with their default intervals", async () => {
  expect(await listItems(await server.createRider())).toMatchObject([
    { kind: "tyrePressure", intervalDays: 14, intervalKm: null },
    { kind: "brakes", intervalDays: null, intervalKm: 300 },
    { kind: "screws", intervalDays: null, intervalKm: 200 },
    { kind: "tyreWear", intervalDays: null, intervalKm: 1000 },
  ]);
});

test("lastDoneDate is the date in the rider's city", async () => {
  const rider = await server.createRider();
  const sql = "UPDATE maintenance_items SET last_done_at = '2025-12-31T23:30Z' WHERE scooter_id = $1";
  await server.queryRows(sql, [rider.scooterId]);

  expect((await getItem(rider, "tyrePressure")).lastDoneDate).toBe("2026-01-01");
});

describe("POST /maintenance-items/:id/done", () => {
  test("restarts a day interval", async () => {
    const rider = await server.createRider();
    await backdateItems(rider, 20);

    expect((await markDone(rider, await getItem(rider, "tyrePressure"))).body.isDue).toBe(false);
  });

  test("restarts a distance interval at the scooter's total distance", async () => {
    const rider = await server.createRider({ odometerStartKm: 50 });
    await server.uploadRide(rider, createSteadyRecording({ distanceM: 2000 }));

    const { body } = await markDone(rider, await getItem(rider, "brakes"));

    expect(body).toMatchObject({ lastDoneKm: 52, distanceSinceDoneKm: 0 });
  });

  test("adds one service entry for two concurrent requests", async () => {
    const rider = await server.createRider();
    const brakes = await getItem(rider, "brakes");

    await Promise.all([markDone(rider, brakes), markDone(rider, brakes)]);

    expect(await listEntries(rider)).toMatchObject([{ kind: "brakes", costCents: null }]);
  });

  test("logs a custom item under its name", async () => {
    const rider = await server.createRider({ isPro: true });

    await markDone(rider, (await addCustomItem(rider)).body);

    expect(await listEntries(rider)).toMatchObject([{ kind: "Folding latch" }]);
  });
});

describe("PUT /maintenance-items/:id", () => {
  test("applies a Pro rider's interval to the time already elapsed", async () => {
    const rider = await server.createRider({ isPro: true });
    await backdateItems(rider, 10);

    const { body } = await updateBrakes(rider, { intervalKm: 150, intervalDays: 10 });

    expect(body).toMatchObject({ intervalKm: 150, intervalDays: 10, isDue: true });
  });

  test("returns 403 for a free rider's own interval", async () => {
    expect((await updateBrakes(await server.createRider(), { intervalKm: 150 })).status).toBe(403);
  });

  test("restores the default interval after a downgrade", async () => {
    const rider = await server.createRider({ isPro: true });
    await updateBrakes(rider, { intervalKm: 150 });
    await setEntitlementState(rider, "expired");

    expect((await updateBrakes(rider, { intervalKm: 300 })).body.intervalKm).toBe(300);
  });
});

describe("PATCH /maintenance-items/:id", () => {
  async function patchCustomItem(changes: object) {
    const rider = await server.createRider({ isPro: true });
    const { body: item } = await addCustomItem(rider);
    return server.sendRequest(rider, `PATCH /maintenance-items/${item.id}`, changes);
  }

  test("changes only the fields that it is sent", async () => {
    const { body } = await patchCustomItem({ intervalKm: 150 });

    expect(body).toMatchObject({ name: "Folding latch", intervalKm: 150, intervalDays: 30 });
  });

  test("returns 400 for removing the only interval", async () => {
    expect((await patchCustomItem({ intervalDays: null })).status).toBe(400);
  });
});

describe("custom items", () => {
  test("stay done when they are renamed", async () => {
    const rider = await server.createRider({ isPro: true });
    await server.uploadRide(rider, createSteadyRecording());
    const { body: item } = await markDone(rider, (await addCustomItem(rider)).body);

    const { body } = await server.sendRequest(rider, `PATCH /maintenance-items/${item.id}`, {
      name: "Latch",
    });

    expect(body).toMatchObject({ lastDoneAt: item.lastDoneAt, distanceSinceDoneKm: 0 });
  });

  test("count every ride until they are first done", async () => {
    const rider = await server.createRider({ isPro: true, odometerStartKm: 500 });
    await server.uploadRide(rider, createSteadyRecording({ distanceM: 2000 }));

    const response = await addCustomItem(rider, { name: "Bearings", intervalKm: 1 });

    expect(response).toMatchObject({ status: 201, body: { kind: "custom", lastDoneKm: 500, isDue: true } });
  });

  test("need Pro", async () => {
    expect((await addCustomItem(await server.createRider())).status).toBe(403);
  });

  test("stay listed after a downgrade", async () => {
    const rider = await server.createRider({ isPro: true });
    await addCustomItem(rider);

    await setEntitlementState(rider, "expired");

    expect((await getItem(rider, "custom")).name).toBe("Folding latch");
  });

  test("are refused once the scooter has 30 items", async () => {
    const rider = await server.createRider({ isPro: true });
    for (let count = 4; count < 30; count++) await addCustomItem(rider);

    expect((await addCustomItem(rider)).body.error.message).toBe("items: a scooter has at most 30");
  });

  test.each([
    ["name", { intervalDays: 30 }],
    ["name", { name: "  ", intervalDays: 30 }],
    ["intervalKm", { name: "Latch" }],
    ["intervalKm", { name: "Latch", intervalKm: 0 }],
    ["intervalDays", { name: "Latch", intervalDays: 1.5 }],
  ])("return 400 that names %s for %j", async (field, item) => {
    const response = await addCustomItem(await server.createRider({ isPro: true }), item);

    expect(response).toMatchObject({
      status: 400,
      body: { error: { message: expect.stringContaining(field) } },
    });
  });
});

test("DELETE /maintenance-items/:id returns 400 for a standard item", async () => {
  const rider = await server.createRider({ isPro: true });
  const brakes = await getItem(rider, "brakes");

  expect((await server.sendRequest(rider, `DELETE /maintenance-items/${brakes.id}`)).status).toBe(400);
});
