import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { createSteadyRecording } from "../support/createSteadyRecording";
import { createGarageHelpers } from "./support/garageHelpers";
import { startTestServer } from "./support/startTestServer";

const server = await startTestServer();
const { addScooter, getItem, listScooters, setEntitlementState } = createGarageHelpers(server);

describe("GET /scooter-models", () => {
  test("returns more than 340 models in one page", async () => {
    const { body } = await server.sendRequest(await server.createRider(), "GET /scooter-models");

    expect(body.items.length).toBeGreaterThan(340);
    expect(body.nextCursor).toBeNull();
  });

  test("has three speed classes under the brand Other", async () => {
    const { body } = await server.sendRequest(await server.createRider(), "GET /scooter-models");

    const speedsKmh = body.items
      .filter(({ brand }) => brand === "Other")
      .map((model) => model.ratedTopSpeedKmh);
    expect(speedsKmh.sort((a, b) => a - b)).toEqual([25, 45, 100]);
  });
});

describe("POST /scooters", () => {
  test("returns the scooter with its model and a trimmed nickname", async () => {
    const rider = await server.createRider({ isPro: true });

    const response = await addScooter(rider, { nickname: " Blue ", odometerStartKm: 12.5 });

    expect(response).toMatchObject({
      status: 201,
      body: { nickname: "Blue", model: { brand: "NIU" }, totalDistanceKm: 12.5, active: true },
    });
  });

  test("returns 403 for a free rider's second scooter", async () => {
    const response = await addScooter(await server.createRider());

    expect(response).toMatchObject({ status: 403, body: { error: { code: "pro_required" } } });
  });

  test("accepts one of five concurrent requests from a free rider with an empty garage", async () => {
    const rider = await server.createRider();
    await server.sendRequest(rider, `DELETE /scooters/${rider.scooterId}`);

    const responses = await Promise.all(Array.from({ length: 5 }, () => addScooter(rider)));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 403, 403, 403, 403]);
  });

  test("returns 400 for a 51st scooter", async () => {
    const rider = await server.createRider({ isPro: true });
    for (let count = 1; count < 50; count++) await addScooter(rider);

    expect((await addScooter(rider)).body.error.message).toBe("scooters: a rider has at most 50");
  });

  test.each([
    ["modelId", randomUUID()],
    ["nickname", "x".repeat(41)],
    ["odometerStartKm", -1],
  ])("returns 400 that names an invalid %s", async (field, value) => {
    const response = await addScooter(await server.createRider({ isPro: true }), { [field]: value });

    expect(response).toMatchObject({
      status: 400,
      body: { error: { message: expect.stringContaining(field) } },
    });
  });
});

describe("totalDistanceKm", () => {
  test("adds verified rides to the odometer start", async () => {
    const rider = await server.createRider({ odometerStartKm: 100 });

    await server.uploadRide(rider, createSteadyRecording({ distanceM: 2000 }));

    expect(await listScooters(rider)).toMatchObject([{ totalDistanceKm: 102 }]);
  });

  test("excludes a rejected ride", async () => {
    const rider = await server.createRider({ odometerStartKm: 100 });

    await server.uploadRide(rider, createSteadyRecording({ distanceM: 5000, speedKmh: 200 }));

    expect(await listScooters(rider)).toMatchObject([{ totalDistanceKm: 100 }]);
  });
});

describe("PATCH /scooters/:id", () => {
  test("changes only the fields that it is sent", async () => {
    const rider = await server.createRider({ nickname: "Commuter" });
    const changes = { nfcTagId: "04A224B2", warrantyEnd: "2030-02-28" };

    const { body } = await server.sendRequest(rider, `PATCH /scooters/${rider.scooterId}`, changes);

    expect(body).toMatchObject({ ...changes, nickname: "Commuter" });
  });

  test("clears warrantyEnd with null", async () => {
    const rider = await server.createRider();
    const route = `PATCH /scooters/${rider.scooterId}`;
    await server.sendRequest(rider, route, { warrantyEnd: "2030-02-28" });

    expect((await server.sendRequest(rider, route, { warrantyEnd: null })).body.warrantyEnd).toBeNull();
  });

  test("takes a rewritten sticker's nfcTagId from its previous scooter", async () => {
    const rider = await server.createRider({ isPro: true });
    const { body: secondScooter } = await addScooter(rider);
    await server.sendRequest(rider, `PATCH /scooters/${rider.scooterId}`, { nfcTagId: "04A2" });

    await server.sendRequest(rider, `PATCH /scooters/${secondScooter.id}`, { nfcTagId: "04A2" });

    expect(await listScooters(rider)).toMatchObject([{ nfcTagId: null }, { nfcTagId: "04A2" }]);
  });

  test("keeps maintenance progress when the odometer start is corrected", async () => {
    const rider = await server.createRider({ odometerStartKm: 120 });
    await server.uploadRide(rider, createSteadyRecording({ distanceM: 2000 }));

    await server.sendRequest(rider, `PATCH /scooters/${rider.scooterId}`, { odometerStartKm: 1200 });

    expect(await getItem(rider, "brakes")).toMatchObject({ lastDoneKm: 1200, distanceSinceDoneKm: 2 });
  });

  test.each([
    ["modelId", randomUUID()],
    ["warrantyEnd", "2027-02-30"],
    ["warrantyEnd", "0000-01-01"],
    ["nfcTagId", "a\0b"],
  ])("returns 400 that names an invalid %s", async (field, value) => {
    const rider = await server.createRider();

    const response = await server.sendRequest(rider, `PATCH /scooters/${rider.scooterId}`, {
      [field]: value,
    });

    expect(response).toMatchObject({
      status: 400,
      body: { error: { message: expect.stringContaining(field) } },
    });
  });
});

