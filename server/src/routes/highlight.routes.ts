import type { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
import { parseIdParam } from "../http/parseInput";
import { getViewer } from "../middleware/authentication";
import { getRideRank } from "../services/highlight.service";

export function addHighlightRoutes(router: Router, dependencies: Dependencies): void {
  router.get("/rides/:id/rank", async (request, response) => {
    response.json(await getRideRank(dependencies, getViewer(request), parseIdParam(request)));
  });
}
