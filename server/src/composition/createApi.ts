import { constants as zlibConstants } from "node:zlib";
import compression from "compression";
import express, { type Express } from "express";
import helmet from "helmet";
import { createSessionGuard, requireProfile } from "../middleware/authentication";
import { createRiderConcurrencyLimit } from "../middleware/concurrencyLimit";
import { createErrorHandler, MAX_BODY_BYTES, rejectUnknownRoute } from "../middleware/errorHandler";
import { createRiderRateLimit } from "../middleware/rateLimits";
import { createRequestLogger } from "../middleware/requestLogger";
import { addAppLinkRoutes } from "../routes/appLink.routes";
import { addAuthRoutes } from "../routes/auth.routes";
import { addCityRoutes } from "../routes/city.routes";
import { addHealthRoutes } from "../routes/health.routes";
import { addLegalRoutes } from "../routes/legal.routes";
import { addProfileRoutes } from "../routes/profile.routes";
import { addRideRoutes } from "../routes/ride.routes";
import { addScooterRoutes } from "../routes/scooter.routes";
import { addScooterModelRoutes } from "../routes/scooterModel.routes";
import { addSeasonRoutes } from "../routes/season.routes";
import { addSessionRoutes } from "../routes/session.routes";
import { addSignInLinkRoutes } from "../routes/signInLink.routes";
import { addRiderRoutes } from "../routes/rider.routes";
import { addFollowRoutes } from "../routes/follow.routes";
import { addModerationRoutes } from "../routes/moderation.routes";
import { addFeedRoutes } from "../routes/feed.routes";
import { addHighlightRoutes } from "../routes/highlight.routes";
import { addProfileLinkRoutes } from "../routes/profileLink.routes";
import { addVoltRoutes } from "../routes/volt.routes";
import { addActivityRoutes } from "../routes/activity.routes";
import { addBadgeRoutes } from "../routes/badge.routes";
import { addEntitlementRoutes } from "../routes/entitlement.routes";
import { addLeaderboardRoutes } from "../routes/leaderboard.routes";
import { addTerritoryRoutes } from "../routes/territory.routes";
import { addMaintenanceRoutes } from "../routes/maintenance.routes";
import { addServiceEntryRoutes } from "../routes/serviceEntry.routes";
import { addAccountRoutes } from "../routes/account.routes";
import type { Dependencies } from "./dependencies";

const PUBLIC_ROUTES = [
  addHealthRoutes,
  addAuthRoutes,
  addSignInLinkRoutes,
  addAppLinkRoutes,
  addLegalRoutes,
  addProfileLinkRoutes,
];
/** Need a session, and work before onboarding. */
const ACCOUNT_ROUTES = [
  addSessionRoutes,
  addAccountRoutes,
  addCityRoutes,
  addProfileRoutes,
  addScooterModelRoutes,
];
/** Need a session and a profile. */
const RIDER_ROUTES = [
  addScooterRoutes,
  addRideRoutes,
  addSeasonRoutes,
  addRiderRoutes,
  addFollowRoutes,
  addModerationRoutes,
  addFeedRoutes,
  addHighlightRoutes,
  addVoltRoutes,
  addActivityRoutes,
  addBadgeRoutes,
  addEntitlementRoutes,
  addLeaderboardRoutes,
  addTerritoryRoutes,
  addMaintenanceRoutes,
  addServiceEntryRoutes,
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
  api.use(createRequestLogger(dependencies), helmet(), compression(COMPRESSION_OPTIONS));
  api.use((_request, response, next) => {
    response.set("Cache-Control", "no-store");
    next();
  });

  const parseBody = express.json({ limit: MAX_BODY_BYTES });
  api.use("/auth", parseBody);
  for (const addRoutes of PUBLIC_ROUTES) addRoutes(api, dependencies);
  api.use(
    createSessionGuard(dependencies),
    createRiderRateLimit(dependencies),
    createRiderConcurrencyLimit(),
    parseBody,
  );
  for (const addRoutes of ACCOUNT_ROUTES) addRoutes(api, dependencies);
  api.use(requireProfile);
  for (const addRoutes of RIDER_ROUTES) addRoutes(api, dependencies);

  api.use(rejectUnknownRoute, createErrorHandler(dependencies));
  return api;
}
