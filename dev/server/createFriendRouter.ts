import type { Dependencies } from "@kickwatt/server/composition/dependencies";
import { createSessionGuard, getViewer } from "@kickwatt/server/middleware/authentication";
import { Router } from "express";
import { finishFriendRide, giveFriendVolt } from "../demo/friendActions";

/** Makes a demo rider act towards the signed-in rider. action is null when no demo rider can. */
export function createFriendRouter(dependencies: Dependencies): Router {
  const router = Router().use("/friends", createSessionGuard(dependencies));

  router.post("/friends/rides", async (request, response) => {
    response.json({ action: await finishFriendRide(dependencies, getViewer(request)) });
  });

  router.post("/friends/volts", async (request, response) => {
    response.json({ action: await giveFriendVolt(dependencies, getViewer(request)) });
  });

  return router;
}
