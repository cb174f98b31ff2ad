// SCAFFOLD(activity)
import { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
export function createActivityRouter(_dependencies: Dependencies): Router {
  return Router();
}
