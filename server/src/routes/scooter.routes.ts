import { createScooterRequestSchema } from "@kickwatt/core/schemas/scooter";
import { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
import { parseInput } from "../http/parseInput";
import { getViewer } from "../middleware/authentication";
import { createScooter, listScooters } from "../services/scooter.service";

export function createScooterRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get("/scooters", async (request, response) => {
    response.json(await listScooters(dependencies, getViewer(request)));
  });

  router.post("/scooters", async (request, response) => {
    const scooter = parseInput(createScooterRequestSchema, request.body);
    response.status(201).json(await createScooter(dependencies, getViewer(request), scooter));
  });

  return router;
}
