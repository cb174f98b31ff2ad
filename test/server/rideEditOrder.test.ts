import { HOUR_MS } from "@kickwatt/core/units/conversions";
import { expect, test } from "vitest";
import { createSteadyRecording } from "../support/createSteadyRecording";
import { createCropRanges } from "./support/sendRide";
import { startTestServer } from "./support/startTestServer";

const server = await startTestServer();

async function prepareRide() {
  const rider = await server.createRider();
  const ride = await server.uploadRide(rider, createSteadyRecording({ distanceM: 1000 }));
  const editRide = async (request: object) =>
    (await server.sendRequest(rider, `PATCH /rides/${ride.id}`, request)).body;
  return { ride, editRide };
}

function createTimestamp(offsetHours: number): string {
  return new Date(Date.now() + offsetHours * HOUR_MS).toISOString();
}

test("a repeated edit does not unhide a ride that was hidden since", async () => {
  const { editRide } = await prepareRide();
  const request = { isHiddenFromOthers: false, editedAt: createTimestamp(-2) };
  await editRide(request);
  await editRide({ isHiddenFromOthers: true, editedAt: createTimestamp(-1) });

  expect((await editRide(request)).isHiddenFromOthers).toBe(true);
});

test("older ranges that arrive last do not measure the ride again", async () => {
  const { ride, editRide } = await prepareRide();
  await editRide({ excludedRanges: createCropRanges(ride, 120), editedAt: createTimestamp(-1) });

  expect((await editRide({ excludedRanges: [], editedAt: createTimestamp(-2) })).distanceM).toBe(600);
});

test("an older edit changes only the fields that were not edited since", async () => {
  const { editRide } = await prepareRide();
  await editRide({ title: "Newer" });

  const editedRide = await editRide({
    title: "Older",
    isHiddenFromOthers: true,
    editedAt: createTimestamp(-1),
  });

  expect(editedRide).toMatchObject({ title: "Newer", isHiddenFromOthers: true });
});

test("an editedAt in the future does not block later edits", async () => {
  const { editRide } = await prepareRide();
  await editRide({ title: "First", editedAt: createTimestamp(24) });

  expect((await editRide({ title: "Second", editedAt: createTimestamp(0) })).title).toBe("Second");
});
