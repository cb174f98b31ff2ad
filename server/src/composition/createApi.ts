import { constants as zlibConstants } from "node:zlib";
import compression from "compression";
import express, { type Express } from "express";
import helmet from "helmet";
import { createSessionGuard, requireProfile } from "../middleware/authentication";
import { createErrorHandler, MAX_BODY_BYTES, rejectUnknownRoute } from "../middleware/errorHandler";
import { createRiderRateLimit } from "../middleware/rateLimits";
import { createRequestLogger } from "../middleware/requestLogger";
import { createAppLinkRouter } from "../routes/appLink.routes";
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
import { createRiderRouter } from "../routes/rider.routes";
import { createFollowRouter } from "../routes/follow.routes";
import { createModerationRouter } from "../routes/moderation.routes";
import { createFeedRouter } from "../routes/feed.routes";
import { createVoltRouter } from "../routes/volt.routes";
import { createActivityRouter } from "../routes/activity.routes";
import { createBadgeRouter } from "../routes/badge.routes";
import { createEntitlementRouter } from "../routes/entitlement.routes";
import { createLeaderboardRouter } from "../routes/leaderboard.routes";
import { createTerritoryRouter } from "../routes/territory.routes";
import { createMaintenanceRouter } from "../routes/maintenance.routes";
import { createServiceEntryRouter } from "../routes/serviceEntry.routes";
import { createAccountRouter } from "../routes/account.routes";
import type { Dependencies } from "./dependencies";

const PUBLIC_ROUTERS = [createHealthRouter, createAuthRouter, createSignInLinkRouter, createAppLinkRouter];
/** Need a session, and work before onboarding. */
const ACCOUNT_ROUTERS = [
  createSessionRouter,
  createAccountRouter,
  createCityRouter,
  createProfileRouter,
  createScooterModelRouter,
];
/** Need a session and a profile. */
const RIDER_ROUTERS = [
  createScooterRouter,
  createRideRouter,
  createSeasonRouter,
  createRiderRouter,
  createFollowRouter,
  createModerationRouter,
  createFeedRouter,
  createVoltRouter,
  createActivityRouter,
  createBadgeRouter,
  createEntitlementRouter,
  createLeaderboardRouter,
  createTerritoryRouter,
  createMaintenanceRouter,
  createServiceEntryRouter,
];

/**
 * Tuned for a large territory. Level and quality 1 take under half the time of the defaults for a tenth more bytes,
 * and each chunk costs a round trip through the thread pool.
 */
const COMPRESSION_OPTIONS = {
  level: 1,
  chunkSize: 128 * 1024,
  brotli: { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 1 } },
};

export function createApi(dependencies: Dependencies): Express {
  const api = express();
  api.set("trust proxy", dependencies.environment.TRUSTED_PROXY_COUNT);
  api.set("etag", false);
  api.use(
    createRequestLogger(dependencies),
    helmet(),
    compression(COMPRESSION_OPTIONS),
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
