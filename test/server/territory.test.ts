import { DAY_MS } from "@kickwatt/core/units/conversions";
import { CITY_IDS, type DemoRider } from "@kickwatt/dev/demo/demoAccounts";
import { beforeEach, expect, test } from "vitest";
import { createCellRecording } from "../support/createCellRecording";
import { startTestServer } from "./support/startTestServer";

const server = await startTestServer();

beforeEach(() => server.queryRows("DELETE FROM accounts"));

function rideCells(rider: DemoRider, cellCount: number, ageDays: number) {
  return server.uploadRide(rider, createCellRecording(cellCount, Date.now() - ageDays * DAY_MS));
}

async function createExplorer(cellCount: number, cityId = CITY_IDS.berlin) {
  const rider = await server.createRider({ cityId });
  await rideCells(rider, cellCount, 400);
  return rider;
}

async function getTerritory(rider: DemoRider) {
  return (await server.sendRequest(rider, "GET /territory")).body;
}

test("a rider without rides has no cells and no rank", async () => {
  await createExplorer(2);

  expect(await getTerritory(await server.createRider())).toEqual({
    cellCount: 0,
    worldRank: null,
    cityRank: null,
    cellIds: [],
    weekCellIds: [],
    latestCellIds: [],
    cityCentre: { lat: 52.52, lon: 13.41 },
  });
});

test("ranks compare all-time counts, and equal counts share a rank", async () => {
  await Promise.all([
    createExplorer(6, CITY_IDS.paris),
    createExplorer(5),
    createExplorer(3),
    createExplorer(2),
  ]);

  expect(await getTerritory(await createExplorer(3))).toMatchObject({ worldRank: 3, cityRank: 2 });
});

test("the city rank follows a change of city", async () => {
  const [rider] = await Promise.all([createExplorer(3), createExplorer(6, CITY_IDS.paris)]);

  await server.sendRequest(rider, "PATCH /profile", { cityId: CITY_IDS.paris });

  expect((await getTerritory(rider)).cityRank).toBe(2);
});

test("this week's cells exclude those that an earlier week unlocked", async () => {
  const rider = await server.createRider();
  await rideCells(rider, 3, 8);
  const earlierCellIds = (await getTerritory(rider)).cellIds;

  await rideCells(rider, 5, 0);

  const { cellIds, weekCellIds } = await getTerritory(rider);
  expect([...earlierCellIds, ...weekCellIds].sort()).toEqual(cellIds.sort());
});

test("the latest cells are those of the last ride that unlocked any", async () => {
  const rider = await createExplorer(3);
  await rideCells(rider, 5, 20);
  await rideCells(rider, 4, 10);

  expect((await getTerritory(rider)).latestCellIds).toHaveLength(2);
});

test("deleting a ride locks only the cells that no other ride crossed", async () => {
  const rider = await server.createRider();
  const firstRide = await rideCells(rider, 6, 20);
  await rideCells(rider, 4, 10);

  await server.sendRequest(rider, `DELETE /rides/${firstRide.id}`);

  expect((await getTerritory(rider)).cellCount).toBe(4);
});
