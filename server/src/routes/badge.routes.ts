import { markCelebratedRequestSchema } from "@kickwatt/core/schemas/badge";
import type { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
import { parseIdParam, parseInput } from "../http/parseInput";
import { getViewer } from "../middleware/authentication";
import { listAchievements, listProfileBadges, markBadgesCelebrated } from "../services/badge.service";

export function addBadgeRoutes(router: Router, dependencies: Dependencies): void {
  router.get("/achievements", async (request, response) => {
    response.json(await listAchievements(dependencies, getViewer(request)));
  });

  router.put("/achievements/celebrated", async (request, response) => {
    const { celebratedUntil } = parseInput(markCelebratedRequestSchema, request.body);
    await markBadgesCelebrated(dependencies, getViewer(request), celebratedUntil);
    response.status(204).end();
  });

  router.get("/profiles/:id/badges", async (request, response) => {
    response.json(await listProfileBadges(dependencies, getViewer(request), parseIdParam(request)));
  });
}
