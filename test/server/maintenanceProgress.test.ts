import { DAY_MS } from "@kickwatt/core/units/conversions";
import type { DemoRider } from "@kickwatt/dev/demo/demoAccounts";
import { describe, expect, test } from "vitest";
import { createSteadyRecording } from "../support/createSteadyRecording";
import { createGarageHelpers } from "./support/garageHelpers";
import { startTestServer } from "./support/startTestServer";

const server = await startTestServer();
const { addScooter, backdateItems, getItem, listScooters } = createGarageHelpers(server);

/** The ride covers 10 m a second. */
function uploadRide(rider: DemoRider, { distanceKm, ageDays }: { distanceKm: number; ageDays: number }) {
  const startedAtMs = Date.now() - ageDays * DAY_MS;
  return server.uploadRide(
    rider,
    createSteadyRecording({ distanceM: distanceKm * 1000, speedKmh: 36, startedAtMs }),
  );
}

async function markBrakesDone(rider: DemoRider) {
  const { id } = await getItem(rider, "brakes");
  return (await server.sendRequest(rider, `POST /maintenance-items/${id}/done`)).body;
}

function getBerlinDate(ageDays: number) {
  return new Date(Date.now() - ageDays * DAY_MS).toLocaleDateString("sv", { timeZone: "Europe/Berlin" });
}

async function addEntry(rider: DemoRider, ageDays: number, overrides: object = {}) {
  const entry = { date: getBerlinDate(ageDays), kind: "brakes", ...overrides };
  return (await server.sendRequest(rider, `POST /scooters/${rider.scooterId}/service-entries`, entry)).body;
}

async function getBrakesProgressKm(rider: DemoRider, scooterId = rider.scooterId) {
  return (await getItem(rider, "brakes", scooterId)).distanceSinceDoneKm;
}

describe("after Mark as done", () => {
  test("deleting an earlier ride takes nothing from the later rides", async () => {
    const rider = await server.createRider();
    const earlierRide = await uploadRide(rider, { distanceKm: 50, ageDays: 1 });
    await markBrakesDone(rider);

    await server.sendRequest(rider, `DELETE /rides/${earlierRide.id}`);
    await uploadRide(rider, { distanceKm: 11, ageDays: 0 });

    expect(await getBrakesProgressKm(rider)).toBe(11);
  });

  test("an earlier ride that uploads late is not counted", async () => {
    const rider = await server.createRider();
    await markBrakesDone(rider);

    await uploadRide(rider, { distanceKm: 2, ageDays: 1 });

    expect(await getItem(rider, "brakes")).toMatchObject({ lastDoneKm: 2, distanceSinceDoneKm: 0 });
  });

  test("lowering the odometer start to 0 leaves the earlier rides as lastDoneKm", async () => {
    const rider = await server.createRider({ odometerStartKm: 950 });
    await uploadRide(rider, { distanceKm: 2, ageDays: 1 });
    await markBrakesDone(rider);

    await server.sendRequest(rider, `PATCH /scooters/${rider.scooterId}`, { odometerStartKm: 0 });

    expect((await getItem(rider, "brakes")).lastDoneKm).toBe(2);
  });

  test("a repeat on the same day restarts the interval again", async () => {
    const rider = await server.createRider();
    await markBrakesDone(rider);
    await uploadRide(rider, { distanceKm: 2, ageDays: 0 });

    expect((await markBrakesDone(rider)).distanceSinceDoneKm).toBe(0);
  });

  test("deleting undoableEntryId restores the item", async () => {
    const rider = await server.createRider();
    await uploadRide(rider, { distanceKm: 2, ageDays: 1 });
    const expectedItem = await getItem(rider, "brakes");
    const { undoableEntryId } = await markBrakesDone(rider);

    await server.sendRequest(rider, `DELETE /service-entries/${undoableEntryId}`);

    expect(await getItem(rider, "brakes")).toEqual(expectedItem);
  });

  test("an entry of that day with a note is not undoable", async () => {
    const rider = await server.createRider();
    await addEntry(rider, 0, { note: "New pads" });

    expect((await markBrakesDone(rider)).undoableEntryId).toBeNull();
  });
});

