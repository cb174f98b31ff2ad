import { accessCheckRequestSchema } from "@kickwatt/core/schemas/accessCheck";
import { pageQuerySchema } from "@kickwatt/core/schemas/common";
import { riderSearchQuerySchema } from "@kickwatt/core/schemas/rider";
import type { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
import { parseIdParam, parseInput } from "../http/parseInput";
import { getViewer } from "../middleware/authentication";
import {
  checkAccess,
  getRiderProfile,
  listProfileRides,
  listSuggestedRiders,
  searchRiders,
} from "../services/rider.service";

export function addRiderRoutes(router: Router, dependencies: Dependencies): void {
  router.get("/profiles", async (request, response) => {
    const query = parseInput(riderSearchQuerySchema, request.query);
    response.json(await searchRiders(dependencies, getViewer(request), query));
  });

  router.get("/profiles/:id", async (request, response) => {
    response.json(await getRiderProfile(dependencies, getViewer(request), parseIdParam(request)));
  });

  router.get("/profiles/:id/rides", async (request, response) => {
    const query = parseInput(pageQuerySchema, request.query);
    response.json(await listProfileRides(dependencies, getViewer(request), parseIdParam(request), query));
  });

  router.post("/access-checks", async (request, response) => {
    const ids = parseInput(accessCheckRequestSchema, request.body);
    response.json(await checkAccess(dependencies, getViewer(request), ids));
  });

  router.get("/suggested-riders", async (request, response) => {
    response.json(await listSuggestedRiders(dependencies, getViewer(request)));
  });
}
