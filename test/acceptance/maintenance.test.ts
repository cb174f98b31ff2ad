import { DAY_MS } from "@kickwatt/core/units/conversions";
import type { DemoRider } from "@kickwatt/dev/demo/demoAccounts";
import { expect, test } from "vitest";
import { createGarageHelpers } from "../server/support/garageHelpers";
import { startTestServer } from "../server/support/startTestServer";
import { createSteadyRecording } from "../support/createSteadyRecording";

const server = await startTestServer();
const { backdateItems, getItem, listItems } = createGarageHelpers(server);

/** One ride a day, at 25 m a second to keep the uploads short. */
async function uploadRides(rider: DemoRider, distancesM: number[]) {
  for (const [index, distanceM] of distancesM.entries()) {
    const startedAtMs = Date.now() - (distancesM.length - index) * DAY_MS;
    await server.uploadRide(rider, createSteadyRecording({ distanceM, speedKmh: 90, startedAtMs }));
  }
}

test("acceptance 10: brakes last done at 0 km are due after rides of 300 km in total", async () => {
  const rider = await server.createRider();

  await uploadRides(rider, [200_000, 100_000]);

  expect(await getItem(rider, "brakes")).toMatchObject({
    lastDoneKm: 0,
    distanceSinceDoneKm: 300,
    isDue: true,
  });
});

test("brakes are not due after 299.9 km", async () => {
  const rider = await server.createRider();

  await uploadRides(rider, [200_000, 99_900]);

  expect(await getItem(rider, "brakes")).toMatchObject({ distanceSinceDoneKm: 299.9, isDue: false });
});

test.each([
  [13, false],
  [14, true],
])("on day %i, isDue of the tyre pressure is %s", async (dayCount, expectedIsDue) => {
  const rider = await server.createRider();

  await backdateItems(rider, dayCount);

  expect((await getItem(rider, "tyrePressure")).isDue).toBe(expectedIsDue);
});

test("a scooter added with 1,200 km on its odometer has nothing due", async () => {
  const rider = await server.createRider({ odometerStartKm: 1200 });

  expect(await listItems(rider)).toMatchObject(Array(4).fill({ lastDoneKm: 1200, isDue: false }));
});
