import { heatMapQuerySchema } from "@kickwatt/core/schemas/territory";
import type { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
import { parseInput } from "../http/parseInput";
import { getViewer } from "../middleware/authentication";
import { getHeatMap, getTerritoryJson } from "../services/territory.service";

export function addTerritoryRoutes(router: Router, dependencies: Dependencies): void {
  router.get("/territory", async (request, response) => {
    response.type("json").send(await getTerritoryJson(dependencies, getViewer(request)));
  });

  router.get("/territory/heat-map", async (request, response) => {
    const query = parseInput(heatMapQuerySchema, request.query);
    response.json(await getHeatMap(dependencies, getViewer(request), query));
  });
}
