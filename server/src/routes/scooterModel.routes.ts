import type { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
import { listScooterModels } from "../services/scooter.service";

export function addScooterModelRoutes(router: Router, dependencies: Dependencies): void {
  router.get("/scooter-models", async (_request, response) => {
    response.json(await listScooterModels(dependencies));
  });
}
