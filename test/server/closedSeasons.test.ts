import { DAY_MS } from "@kickwatt/core/units/conversions";
import { describe, expect, test } from "vitest";
import { createSteadyRecording } from "../support/createSteadyRecording";
import { createCropRanges, sendRide } from "./support/sendRide";
import { startTestServer } from "./support/startTestServer";

const server = await startTestServer();
await server.queryRows("DELETE FROM seasons");
await server.queryRows(
  "INSERT INTO seasons (name, starts_at, ends_at) VALUES ('Last', now() - interval '90 days', now())",
);

async function endSeason(ageHours: number) {
  await server.queryRows("UPDATE seasons SET ends_at = now() - make_interval(hours => $1)", [ageHours]);
  await server.waitForDerivedData();
}

/** Uploads a ride of the season when that ended ageHours ago. */
async function uploadAfterSeasonEnd(ageHours: number) {
  await endSeason(ageHours);
  const rider = await server.createRider();
  const ride = await sendRide(
    server,
    rider,
    createSteadyRecording({ startedAtMs: Date.now() - 60 * DAY_MS }),
  );
  return {
    rider,
    ride,
    editRide: (changes: object) => server.sendRequest(rider, `PATCH /rides/${ride.id}`, changes),
    getOwnResult: async () => (await server.sendRequest(rider, "GET /seasons/recap")).body.recap.ownResult,
  };
}

test("a ride uploaded within 3 days of the season's end counts for it", async () => {
  const { getOwnResult } = await uploadAfterSeasonEnd(71);

  expect(await getOwnResult()).toMatchObject({ distanceM: 1000 });
});

describe("a ride uploaded later", () => {
  test("is verified, and says that it is not on the season's boards", async () => {
    const { ride } = await uploadAfterSeasonEnd(73);

    expect(ride).toMatchObject({ status: "verified", isSeasonRanked: false, isSeasonClosed: true });
  });

  test("does not count for the season", async () => {
    const { getOwnResult } = await uploadAfterSeasonEnd(73);

    expect(await getOwnResult()).toBeNull();
  });

  test("stays off the boards when a curator's edit rebuilds them", async () => {
    const { getOwnResult } = await uploadAfterSeasonEnd(73);

    await endSeason(74);

    expect(await getOwnResult()).toBeNull();
  });
});

describe("a ride whose season has closed since its upload", () => {
  async function prepareRide() {
    const context = await uploadAfterSeasonEnd(1);
    await endSeason(73);
    return context;
  }

  test("stays on the season's boards", async () => {
    expect(await (await prepareRide()).getOwnResult()).toMatchObject({ distanceM: 1000 });
  });

  test("cannot be measured again", async () => {
    const { ride, editRide } = await prepareRide();

    expect(await editRide({ excludedRanges: createCropRanges(ride, 100) })).toMatchObject({
      status: 409,
      body: { error: { code: "season_closed" } },
    });
  });

  test("can be titled and hidden, by a request that repeats its ranges and scooter", async () => {
    const { ride, editRide } = await prepareRide();
    const changes = {
      title: "To work",
      isHiddenFromOthers: true,
      excludedRanges: [],
      scooterId: ride.scooterId,
    };

    expect((await editRide(changes)).body).toMatchObject(changes);
  });

  test("can be deleted", async () => {
    const { rider, ride, getOwnResult } = await prepareRide();

    await server.sendRequest(rider, `DELETE /rides/${ride.id}`);

    expect(await getOwnResult()).toBeNull();
  });
});
