import compression from "compression";
import express, { type Express } from "express";
import helmet from "helmet";
import { createSessionGuard, requireProfile } from "../middleware/authentication";
import { createErrorHandler, MAX_BODY_BYTES, rejectUnknownRoute } from "../middleware/errorHandler";
import { createRiderRateLimit } from "../middleware/rateLimits";
import { createRequestLogger } from "../middleware/requestLogger";
import { createAuthRouter } from "../routes/auth.routes";
import { createCityRouter } from "../routes/city.routes";
import { createHealthRouter } from "../routes/health.routes";
import { createProfileRouter } from "../routes/profile.routes";
import { createRideRouter } from "../routes/ride.routes";
import { createScooterRouter } from "../routes/scooter.routes";
import { createScooterModelRouter } from "../routes/scooterModel.routes";
import { createSeasonRouter } from "../routes/season.routes";
import { createSessionRouter } from "../routes/session.routes";
import { createSignInLinkRouter } from "../routes/signInLink.routes";
import type { Dependencies } from "./dependencies";

const PUBLIC_ROUTERS = [createHealthRouter, createAuthRouter, createSignInLinkRouter];
/** Need a session, and work before onboarding. */
const ACCOUNT_ROUTERS = [
  createSessionRouter,
  createCityRouter,
  createProfileRouter,
  createScooterModelRouter,
];
/** Need a session and a profile. */
const RIDER_ROUTERS = [createScooterRouter, createRideRouter, createSeasonRouter];

export function createApi(dependencies: Dependencies): Express {
  const api = express();
  api.set("trust proxy", dependencies.environment.TRUSTED_PROXY_COUNT);
  api.set("etag", false);
  api.use(
    createRequestLogger(dependencies),
    helmet(),
    compression(),
    express.json({ limit: MAX_BODY_BYTES }),
  );
  api.use((_request, response, next) => {
    response.set("Cache-Control", "no-store");
    next();
  });

  api.use(PUBLIC_ROUTERS.map((createRouter) => createRouter(dependencies)));
  api.use(createSessionGuard(dependencies), createRiderRateLimit(dependencies));
  api.use(ACCOUNT_ROUTERS.map((createRouter) => createRouter(dependencies)));
  api.use(requireProfile);
  api.use(RIDER_ROUTERS.map((createRouter) => createRouter(dependencies)));

  api.use(rejectUnknownRoute, createErrorHandler(dependencies));
  return api;
}
