import { idParamsSchema, pageQuerySchema } from "@kickwatt/core/schemas/common";
import { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
import { parseInput } from "../http/parseInput";
import { getViewer } from "../middleware/authentication";
import { giveVolt, listVoltGivers, takeBackVolt } from "../services/volt.service";

export function createVoltRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.post("/rides/:id/volt", async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    response.json(await giveVolt(dependencies, getViewer(request), id));
  });

  router.delete("/rides/:id/volt", async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    response.json(await takeBackVolt(dependencies, getViewer(request), id));
  });

  router.get("/rides/:id/volts", async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const pageQuery = parseInput(pageQuerySchema, request.query);
    response.json(await listVoltGivers(dependencies, getViewer(request), id, pageQuery));
  });

  return router;
}
