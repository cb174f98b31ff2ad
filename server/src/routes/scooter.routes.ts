import { createScooterRequestSchema, updateScooterRequestSchema } from "@kickwatt/core/schemas/scooter";
import type { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
import { parseIdParam, parseInput } from "../http/parseInput";
import { getViewer } from "../middleware/authentication";
import {
  createScooter,
  listDiscountCodes,
  listScooters,
  removeScooter,
  updateScooter,
} from "../services/scooter.service";

export function addScooterRoutes(router: Router, dependencies: Dependencies): void {
  router.get("/scooters", async (request, response) => {
    response.json(await listScooters(dependencies, getViewer(request)));
  });

  router.post("/scooters", async (request, response) => {
    const scooter = parseInput(createScooterRequestSchema, request.body);
    response.status(201).json(await createScooter(dependencies, getViewer(request), scooter));
  });

  router.patch("/scooters/:id", async (request, response) => {
    const changes = parseInput(updateScooterRequestSchema, request.body);
    response.json(await updateScooter(dependencies, getViewer(request), parseIdParam(request), changes));
  });

  router.delete("/scooters/:id", async (request, response) => {
    await removeScooter(dependencies, getViewer(request), parseIdParam(request));
    response.status(204).end();
  });

  router.get("/scooters/:id/discount-codes", async (request, response) => {
    response.json(await listDiscountCodes(dependencies, getViewer(request), parseIdParam(request)));
  });
}
