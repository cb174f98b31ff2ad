// SCAFFOLD(garage)
import { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
export function createServiceEntryRouter(_dependencies: Dependencies): Router {
  return Router();
}
