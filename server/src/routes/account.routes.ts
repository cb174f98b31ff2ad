// SCAFFOLD(pro)
import { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
export function createAccountRouter(_dependencies: Dependencies): Router {
  return Router();
}
