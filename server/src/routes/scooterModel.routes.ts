import { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
import { listScooterModels } from "../services/scooter.service";

export function createScooterModelRouter(dependencies: Dependencies): Router {
  return Router().get("/scooter-models", async (_request, response) => {
    response.json(await listScooterModels(dependencies));
  });
}
