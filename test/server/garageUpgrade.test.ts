import { findBadges, getProgressValues } from "@kickwatt/server/repositories/badge.repository";
import { findMaintenanceRows } from "@kickwatt/server/repositories/maintenance.repository";
import { findScooters } from "@kickwatt/server/repositories/scooter.repository";
import { findServiceEntries } from "@kickwatt/server/repositories/serviceEntry.repository";
import { expect, test } from "vitest";
import { upgradeDatabase } from "./support/upgradeDatabase";

const RELEASE_1_1_MIGRATION_COUNT = 17;
const PROFILE_ID = "00000000-0000-4000-8000-000000000001";
const SCOOTER_ID = "00000000-0000-4000-8000-000000000002";
const FEBRUARY_RIDE_ID = "00000000-0000-4000-8000-000000000003";
const APRIL_RIDE_ID = "00000000-0000-4000-8000-000000000004";

// The screws and the latch were marked as done in March, and the latch's entry was deleted.
const pool = await upgradeDatabase(
  RELEASE_1_1_MIGRATION_COUNT,
  `INSERT INTO cities VALUES (2867714, 'München', 'Bavaria', 'DE', 'Europe/Berlin', 1260391);
   INSERT INTO accounts (id, email) VALUES ('${PROFILE_ID}', 'robin@example.com');
   INSERT INTO profiles (id, handle, city_id, units) VALUES ('${PROFILE_ID}', 'robin', 2867714, 'km');
   INSERT INTO scooters (id, owner_id, model_id, nickname, odometer_start_km, created_at)
     SELECT '${SCOOTER_ID}', '${PROFILE_ID}', id, '', 100, '2026-01-01T12:00Z'
     FROM scooter_models WHERE model = 'Max G30';
   INSERT INTO rides (id, owner_id, scooter_id, started_at, ended_at, point_count, status, distance_m,
       city_id, country_code, model_id, local_date)
     SELECT ride_id::uuid, owner_id, id, ride_date, ride_date, 0, 'verified', distance_m, 2867714, 'DE', model_id, ride_date
     FROM scooters, (
       VALUES ('${FEBRUARY_RIDE_ID}', date '2026-02-01', 9000), ('${APRIL_RIDE_ID}', date '2026-04-01', 17000)
     ) AS rides (ride_id, ride_date, distance_m);
   INSERT INTO profile_badges (profile_id, badge_id, earned_at)
     SELECT '${PROFILE_ID}', id, '2026-04-01T12:00Z' FROM badges WHERE code = 'distance' AND tier = 'bronze';
   INSERT INTO maintenance_items (scooter_id, kind, name, interval_km, last_done_at, last_done_km) VALUES
     ('${SCOOTER_ID}', 'brakes', NULL, 300, '2026-01-01T12:00Z', 100),
     ('${SCOOTER_ID}', 'screws', NULL, 200, '2026-03-01T12:00:00.0009Z', 109),
     ('${SCOOTER_ID}', 'tyreWear', NULL, 1000, '2026-01-01T12:00Z', 100),
     ('${SCOOTER_ID}', 'custom', 'Latch', 500, '2026-03-02T12:00Z', 109);
   INSERT INTO service_entries (scooter_id, date, kind, note, cost_cents, currency, created_at) VALUES
     ('${SCOOTER_ID}', '2026-03-01', 'screws', '', NULL, NULL, '2026-03-01T12:00:00.0009Z'),
     ('${SCOOTER_ID}', '2026-02-10', 'brakes', 'New pads', 2500, 'EUO', '2026-05-01T12:00Z');`,
);

test.each([
  { kind: "screws", lastDoneAt: "2026-03-01T12:00:00.000Z", lastDoneKm: 109, distanceSinceDoneKm: 17 },
  { kind: "custom", lastDoneAt: "2026-03-02T12:00:00.000Z", lastDoneKm: 109, distanceSinceDoneKm: 17 },
  { kind: "tyreWear", lastDoneAt: "2026-01-01T12:00:00.000Z", lastDoneKm: 100, distanceSinceDoneKm: 26 },
])("the $kind item keeps its date and its progress", async (expectedItem) => {
  expect(await findMaintenanceRows(pool, SCOOTER_ID)).toContainEqual(expect.objectContaining(expectedItem));
});

test("a stored service entry counts as done on its date", async () => {
  const [brakes] = await findMaintenanceRows(pool, SCOOTER_ID);

  expect(brakes).toMatchObject({ lastDoneDate: "2026-02-10", distanceSinceDoneKm: 17 });
});

test("the service log keeps every entry, also one with an unknown currency", async () => {
  expect(await findServiceEntries(pool, { scooterId: SCOOTER_ID, after: null, limit: 10 })).toMatchObject([
    { date: "2026-03-01", kind: "screws" },
    { date: "2026-02-10", kind: "brakes", note: "New pads", costCents: 2500, currency: "EUO" },
  ]);
});

test("the scooter's maxSpeedKmh is its model's rating", async () => {
  expect(await findScooters(pool, PROFILE_ID)).toMatchObject([{ maxSpeedKmh: 30, totalDistanceKm: 126 }]);
});

test("badge progress includes the stored rides", async () => {
  expect(await getProgressValues(pool, PROFILE_ID)).toMatchObject({
    distance: 26_000,
    rides: 2,
    longestRide: 17_000,
  });
});

test("a badge keeps its date and gains the ride that earned it", async () => {
  const earnedBadges = (await findBadges(pool, PROFILE_ID)).filter(({ earnedAt }) => earnedAt !== null);

  expect(earnedBadges).toMatchObject([{ earnedAt: "2026-04-01T12:00:00.000Z", rideId: APRIL_RIDE_ID }]);
});
