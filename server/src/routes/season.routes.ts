import type { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
import { getViewer } from "../middleware/authentication";
import { getCurrentSeason, getSeasonRecap } from "../services/season.service";

export function addSeasonRoutes(router: Router, dependencies: Dependencies): void {
  router.get("/seasons/current", async (request, response) => {
    response.json(await getCurrentSeason(dependencies, getViewer(request)));
  });

  router.get("/seasons/recap", async (request, response) => {
    response.json(await getSeasonRecap(dependencies, getViewer(request)));
  });
}
