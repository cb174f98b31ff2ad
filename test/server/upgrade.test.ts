import { h3 } from "@kickwatt/core/territory/h3";
import { listCellRanges } from "@kickwatt/core/territory/heatMap";
import { findHeatCells } from "@kickwatt/server/repositories/heatMap.repository";
import { findProfile } from "@kickwatt/server/repositories/profile.repository";
import { findTerritoryJson } from "@kickwatt/server/repositories/territory.repository";
import { describe, expect, test } from "vitest";
import { upgradeDatabase } from "./support/upgradeDatabase";

const PROFILE_ID = "00000000-0000-4000-8000-000000000001";
const MUNICH_CENTRE = { lat: 48.14, lon: 11.58 };
const PARENT_ID = h3.latLngToCell(MUNICH_CENTRE.lat, MUNICH_CENTRE.lon, 8);
const CELL_IDS = h3.cellToChildren(PARENT_ID, 9);

describe("a database of release 1.0.0", async () => {
  const pool = await upgradeDatabase(
    14,
    `INSERT INTO cities VALUES (2867714, 'München', 'Bavaria', 'DE', 'Europe/Berlin', 1260391);
     INSERT INTO city_search_keys VALUES ('munich', 2867714, true);
     INSERT INTO accounts (id, email) VALUES ('${PROFILE_ID}', 'robin@example.com');
     INSERT INTO profiles (id, handle, city_id, units, cell_count) VALUES ('${PROFILE_ID}', 'robin', 2867714, 'km', 1);
     INSERT INTO scooters (owner_id, model_id, nickname, odometer_start_km)
       SELECT '${PROFILE_ID}', id, '', 0 FROM scooter_models LIMIT 1;
     INSERT INTO rides (id, owner_id, scooter_id, started_at, ended_at, point_count)
       SELECT gen_random_uuid(), owner_id, id, now(), now(), 0 FROM scooters;
     INSERT INTO hex_cells SELECT owner_id, '${CELL_IDS[0]}', id, started_at FROM rides;
     INSERT INTO heat_cells VALUES ('${CELL_IDS[0]}', 5), ('${CELL_IDS[6]}', 12);`,
  );

  test("keeps a profile and the stored name of its city", async () => {
    expect(await findProfile(pool, PROFILE_ID)).toMatchObject({ handle: "robin", city: "München" });
  });

  const getTerritory = async () => JSON.parse(await findTerritoryJson(pool, PROFILE_ID));

  test("gains the centre of that city", async () => {
    expect((await getTerritory()).cityCentre).toEqual(MUNICH_CENTRE);
  });

  test("keeps the rider's territory", async () => {
    expect(await getTerritory()).toMatchObject({ cellCount: 1, cellIds: [CELL_IDS[0]] });
  });

  test.each([
    {
      radiusM: 6000,
      cells: [
        { cellId: CELL_IDS[0], level: 1 },
        { cellId: CELL_IDS[6], level: 2 },
      ],
    },
    { radiusM: 16_000, cells: [{ cellId: PARENT_ID, level: 2 }] },
    { radiusM: 25_000, cells: [{ cellId: h3.cellToParent(PARENT_ID, 7), level: 2 }] },
  ])("keeps its heat map for a radius of $radiusM m", async ({ radiusM, cells }) => {
    expect(await findHeatCells(pool, listCellRanges({ ...MUNICH_CENTRE, radiusM }))).toEqual(cells);
  });
});
