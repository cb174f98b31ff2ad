import { DAY_MS } from "@kickwatt/core/units/conversions";
import { expect, test } from "vitest";
import { startTestServer } from "../server/support/startTestServer";
import { createCellRecording } from "../support/createCellRecording";

const server = await startTestServer();

test("acceptance 8: a ride across 5 new cells raises the Territory count and the explorers value by 5", async () => {
  const rider = await server.createRider();
  const getTotals = async () => ({
    cellCount: (await server.sendRequest(rider, "GET /territory")).body.cellCount,
    explorersValue: (await server.sendRequest(rider, "GET /leaderboards?metric=explorers")).body.ownEntry
      ?.value,
  });
  await server.uploadRide(rider, createCellRecording(3, Date.now() - 10 * DAY_MS));
  expect(await getTotals()).toEqual({ cellCount: 3, explorersValue: undefined });

  await server.uploadRide(rider, createCellRecording(8));

  expect(await getTotals()).toEqual({ cellCount: 8, explorersValue: 5 });
});
