import { idParamsSchema, pageQuerySchema } from "@kickwatt/core/schemas/common";
import { reportRequestSchema } from "@kickwatt/core/schemas/moderation";
import { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
import { parseInput } from "../http/parseInput";
import { getViewer } from "../middleware/authentication";
import { blockRider, listBlockedRiders, reportRider, unblockRider } from "../services/moderation.service";

export function createModerationRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get("/blocks", async (request, response) => {
    const query = parseInput(pageQuerySchema, request.query);
    response.json(await listBlockedRiders(dependencies, getViewer(request), query));
  });

  router.put("/blocks/:id", async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    await blockRider(dependencies, getViewer(request), id);
    response.status(204).end();
  });

  router.delete("/blocks/:id", async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    await unblockRider(dependencies, getViewer(request), id);
    response.status(204).end();
  });

  router.post("/profiles/:id/reports", async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const report = parseInput(reportRequestSchema, request.body);
    await reportRider(dependencies, getViewer(request), id, report);
    response.status(204).end();
  });

  return router;
}
