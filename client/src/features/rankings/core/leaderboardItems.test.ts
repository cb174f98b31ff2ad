import { expect, test } from "vitest";
import { createLeaderboardItems } from "./leaderboardItems";

function listKeys(...profileIds: string[]) {
  const entries = profileIds.map((profileId, index) => ({
    rank: index + 1,
    profileId,
    handle: profileId,
    value: 1,
  }));
  return createLeaderboardItems(entries).map((item) => item.key);
}

test("an empty board has no podium", () => {
  expect(listKeys()).toEqual([]);
});

test("rows start with the fourth rider", () => {
  expect(listKeys("a", "b", "c", "d")).toEqual(["podium", "d"]);
});

test("a rider who is on two pages is listed once", () => {
  expect(listKeys("a", "b", "c", "d", "e", "d")).toEqual(["podium", "d", "e"]);
});
