import type { Ride } from "@kickwatt/core/schemas/ride";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@kickwatt/core/units/conversions";
import { CITY_IDS, type DemoRider } from "@kickwatt/dev/demo/demoAccounts";
import { describe, expect, test } from "vitest";
import { createSteadyRecording } from "../support/createSteadyRecording";
import { startTestServer } from "./support/startTestServer";

const { createRider, queryRows, sendRequest, uploadRide } = await startTestServer();
const viewer = await createRider();
// No season closes between the rides and their edits.
await queryRows("DELETE FROM seasons");

/** Last week's Monday, 00:00 UTC. The Unix epoch was a Thursday. */
const MONDAY_MS = Date.now() - ((Date.now() + 3 * DAY_MS) % (7 * DAY_MS)) - 7 * DAY_MS;

function createOwner() {
  return createRider({ visibility: "public", cityId: CITY_IDS.berlin });
}

function uploadDatedRide(rider: DemoRider, { dayIndex = 0, hour = 8, distanceM = 300 }) {
  const startedAtMs = MONDAY_MS + dayIndex * DAY_MS + hour * HOUR_MS;
  return uploadRide(rider, createSteadyRecording({ startedAtMs, distanceM }));
}

async function getHighlights(ride: Ride, rider = viewer) {
  return (await sendRequest(rider, `GET /rides/${ride.id}`)).body.highlights;
}

function hideRide(owner: DemoRider, ride: Ride) {
  return sendRequest(owner, `PATCH /rides/${ride.id}`, { isHiddenFromOthers: true });
}

describe("the first ride", () => {
  test("is not also the longest", async () => {
    const ride = await uploadDatedRide(await createOwner(), {});

    expect(await getHighlights(ride)).toEqual({
      badges: [],
      isFirstRide: true,
      isLongestRide: false,
      streakDayCount: 1,
    });
  });

  test("loses the highlight to an earlier ride that is uploaded later", async () => {
    const owner = await createOwner();
    const ride = await uploadDatedRide(owner, { dayIndex: 2 });

    await uploadDatedRide(owner, { dayIndex: 0 });

    expect(await getHighlights(ride)).toMatchObject({ isFirstRide: false });
  });
});

describe("a ride of 800 m after rides of 300 m and 1,000 m", () => {
  async function uploadRides() {
    const owner = await createOwner();
    await uploadDatedRide(owner, { hour: 8, distanceM: 300 });
    const longerRide = await uploadDatedRide(owner, { hour: 9, distanceM: 1000 });
    return { owner, longerRide, ride: await uploadDatedRide(owner, { hour: 10, distanceM: 800 }) };
  }

  test("is not the longest, although the longer ride is hidden", async () => {
    const { owner, longerRide, ride } = await uploadRides();

    await hideRide(owner, longerRide);

    expect(await getHighlights(ride)).toMatchObject({ isLongestRide: false });
  });

  test("is the longest once the longer ride is deleted", async () => {
    const { owner, longerRide, ride } = await uploadRides();

    await sendRequest(owner, `DELETE /rides/${longerRide.id}`);

    expect(await getHighlights(ride)).toMatchObject({ isLongestRide: true });
  });

  test("is the longest once an edit shortens the longer ride", async () => {
    const { owner, longerRide, ride } = await uploadRides();
    const startedAt = new Date(Date.parse(longerRide.startedAt) + MINUTE_MS).toISOString();

    await sendRequest(owner, `PATCH /rides/${longerRide.id}`, {
      excludedRanges: [{ startedAt, endedAt: longerRide.endedAt, reason: "manual" }],
    });

    expect(await getHighlights(ride)).toMatchObject({ isLongestRide: true });
  });
});

describe("the streak after rides on days 0, 2, 3 and 4", () => {
  async function uploadRides() {
    const owner = await createOwner();
    const ride = await uploadDatedRide(owner, { dayIndex: 4 });
    for (const dayIndex of [0, 2]) await uploadDatedRide(owner, { dayIndex });
    return { owner, ride, middleRide: await uploadDatedRide(owner, { dayIndex: 3 }) };
  }

  test("is 3 days, whatever the order of the uploads", async () => {
    const { ride } = await uploadRides();

    expect(await getHighlights(ride)).toMatchObject({ streakDayCount: 3 });
  });

  test("counts a day with two rides once", async () => {
    const { owner, ride } = await uploadRides();

    await uploadDatedRide(owner, { dayIndex: 3, hour: 15 });

    expect(await getHighlights(ride)).toMatchObject({ streakDayCount: 3 });
  });

  test("is no highlight of a day's second ride", async () => {
    const { owner } = await uploadRides();

    const secondRide = await uploadDatedRide(owner, { dayIndex: 4, hour: 15 });

    expect(await getHighlights(secondRide)).toMatchObject({ streakDayCount: 1 });
  });

  test("ends at a deleted ride", async () => {
    const { owner, ride, middleRide } = await uploadRides();

    await sendRequest(owner, `DELETE /rides/${middleRide.id}`);

    expect(await getHighlights(ride)).toMatchObject({ streakDayCount: 1 });
  });

  test("counts a hidden ride for the owner alone", async () => {
    const { owner, ride, middleRide } = await uploadRides();

    await hideRide(owner, middleRide);

    expect(await getHighlights(ride, owner)).toMatchObject({ streakDayCount: 3 });
    expect(await getHighlights(ride, viewer)).toMatchObject({ streakDayCount: 1 });
  });
});

test("a ride names the badge that it earned", async () => {
  const ride = await uploadDatedRide(await createOwner(), { distanceM: 10_100 });

  expect((await getHighlights(ride)).badges).toContainEqual({ code: "longestRide", tier: "bronze" });
});

test("a hidden ride's badge does not give another rider the ride's time", async () => {
  const owner = await createOwner();
  await hideRide(owner, await uploadDatedRide(owner, { distanceM: 10_100 }));

  const [badge] = (await sendRequest(viewer, `GET /profiles/${owner.id}/badges`)).body.items;

  expect(new Date(badge.earnedAt).toLocaleTimeString("de", { timeZone: "Europe/Berlin" })).toBe("00:00:00");
});
