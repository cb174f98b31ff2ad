// SCAFFOLD(friends)
import { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
export function createModerationRouter(_dependencies: Dependencies): Router {
  return Router();
}
