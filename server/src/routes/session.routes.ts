import { setPasswordRequestSchema } from "@kickwatt/core/schemas/auth";
import type { Router } from "express";
import type { Dependencies } from "../composition/dependencies";
import { parseInput } from "../http/parseInput";
import { getViewer } from "../middleware/authentication";
import { createRiderRateLimit } from "../middleware/rateLimits";
import { endSession, setPassword } from "../services/session.service";

export function addSessionRoutes(router: Router, dependencies: Dependencies): void {
  const passwordRateLimit = createRiderRateLimit(dependencies, "passwordChangeByRider");

  router.post("/auth/sign-out", async (request, response) => {
    await endSession(dependencies, getViewer(request));
    response.status(204).end();
  });

  router.put("/account/password", passwordRateLimit, async (request, response) => {
    await setPassword(dependencies, getViewer(request), parseInput(setPasswordRequestSchema, request.body));
    response.status(204).end();
  });
}
