// SCAFFOLD(friends)
import { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
export function createFollowRouter(_dependencies: Dependencies): Router {
  return Router();
}
