import { offsetCoordinate } from "@kickwatt/core/geo/coordinates";
import type { Visibility } from "@kickwatt/core/schemas/profile";
import type { HeatCell } from "@kickwatt/core/schemas/territory";
import { h3 } from "@kickwatt/core/territory/h3";
import { TRACK_ORIGIN } from "@kickwatt/core/testing/syntheticTrack";
import { DAY_MS } from "@kickwatt/core/units/conversions";
import type { DemoRider } from "@kickwatt/dev/demo/demoAccounts";
import { beforeEach, expect, test } from "vitest";
import { createSteadyRecording } from "../support/createSteadyRecording";
import { startTestServer } from "./support/startTestServer";

const server = await startTestServer();
const viewer = await server.createRider({ isPro: true });
const ROUTE_LENGTH_M = 2000;

beforeEach(() => server.queryRows("DELETE FROM accounts WHERE id <> $1", [viewer.id]));

function rideRoute(rider: DemoRider, ageDays = 0) {
  const startedAtMs = Date.now() - ageDays * DAY_MS;
  return server.uploadRide(
    rider,
    createSteadyRecording({ distanceM: ROUTE_LENGTH_M, speedKmh: 36, startedAtMs }),
  );
}

function createRouteRiders(riderCount: number, visibility: Visibility = "followers") {
  return Promise.all(
    Array.from({ length: riderCount }, async () => {
      const rider = await server.createRider({ visibility });
      return { ...rider, rideId: (await rideRoute(rider)).id };
    }),
  );
}

/** The sorted cells between two distances from the route's start. */
function listRouteCellIds(fromM: number, toM: number) {
  const cellIds = new Set<string>();
  for (let y = fromM; y <= toM; y += 10) {
    const { lat, lon } = offsetCoordinate(TRACK_ORIGIN, { x: 0, y });
    cellIds.add(h3.latLngToCell(lat, lon, 9));
  }
  return [...cellIds].sort();
}

function requestHeatMap(
  rider: DemoRider,
  { lat = TRACK_ORIGIN.lat, lon = TRACK_ORIGIN.lon, radiusM = 6000 } = {},
) {
  return server.sendRequest(rider, `GET /territory/heat-map?lat=${lat}&lon=${lon}&radiusM=${radiusM}`);
}

async function listHeatCells(area?: Parameters<typeof requestHeatMap>[1]) {
  await server.waitForDerivedData();
  const cells: HeatCell[] = (await requestHeatMap(viewer, area)).body.cells;
  return cells.sort((a, b) => (a.cellId < b.cellId ? -1 : 1));
}

const TRIMMED_ROUTE_CELLS = listRouteCellIds(200, 1800).map((cellId) => ({ cellId, level: 1 }));

test("reveals no cell of 4 riders, however often they ride it", async () => {
  const riders = await createRouteRiders(4);
  await Promise.all(riders.map((rider) => rideRoute(rider, 1)));

  expect(await listHeatCells()).toEqual([]);
});

test("shows the trimmed route of 5 riders, as levels without counts", async () => {
  await createRouteRiders(5);

  expect(await listHeatCells()).toEqual(TRIMMED_ROUTE_CELLS);
});

test("reveals no cell that only a trimmed end crosses", async () => {
  await createRouteRiders(5, "public");
  const sharedCellIds = listRouteCellIds(200, 1800);
  const endCellIds = listRouteCellIds(0, ROUTE_LENGTH_M).filter((cellId) => !sharedCellIds.includes(cellId));

  const cells = await listHeatCells();

  expect(endCellIds).not.toEqual([]);
  expect(cells.filter((cell) => endCellIds.includes(cell.cellId))).toEqual([]);
});

test("does not count private riders", async () => {
  await Promise.all([createRouteRiders(4), createRouteRiders(5, "private")]);

  expect(await listHeatCells()).toEqual([]);
});

