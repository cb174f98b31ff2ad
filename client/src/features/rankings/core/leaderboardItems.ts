import type { LeaderboardEntry } from "@kickwatt/core/schemas/leaderboard";

const PODIUM_SIZE = 3;

type LeaderboardItem =
  | { type: "podium"; key: string; entries: LeaderboardEntry[] }
  | { type: "entry"; key: string; entry: LeaderboardEntry };

/** The podium, then one item for each further rider. A rider who dropped onto a later page is listed once. */
export function createLeaderboardItems(entries: LeaderboardEntry[]): LeaderboardItem[] {
  const entriesByProfileId = new Map<string, LeaderboardEntry>();
  for (const entry of entries) {
    if (!entriesByProfileId.has(entry.profileId)) entriesByProfileId.set(entry.profileId, entry);
  }
  const distinctEntries = [...entriesByProfileId.values()];
  if (distinctEntries.length === 0) return [];
  return [
    { type: "podium", key: "podium", entries: distinctEntries.slice(0, PODIUM_SIZE) },
    ...distinctEntries
      .slice(PODIUM_SIZE)
      .map((entry): LeaderboardItem => ({ type: "entry", key: entry.profileId, entry })),
  ];
}
