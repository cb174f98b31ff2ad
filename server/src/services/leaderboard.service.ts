import { idSchema } from "@kickwatt/core/schemas/common";
import {
  isProScope,
  type LeaderboardMetric,
  type LeaderboardPage,
  type LeaderboardQuery,
} from "@kickwatt/core/schemas/leaderboard";
import { z } from "zod";
import type { Dependencies } from "../composition/dependencies";
import { createPage, decodeCursor } from "../http/pagination";
import {
  findCurrentLeaderboard,
  findEntries,
  findNextRank,
  findRiderEntry,
} from "../repositories/leaderboard.repository";
import type { Viewer } from "../repositories/session.repository";
import { requirePro } from "./proAccess";

/** value must fit the metric's column, which is an integer for explorers. */
function createKeysetSchema(metric: LeaderboardMetric) {
  return z.object({ value: metric === "explorers" ? z.int32() : z.number(), profileId: idSchema });
}

export async function getLeaderboardPage(
  { pool }: Dependencies,
  viewer: Viewer,
  { period, scope, metric, modelId, cursor, limit }: LeaderboardQuery,
): Promise<LeaderboardPage> {
  if (isProScope(scope)) requirePro(viewer, "extendedLeaderboards");
  const after = decodeCursor(createKeysetSchema(metric), cursor);

  const { periodKey, periodEndsAt, leaderboardId } = await findCurrentLeaderboard(pool, viewer.id, {
    period,
    scope,
    modelId,
  });
  const board = { leaderboardId, metric };
  const [entries, ownEntry, nextRank] = await Promise.all([
    findEntries(pool, board, { viewerId: viewer.id, after, limit: limit + 1 }),
    findRiderEntry(pool, board, viewer.id),
    metric === "topSpeed" ? null : findNextRank(pool, board, viewer.id),
  ]);
  return {
    ...createPage(entries, limit, ({ value, profileId }) => ({ value, profileId })),
    periodKey,
    periodEndsAt,
    ownEntry,
    nextRank,
    updatedAt: new Date().toISOString(),
  };
}