test("counts the earlier rides of a rider who stops being private", async () => {
  const [[rider]] = await Promise.all([createRouteRiders(1, "private"), createRouteRiders(4)]);

  await server.sendRequest(rider, "PATCH /profile", { visibility: "public" });

  expect(await listHeatCells()).toEqual(TRIMMED_ROUTE_CELLS);
});

test("counts a private rider who shares their rides by accepting a follower", async () => {
  const [[rider], [follower]] = await Promise.all([createRouteRiders(1, "private"), createRouteRiders(4)]);
  await server.sendRequest(follower, `PUT /follows/${rider.id}`);

  await server.sendRequest(rider, `PUT /followers/${follower.id}`, { shouldShareRides: true });

  expect(await listHeatCells()).toEqual(TRIMMED_ROUTE_CELLS);
});

test("stops counting a rider who turns private", async () => {
  const [rider] = await createRouteRiders(5);

  await server.sendRequest(rider, "PATCH /profile", { visibility: "private" });

  expect(await listHeatCells()).toEqual([]);
});

test("stops counting a rider who deletes their only ride", async () => {
  const [rider] = await createRouteRiders(5);

  await server.sendRequest(rider, `DELETE /rides/${rider.rideId}`);

  expect(await listHeatCells()).toEqual([]);
});

test("keeps counting a rider who deletes one of two rides", async () => {
  const [rider] = await createRouteRiders(5);
  await rideRoute(rider, 1);

  await server.sendRequest(rider, `DELETE /rides/${rider.rideId}`);

  expect(await listHeatCells()).toEqual(TRIMMED_ROUTE_CELLS);
});

test.each([
  { hiddenFlags: [true], expectedCells: [] },
  { hiddenFlags: [true, true, false], expectedCells: TRIMMED_ROUTE_CELLS },
])("follows a ride's hidden flag through $hiddenFlags", async ({ hiddenFlags, expectedCells }) => {
  const [rider] = await createRouteRiders(5);

  for (const isHiddenFromOthers of hiddenFlags) {
    await server.sendRequest(rider, `PATCH /rides/${rider.rideId}`, { isHiddenFromOthers });
  }

  expect(await listHeatCells()).toEqual(expectedCells);
});

test("stops counting a deleted account", async () => {
  const [rider] = await createRouteRiders(5);

  await server.sendRequest(rider, "DELETE /account");

  expect(await listHeatCells()).toEqual([]);
});

test("raises the level at 10 riders", async () => {
  await createRouteRiders(10);

  expect(await listHeatCells()).toEqual(TRIMMED_ROUTE_CELLS.map((cell) => ({ ...cell, level: 2 })));
});

test("leaves out cells beyond the requested area", async () => {
  await createRouteRiders(5);

  expect(await listHeatCells({ lon: TRACK_ORIGIN.lon + 0.2 })).toEqual([]);
});

test.each([
  { radiusM: 16_000, resolution: 8 },
  { radiusM: 25_000, resolution: 7 },
])(
  "returns each parent of resolution $resolution once for a radius of $radiusM m",
  async ({ radiusM, resolution }) => {
    await createRouteRiders(5);
    const parentIds = new Set(TRIMMED_ROUTE_CELLS.map(({ cellId }) => h3.cellToParent(cellId, resolution)));

    expect((await listHeatCells({ radiusM })).map((cell) => cell.cellId)).toEqual([...parentIds]);
  },
);

test("returns 403 to a free rider", async () => {
  expect((await requestHeatMap(await server.createRider())).body.error.code).toBe("pro_required");
});

test.each([
  { field: "lat", value: 91 },
  { field: "lon", value: NaN },
  { field: "radiusM", value: 25_001 },
])("refuses a $field of $value", async ({ field, value }) => {
  const { body } = await requestHeatMap(viewer, { [field]: value });

  expect(body.error).toEqual({ code: "validation_failed", message: expect.stringContaining(field) });
});