describe("DELETE /scooters/:id", () => {
  test("keeps the scooter's rides", async () => {
    const rider = await server.createRider();
    const ride = await server.uploadRide(rider, createSteadyRecording());

    await server.sendRequest(rider, `DELETE /scooters/${rider.scooterId}`);

    expect(await listScooters(rider)).toEqual([]);
    expect((await server.sendRequest(rider, "GET /rides")).body.items).toMatchObject([{ id: ride.id }]);
  });

  test.each(["maintenance_items", "service_entries"])("deletes the scooter's %s", async (table) => {
    const rider = await server.createRider();
    await server.sendRequest(rider, `POST /maintenance-items/${(await getItem(rider, "brakes")).id}/done`);

    await server.sendRequest(rider, `DELETE /scooters/${rider.scooterId}`);

    expect(await server.queryRows(`SELECT FROM ${table} WHERE scooter_id = $1`, [rider.scooterId])).toEqual(
      [],
    );
  });

  test("returns 204 on a repeat", async () => {
    const rider = await server.createRider();
    await server.sendRequest(rider, `DELETE /scooters/${rider.scooterId}`);

    expect((await server.sendRequest(rider, `DELETE /scooters/${rider.scooterId}`)).status).toBe(204);
  });
});

describe("after a downgrade", () => {
  async function createDowngradedRider() {
    const rider = await server.createRider({ isPro: true, nickname: "Commuter" });
    const { body: weekender } = await addScooter(rider, { nickname: "Weekender" });
    await server.uploadRide({ ...rider, scooterId: weekender.id }, createSteadyRecording());
    await setEntitlementState(rider, "expired");
    return rider;
  }

  test("only the most recently used scooter is active", async () => {
    expect(await listScooters(await createDowngradedRider())).toMatchObject([
      { nickname: "Weekender", active: true },
      { nickname: "Commuter", active: false },
    ]);
  });

  test("a later rejected ride does not make its scooter active", async () => {
    const rider = await createDowngradedRider();

    await server.uploadRide(rider, createSteadyRecording({ distanceM: 10, startedAtMs: Date.now() }));

    expect((await listScooters(rider))[0]).toMatchObject({ nickname: "Weekender", active: true });
  });

  test("an upgrade makes every scooter active again", async () => {
    const rider = await createDowngradedRider();

    await setEntitlementState(rider, "active");

    expect(await listScooters(rider)).toMatchObject([{ active: true }, { active: true }]);
  });
});

test("GET /scooters lists only the viewer's removed scooters in removedIds", async () => {
  const rider = await server.createRider({ isPro: true });
  const otherRider = await server.createRider();
  await addScooter(rider);
  await server.sendRequest(rider, `DELETE /scooters/${rider.scooterId}`);
  await server.sendRequest(otherRider, `DELETE /scooters/${otherRider.scooterId}`);

  const { body } = await server.sendRequest(rider, "GET /scooters");

  expect(body.removedIds).toEqual([rider.scooterId]);
});

test("GET /scooters/:id/discount-codes returns the brand's codes up to their last valid day", async () => {
  const rider = await server.createRider({ modelName: "NIU KQi3 Pro" });
  await server.queryRows(
    `INSERT INTO discount_codes (brand, code, description, valid_until)
     SELECT brand, code, '10% off', (now() AT TIME ZONE 'Europe/Berlin')::date + day_offset
     FROM (VALUES ('niu', 'NEXT_WEEK', 7), ('NIU', 'TODAY', 0), ('NIU', 'EXPIRED', -1), ('Xiaomi', 'OTHER_BRAND', 7))
       AS codes (brand, code, day_offset)`,
  );

  const { body } = await server.sendRequest(rider, `GET /scooters/${rider.scooterId}/discount-codes`);

  expect(body.items).toMatchObject([{ code: "TODAY" }, { code: "NEXT_WEEK" }]);
});
