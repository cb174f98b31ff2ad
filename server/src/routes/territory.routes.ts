// SCAFFOLD(rankings)
import { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
export function createTerritoryRouter(_dependencies: Dependencies): Router {
  return Router();
}
