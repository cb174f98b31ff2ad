// SCAFFOLD(volts)
import { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
export function createVoltRouter(_dependencies: Dependencies): Router {
  return Router();
}
