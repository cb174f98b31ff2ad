import { leaderboardQuerySchema } from "@kickwatt/core/schemas/leaderboard";
import type { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
import { parseInput } from "../http/parseInput";
import { getViewer } from "../middleware/authentication";
import { getLeaderboardPage } from "../services/leaderboard.service";

export function addLeaderboardRoutes(router: Router, dependencies: Dependencies): void {
  router.get("/leaderboards", async (request, response) => {
    const query = parseInput(leaderboardQuerySchema, request.query);
    response.json(await getLeaderboardPage(dependencies, getViewer(request), query));
  });
}
