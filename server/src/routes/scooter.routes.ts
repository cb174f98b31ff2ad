import { idParamsSchema } from "@kickwatt/core/schemas/common";
import { createScooterRequestSchema, updateScooterRequestSchema } from "@kickwatt/core/schemas/scooter";
import { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
import { parseInput } from "../http/parseInput";
import { getViewer } from "../middleware/authentication";
import {
  createScooter,
  listDiscountCodes,
  listScooters,
  removeScooter,
  updateScooter,
} from "../services/scooter.service";

export function createScooterRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get("/scooters", async (request, response) => {
    response.json(await listScooters(dependencies, getViewer(request)));
  });

  router.post("/scooters", async (request, response) => {
    const scooter = parseInput(createScooterRequestSchema, request.body);
    response.status(201).json(await createScooter(dependencies, getViewer(request), scooter));
  });

  router.patch("/scooters/:id", async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const changes = parseInput(updateScooterRequestSchema, request.body);
    response.json(await updateScooter(dependencies, getViewer(request), id, changes));
  });

  router.delete("/scooters/:id", async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    await removeScooter(dependencies, getViewer(request), id);
    response.status(204).end();
  });

  router.get("/scooters/:id/discount-codes", async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    response.json(await listDiscountCodes(dependencies, getViewer(request), id));
  });

  return router;
}
