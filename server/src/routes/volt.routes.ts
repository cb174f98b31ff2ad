import { pageQuerySchema } from "@kickwatt/core/schemas/common";
import type { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
import { parseIdParam, parseInput } from "../http/parseInput";
import { getViewer } from "../middleware/authentication";
import { giveVolt, listVoltGivers, takeBackVolt } from "../services/volt.service";

export function addVoltRoutes(router: Router, dependencies: Dependencies): void {
  router.post("/rides/:id/volt", async (request, response) => {
    response.json(await giveVolt(dependencies, getViewer(request), parseIdParam(request)));
  });

  router.delete("/rides/:id/volt", async (request, response) => {
    response.json(await takeBackVolt(dependencies, getViewer(request), parseIdParam(request)));
  });

  router.get("/rides/:id/volts", async (request, response) => {
    const pageQuery = parseInput(pageQuerySchema, request.query);
    response.json(await listVoltGivers(dependencies, getViewer(request), parseIdParam(request), pageQuery));
  });
}
