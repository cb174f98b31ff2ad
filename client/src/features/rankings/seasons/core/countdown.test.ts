import type { CurrentSeason } from "@kickwatt/core/schemas/season";
import { expect, test } from "vitest";
import { computeSeasonStatus, hasSeasonChanged } from "./countdown";

const AUTUMN = { id: "1", name: "Autumn", startsAt: "2026-09-01T00:00Z", endsAt: "2026-12-01T00:00Z" };
const WINTER = { id: "2", name: "Winter", startsAt: "2026-12-01T00:00Z", endsAt: "2027-03-01T00:00Z" };
const SPRING = { id: "3", name: "Spring", startsAt: "2027-03-08T00:00Z", endsAt: "2027-06-01T00:00Z" };
const RESPONSE: CurrentSeason = { previousSeason: AUTUMN, season: WINTER, nextSeason: SPRING, cityRank: 14 };

function computeStatusAt(timestamp: string) {
  return computeSeasonStatus(RESPONSE, Date.parse(timestamp));
}

test("counts days beyond the length of a month", () => {
  expect(computeStatusAt("2027-01-07T20:18:51Z").countdown?.remainingTime).toEqual({
    days: 52,
    hours: 3,
    minutes: 41,
    seconds: 9,
  });
});

test("shows one second until the season has ended", () => {
  expect(computeStatusAt("2027-02-28T23:59:59.900Z").countdown?.remainingTime.seconds).toBe(1);
});

test("counts down to the next start from the instant of the end", () => {
  expect(computeStatusAt(WINTER.endsAt)).toMatchObject({
    previousSeason: WINTER,
    countdown: { phase: "upcoming", season: SPRING, remainingTime: { days: 7 } },
  });
});

test("does not carry the rank into the next season", () => {
  expect(computeStatusAt(SPRING.startsAt).countdown).toMatchObject({
    phase: "running",
    season: SPRING,
    cityRank: null,
  });
});

test("has no countdown after the last known season", () => {
  expect(computeStatusAt(SPRING.endsAt)).toEqual({ countdown: null, previousSeason: SPRING });
});

test("treats the server's season as running when the phone's clock is behind", () => {
  expect(computeStatusAt("2026-11-30T23:58Z").countdown?.phase).toBe("running");
});

test.each([
  { season: WINTER, now: "2027-02-28T23:59Z", expected: false },
  { season: WINTER, now: WINTER.endsAt, expected: true },
  { season: null, now: WINTER.endsAt, expected: false },
  { season: null, now: SPRING.startsAt, expected: true },
])("hasSeasonChanged is $expected for season $season.name at $now", ({ season, now, expected }) => {
  expect(hasSeasonChanged({ ...RESPONSE, season }, Date.parse(now))).toBe(expected);
});
