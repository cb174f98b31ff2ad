import { markCelebratedRequestSchema } from "@kickwatt/core/schemas/badge";
import { idParamsSchema } from "@kickwatt/core/schemas/common";
import { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
import { parseInput } from "../http/parseInput";
import { getViewer } from "../middleware/authentication";
import { listAchievements, listProfileBadges, markBadgesCelebrated } from "../services/badge.service";

export function createBadgeRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get("/achievements", async (request, response) => {
    response.json(await listAchievements(dependencies, getViewer(request)));
  });

  router.put("/achievements/celebrated", async (request, response) => {
    const { celebratedUntil } = parseInput(markCelebratedRequestSchema, request.body);
    await markBadgesCelebrated(dependencies, getViewer(request), celebratedUntil);
    response.status(204).end();
  });

  router.get("/profiles/:id/badges", async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    response.json(await listProfileBadges(dependencies, getViewer(request), id));
  });

  return router;
}
