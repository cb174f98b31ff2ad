import { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
import { checkHealth } from "../services/health.service";

export function createHealthRouter(dependencies: Dependencies): Router {
  return Router().get("/health", async (_request, response) => {
    response.json(await checkHealth(dependencies));
  });
}