describe("a service entry", () => {
  /** The scooter was added 20 days ago, and ridden 4 km ten days ago and 1 km two days ago. */
  async function createRiderWithRides() {
    const rider = await server.createRider();
    await backdateItems(rider, 20);
    await uploadRide(rider, { distanceKm: 4, ageDays: 10 });
    await uploadRide(rider, { distanceKm: 1, ageDays: 2 });
    return rider;
  }

  test.each([
    { kind: "brakes", ageDays: 0, expectedKm: 0 },
    { kind: "Brakes", ageDays: 0, expectedKm: 0 },
    { kind: "brakes", ageDays: 5, expectedKm: 1 },
    { kind: "brakes", ageDays: 30, expectedKm: 5 },
    { kind: "brakes", ageDays: -3, expectedKm: 5 },
    { kind: "screws", ageDays: 0, expectedKm: 5 },
  ])(
    "of $kind, $ageDays days old, leaves the brakes at $expectedKm km",
    async ({ kind, ageDays, expectedKm }) => {
      const rider = await createRiderWithRides();

      await addEntry(rider, ageDays, { kind });

      expect(await getBrakesProgressKm(rider)).toBe(expectedKm);
    },
  );

  test("restarts a day interval on its date", async () => {
    const rider = await createRiderWithRides();

    await addEntry(rider, 5, { kind: "tyrePressure" });

    expect(await getItem(rider, "tyrePressure")).toMatchObject({
      lastDoneDate: getBerlinDate(5),
      isDue: false,
    });
  });

  test("changes nothing when the item was done later", async () => {
    const rider = await createRiderWithRides();
    const expectedItem = await markBrakesDone(rider);

    await addEntry(rider, 5);

    expect(await getItem(rider, "brakes")).toEqual(expectedItem);
  });

  test("counts from its new date after an edit", async () => {
    const rider = await createRiderWithRides();
    const entry = await addEntry(rider, 0);

    await server.sendRequest(rider, `PATCH /service-entries/${entry.id}`, { date: getBerlinDate(5) });

    expect(await getBrakesProgressKm(rider)).toBe(1);
  });

  test("keeps its time when its note is edited after a ride", async () => {
    const rider = await server.createRider();
    const entry = await addEntry(rider, 0);
    await uploadRide(rider, { distanceKm: 2, ageDays: 0 });

    await server.sendRequest(rider, `PATCH /service-entries/${entry.id}`, { note: "New pads" });

    expect(await getBrakesProgressKm(rider)).toBe(2);
  });

  test("gives way to the previous entry when it is deleted", async () => {
    const rider = await createRiderWithRides();
    await addEntry(rider, 5);
    const entry = await addEntry(rider, 0);

    await server.sendRequest(rider, `DELETE /service-entries/${entry.id}`);

    expect(await getBrakesProgressKm(rider)).toBe(1);
  });
});

test("a renamed custom item keeps its progress since a service that preceded its creation", async () => {
  const rider = await server.createRider({ isPro: true });
  await uploadRide(rider, { distanceKm: 4, ageDays: 10 });
  await uploadRide(rider, { distanceKm: 1, ageDays: 2 });
  await addEntry(rider, 5, { kind: "Latch" });
  const { body: item } = await server.sendRequest(rider, `POST /scooters/${rider.scooterId}/maintenance`, {
    name: "Latch",
    intervalKm: 500,
  });

  const { body } = await server.sendRequest(rider, `PATCH /maintenance-items/${item.id}`, {
    name: "Stem latch",
  });

  expect(body.distanceSinceDoneKm).toBe(1);
});

describe("an edited ride", () => {
  test("counts without its excluded range", async () => {
    const rider = await server.createRider();
    const ride = await uploadRide(rider, { distanceKm: 3, ageDays: 0 });
    const endedAt = new Date(Date.parse(ride.startedAt) + 100_000).toISOString();

    await server.sendRequest(rider, `PATCH /rides/${ride.id}`, {
      excludedRanges: [{ startedAt: ride.startedAt, endedAt, reason: "manual" }],
    });

    expect(await getBrakesProgressKm(rider)).toBeCloseTo(2, 1);
    expect((await listScooters(rider))[0].totalDistanceKm).toBeCloseTo(2, 1);
  });

  test("moves its distance to a scooter that was added after it", async () => {
    const rider = await server.createRider({ isPro: true });
    const ride = await uploadRide(rider, { distanceKm: 3, ageDays: 0 });
    const { body: weekender } = await addScooter(rider);

    await server.sendRequest(rider, `PATCH /rides/${ride.id}`, { scooterId: weekender.id });

    expect([await getBrakesProgressKm(rider), await getBrakesProgressKm(rider, weekender.id)]).toEqual([
      0, 3,
    ]);
    expect(await listScooters(rider)).toMatchObject([
      { id: weekender.id, totalDistanceKm: 3 },
      { totalDistanceKm: 0 },
    ]);
  });
});
