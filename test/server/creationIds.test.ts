import { randomUUID } from "node:crypto";
import { getModelId, type DemoRider } from "@kickwatt/dev/demo/demoAccounts";
import { describe, expect, test } from "vitest";
import { createGarageHelpers } from "./support/garageHelpers";
import { startTestServer } from "./support/startTestServer";

const server = await startTestServer();
const { addScooter, getItem } = createGarageHelpers(server);
const modelId = await getModelId(server.dependencies, "NIU KQi3 Pro");

describe.each([
  { path: "/scooters", fields: { modelId, odometerStartKm: 0 }, textField: "nickname" },
  { path: "/scooters/:id/maintenance", fields: { intervalKm: 500 }, textField: "name" },
  { path: "/scooters/:id/service-entries", fields: { date: "2026-05-01" }, textField: "kind" },
])("POST $path", ({ path, fields, textField }) => {
  const resolvePath = (rider: DemoRider) => path.replace(":id", rider.scooterId);
  const createRow = (rider: DemoRider, id: string, text: string) =>
    server.sendRequest(rider, `POST ${resolvePath(rider)}`, { id, ...fields, [textField]: text });
  const listRows = async (rider: DemoRider) =>
    (await server.sendRequest(rider, `GET ${resolvePath(rider)}`)).body.items;

  test("creates one row for two concurrent requests with one id", async () => {
    const rider = await server.createRider({ isPro: true });
    const initialRowCount = (await listRows(rider)).length;
    const id = randomUUID();

    await Promise.all([createRow(rider, id, "First"), createRow(rider, id, "First")]);

    expect(await listRows(rider)).toHaveLength(initialRowCount + 1);
  });

  test("stores the fields of a repeated request", async () => {
    const rider = await server.createRider({ isPro: true });
    const id = randomUUID();
    await createRow(rider, id, "First");

    await createRow(rider, id, "Second");

    expect(await listRows(rider)).toContainEqual(expect.objectContaining({ id, [textField]: "Second" }));
  });

  test("refuses the id of another rider's row and leaves that row unchanged", async () => {
    const owner = await server.createRider({ isPro: true });
    const id = randomUUID();
    await createRow(owner, id, "First");

    const response = await createRow(await server.createRider({ isPro: true }), id, "Second");

    expect(response).toMatchObject({ status: 409, body: { error: { code: "id_conflict" } } });
    expect(await listRows(owner)).toContainEqual(expect.objectContaining({ id, [textField]: "First" }));
  });

  test("returns 400 for an id that is no UUID", async () => {
    const response = await createRow(await server.createRider({ isPro: true }), "1", "First");
    expect(response).toMatchObject({
      status: 400,
      body: { error: { message: expect.stringMatching(/^id:/) } },
    });
  });
});

test("a free rider can repeat the request for their only scooter", async () => {
  const rider = await server.createRider();
  expect((await addScooter(rider, { id: rider.scooterId })).status).toBe(201);
});

test("a custom item cannot take the id of a standard item", async () => {
  const rider = await server.createRider({ isPro: true });
  const item = { id: (await getItem(rider, "brakes")).id, name: "Bearings", intervalKm: 500 };

  const response = await server.sendRequest(rider, `POST /scooters/${rider.scooterId}/maintenance`, item);

  expect(response.status).toBe(409);
});
