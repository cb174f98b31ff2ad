import { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
import { getCurrentSeason } from "../services/season.service";

export function createSeasonRouter(dependencies: Dependencies): Router {
  return Router().get("/seasons/current", async (_request, response) => {
    response.json(await getCurrentSeason(dependencies));
  });
}
