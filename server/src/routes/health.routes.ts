import type { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
import { checkHealth } from "../services/health.service";

export function addHealthRoutes(router: Router, dependencies: Dependencies): void {
  router.get("/health", async (_request, response) => {
    response.json(await checkHealth(dependencies));
  });
}
