import { DEMO_RIDERS } from "@kickwatt/dev/demo/demoRiders";
import { seedRider } from "@kickwatt/dev/demo/seedRiders";
import { expect, test } from "vitest";
import { startTestServer } from "./support/startTestServer";

const server = await startTestServer();

/** Seeds one demo rider and returns their rides, newest first. */
async function seedRides(handle: string) {
  const index = DEMO_RIDERS.findIndex((options) => options.handle === handle);
  const rider = await seedRider(server.dependencies, DEMO_RIDERS[index], index);
  return (await server.sendRequest(rider, "GET /rides?limit=50")).body.items;
}

const [freeRides, friendRides] = await Promise.all([seedRides("sam"), seedRides("mara")]);
const allRides = [...freeRides, ...friendRides];

test("every demo ride is verified", () => {
  expect(new Set(allRides.map((ride) => ride.status))).toEqual(new Set(["verified"]));
});

test("no demo ride ends in the future", () => {
  expect(allRides.filter((ride) => Date.parse(ride.endedAt) > Date.now())).toEqual([]);
});

test("demo rides start between 07:00 and 19:00 in their city", () => {
  const hourFormat = new Intl.DateTimeFormat("en-GB", { timeZone: "Europe/Berlin", hour: "numeric" });

  const hours = allRides.map((ride) => Number(hourFormat.format(Date.parse(ride.startedAt))));

  expect(hours.filter((hour) => hour < 7 || hour >= 19)).toEqual([]);
});

test("the free login's history holds one mixed trip, whose bus leg is left out", () => {
  const mixedTrips = freeRides.filter((ride) => ride.excludedRanges.length > 0);

  expect(mixedTrips).toMatchObject([{ title: "Out to the lake", excludedRanges: [{ reason: "transit" }] }]);
  expect(mixedTrips[0].topSpeedKmh).toBeLessThan(30);
  expect(mixedTrips[0].distanceM).toBeGreaterThan(5000);
});

test("a friend's latest ride is her longest", () => {
  expect(friendRides[0]).toMatchObject({
    title: "Around Tempelhofer Feld",
    distanceM: Math.max(...friendRides.map((ride) => ride.distanceM)),
  });
});
