// SCAFFOLD(garage)
import { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
export function createMaintenanceRouter(_dependencies: Dependencies): Router {
  return Router();
}
