import { pageQuerySchema } from "@kickwatt/core/schemas/common";
import { reportRequestSchema } from "@kickwatt/core/schemas/moderation";
import type { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
import { parseIdParam, parseInput } from "../http/parseInput";
import { getViewer } from "../middleware/authentication";
import { blockRider, listBlockedRiders, reportRider, unblockRider } from "../services/moderation.service";

export function addModerationRoutes(router: Router, dependencies: Dependencies): void {
  router.get("/blocks", async (request, response) => {
    const query = parseInput(pageQuerySchema, request.query);
    response.json(await listBlockedRiders(dependencies, getViewer(request), query));
  });

  router.put("/blocks/:id", async (request, response) => {
    await blockRider(dependencies, getViewer(request), parseIdParam(request));
    response.status(204).end();
  });

  router.delete("/blocks/:id", async (request, response) => {
    await unblockRider(dependencies, getViewer(request), parseIdParam(request));
    response.status(204).end();
  });

  router.post("/profiles/:id/reports", async (request, response) => {
    const report = parseInput(reportRequestSchema, request.body);
    await reportRider(dependencies, getViewer(request), parseIdParam(request), report);
    response.status(204).end();
  });
}
