import type { CurrentSeason, Season, SeasonRecapResponse } from "@kickwatt/core/schemas/season";
import type { Dependencies } from "../composition/dependencies";
import { findEarnedBadges } from "../repositories/badge.repository";
import { findEntries, findRiderEntry, findSeasonRank } from "../repositories/leaderboard.repository";
import {
  findCurrentSeason,
  findNextSeason,
  findPreviousSeason,
  findRiderSeasonTotals,
  findWorldLeaderboardId,
  getSeasonTotals,
} from "../repositories/season.repository";
import type { Viewer } from "../repositories/session.repository";

const TOP_ENTRY_COUNT = 3;

export async function getCurrentSeason({ pool }: Dependencies, viewer: Viewer): Promise<CurrentSeason> {
  const [season, cityRank, previousSeason, nextSeason] = await Promise.all([
    findCurrentSeason(pool),
    findSeasonRank(pool, viewer.id, "city"),
    findPreviousSeason(pool),
    findNextSeason(pool),
  ]);
  return { season, cityRank, previousSeason, nextSeason };
}

function isInSeason(timestamp: string, { startsAt, endsAt }: Season): boolean {
  const timeMs = Date.parse(timestamp);
  return Date.parse(startsAt) <= timeMs && timeMs < Date.parse(endsAt);
}

/** Summarizes the season that ended last. */
export async function getSeasonRecap({ pool }: Dependencies, viewer: Viewer): Promise<SeasonRecapResponse> {
  const season = await findPreviousSeason(pool);
  if (!season) return { recap: null };

  const leaderboardId = await findWorldLeaderboardId(pool, season.id);
  const board = { leaderboardId, metric: "distance" } as const;
  const [totals, topEntries, ownEntry, ownTotals, badges] = await Promise.all([
    getSeasonTotals(pool, leaderboardId),
    findEntries(pool, board, { viewerId: viewer.id, after: null, limit: TOP_ENTRY_COUNT }),
    findRiderEntry(pool, board, viewer.id),
    findRiderSeasonTotals(pool, leaderboardId, viewer.id),
    findEarnedBadges(pool, viewer.id, viewer.id),
  ]);
  return {
    recap: {
      season,
      totals,
      topEntries,
      ownResult: ownEntry && ownTotals && { ...ownTotals, rank: ownEntry.rank },
      badges: badges.filter((badge) => isInSeason(badge.earnedAt, season)),
    },
  };
}
