import { idParamsSchema, pageQuerySchema } from "@kickwatt/core/schemas/common";
import { riderSearchQuerySchema } from "@kickwatt/core/schemas/rider";
import { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
import { parseInput } from "../http/parseInput";
import { getViewer } from "../middleware/authentication";
import {
  getRiderProfile,
  listProfileRides,
  listSuggestedRiders,
  searchRiders,
} from "../services/rider.service";

export function createRiderRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get("/profiles", async (request, response) => {
    const query = parseInput(riderSearchQuerySchema, request.query);
    response.json(await searchRiders(dependencies, getViewer(request), query));
  });

  router.get("/profiles/:id", async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    response.json(await getRiderProfile(dependencies, getViewer(request), id));
  });

  router.get("/profiles/:id/rides", async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const query = parseInput(pageQuerySchema, request.query);
    response.json(await listProfileRides(dependencies, getViewer(request), id, query));
  });

  router.get("/suggested-riders", async (request, response) => {
    response.json(await listSuggestedRiders(dependencies, getViewer(request)));
  });

  return router;
}
