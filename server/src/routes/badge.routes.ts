// SCAFFOLD(activity)
import { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
export function createBadgeRouter(_dependencies: Dependencies): Router {
  return Router();
}
