import { randomUUID } from "node:crypto";
import type { LeaderboardPage } from "@kickwatt/core/schemas/leaderboard";
import type { Profile } from "@kickwatt/core/schemas/profile";
import { TestPhone } from "./TestPhone";

export const OWN_ID = randomUUID();
export const ENTRIES = ["mara", "ines", "kai", "jonas"].map((handle, index) => ({
  rank: index + 1,
  profileId: randomUUID(),
  handle,
  value: 40_000 - index * 10_000,
}));
export const WINTER = {
  id: randomUUID(),
  name: "Winter 2026",
  startsAt: new Date("2025-11-30T19:00").toISOString(),
  endsAt: new Date("2026-02-28T19:00").toISOString(),
};
export const SPRING = {
  id: randomUUID(),
  name: "Spring 2026",
  startsAt: "2026-03-01T00:00:00Z",
  endsAt: "2026-06-17T10:00:10Z",
};

export function createBoard(overrides: Partial<LeaderboardPage> = {}): LeaderboardPage {
  const updatedAt = new Date(new Date().setHours(14, 32)).toISOString();
  return {
    items: ENTRIES,
    nextCursor: null,
    periodKey: "2026-W25",
    periodEndsAt: "2026-06-21T22:00:00Z",
    ownEntry: null,
    nextRank: null,
    updatedAt,
    ...overrides,
  };
}

export async function createPhone(responses: Record<string, unknown>, profile: Partial<Profile> = {}) {
  const phone = new TestPhone();
  await phone.createSignedInRider({ id: OWN_ID, ...profile });
  for (const [routeKey, body] of Object.entries(responses)) phone.server.stubResponse(routeKey, body);
  return phone;
}

export function getLastBoardQuery(phone: TestPhone) {
  return phone.server.listRequests("GET /leaderboards").at(-1)?.query;
}
