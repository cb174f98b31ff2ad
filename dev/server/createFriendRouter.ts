// SCAFFOLD(volts)
import type { Dependencies } from "@kickwatt/server/composition/dependencies";
import { Router } from "express";
export function createFriendRouter(_dependencies: Dependencies): Router {
  return Router();
}
