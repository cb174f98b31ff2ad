// SCAFFOLD(volts)
import { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
export function createFeedRouter(_dependencies: Dependencies): Router {
  return Router();
}
