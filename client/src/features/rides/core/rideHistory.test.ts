import { expect, test } from "vitest";
import type { RideSummary } from "../../../services/localRides/localRide";
import { groupRidesByWeek, listMissingRideIds } from "./rideHistory";

/** localTime has no offset, so it is in the time zone in which weeks are cut. */
function createSummary(localTime: string, overrides: Partial<RideSummary> = {}): RideSummary {
  return {
    id: localTime,
    scooterId: "scooter",
    startedAtMs: Date.parse(localTime),
    endedAtMs: Date.parse(localTime) + 900_000,
    status: "verified",
    rejectReason: null,
    metrics: { distanceM: 5000, movingSeconds: 900, topSpeedKmh: 25, avgSpeedKmh: 20, elevGainM: 0 },
    trimmedPolyline: null,
    ...overrides,
  };
}

test("a week runs from Monday to Sunday, also across New Year", () => {
  const rides = ["2027-01-04T00:00", "2027-01-03T23:59", "2026-12-28T00:00"].map((time) =>
    createSummary(time),
  );

  const weeks = groupRidesByWeek(rides, -Infinity, 0);

  expect(weeks.map((week) => week.rides.map((ride) => ride.id))).toEqual([
    ["2027-01-04T00:00"],
    ["2027-01-03T23:59", "2026-12-28T00:00"],
  ]);
});

test("a week's totals count pending rides and leave rejected ones out", () => {
  const rides = [
    createSummary("2026-06-17T08:00", { status: "pending" }),
    createSummary("2026-06-16T08:00", { status: "rejected" }),
    createSummary("2026-06-15T08:00"),
  ];

  expect(groupRidesByWeek(rides, -Infinity, 0)[0]?.totals).toEqual({
    rideCount: 2,
    distanceM: 10_000,
    movingSeconds: 1800,
  });
});

test("a week that continues on the next page has no totals", () => {
  const ride = createSummary("2026-06-17T08:00");

  expect(groupRidesByWeek([ride], ride.startedAtMs, 0)[0]?.totals).toBeNull();
});

test("the week in which the history window begins is listed from that time", () => {
  const historyStartMs = Date.parse("2026-06-17T12:00");

  const [week] = groupRidesByWeek([createSummary("2026-06-19T08:00")], -Infinity, historyStartMs);

  expect(week).toMatchObject({ listedFromMs: historyStartMs, totals: { rideCount: 1 } });
});

test("the week of a pending ride before the history window has no totals", () => {
  const ride = createSummary("2026-06-02T08:00", { status: "pending" });

  expect(groupRidesByWeek([ride], -Infinity, Date.parse("2026-06-17T12:00"))[0]?.totals).toBeNull();
});

test("only a ride with a server verdict can be missing on the server", () => {
  const localRides = [
    createSummary("2026-06-17T08:00", { id: "verified" }),
    createSummary("2026-06-17T09:00", { id: "rejected", status: "rejected", rejectReason: "too_few_points" }),
    createSummary("2026-06-17T10:00", {
      id: "refused",
      status: "rejected",
      rejectReason: "validation_failed",
    }),
    createSummary("2026-06-17T11:00", { id: "pending", status: "pending" }),
  ];

  expect(listMissingRideIds(localRides, [], -Infinity)).toEqual(["verified", "rejected"]);
});

test("a ride beyond the loaded pages is not missing", () => {
  expect(listMissingRideIds([createSummary("2026-06-15T08:00")], [], Date.parse("2026-06-16T08:00"))).toEqual(
    [],
  );
});
