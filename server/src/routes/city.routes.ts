import { citySearchQuerySchema } from "@kickwatt/core/schemas/city";
import type { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
import { parseInput } from "../http/parseInput";
import { searchCities } from "../services/city.service";

export function addCityRoutes(router: Router, dependencies: Dependencies): void {
  router.get("/cities", async (request, response) => {
    response.json(await searchCities(dependencies, parseInput(citySearchQuerySchema, request.query)));
  });
}
