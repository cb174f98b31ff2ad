import { pageQuerySchema } from "@kickwatt/core/schemas/common";
import type { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
import { parseInput } from "../http/parseInput";
import { getViewer } from "../middleware/authentication";
import { listFeedRides } from "../services/feed.service";

export function addFeedRoutes(router: Router, dependencies: Dependencies): void {
  router.get("/feed", async (request, response) => {
    const pageQuery = parseInput(pageQuerySchema, request.query);
    response.json(await listFeedRides(dependencies, getViewer(request), pageQuery));
  });
}
