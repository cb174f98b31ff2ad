import { emailSchema } from "@kickwatt/core/schemas/auth";
import type { Request, RequestHandler } from "express";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import type { Dependencies } from "../composition/dependencies";
import { ApiError } from "../http/ApiError";
import { encodeEmail } from "../mail/emailAddress";
import { hashToken } from "../security/tokens";
import { getViewer } from "./authentication";

const RATE_LIMITS = {
  signInByAddress: { requestCount: 300, windowSeconds: 3600 },
  mailByEmail: { requestCount: 10, windowSeconds: 3600 },
  passwordByEmail: { requestCount: 10, windowSeconds: 900 },
  passwordChangeByRider: { requestCount: 10, windowSeconds: 900 },
  requestByRider: { requestCount: 1200, windowSeconds: 60 },
};

type RateLimitName = keyof typeof RATE_LIMITS;

/** getKey returns undefined for a request that validation is about to refuse. */
function createRateLimit(
  { pool }: Dependencies,
  name: RateLimitName,
  getKey: (request: Request) => string | undefined,
): RequestHandler {
  const { requestCount, windowSeconds } = RATE_LIMITS[name];
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: "pool",
    tableName: "rate_limits",
    tableCreated: true,
    keyPrefix: name,
    points: requestCount,
    duration: windowSeconds,
  });

  return async (request, _response, next) => {
    const key = getKey(request);
    try {
      // Hashed, so that the table holds no email, IP address or rider id.
      if (key !== undefined) await limiter.consume(hashToken(key).toString("base64url"));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      throw new ApiError(
        "rate_limited",
        `exceeded the limit of ${requestCount} requests in ${windowSeconds} s`,
        rejection.msBeforeNext,
      );
    }
    next();
  };
}

export function createAddressRateLimit(dependencies: Dependencies): RequestHandler {
  return createRateLimit(dependencies, "signInByAddress", (request) => request.ip);
}

export function createEmailRateLimit(
  dependencies: Dependencies,
  name: "mailByEmail" | "passwordByEmail",
): RequestHandler {
  return createRateLimit(dependencies, name, (request) => {
    const email = emailSchema.safeParse(request.body?.email).data;
    return email && encodeEmail(email);
  });
}

export function createRiderRateLimit(
  dependencies: Dependencies,
  name: "requestByRider" | "passwordChangeByRider" = "requestByRider",
): RequestHandler {
  return createRateLimit(dependencies, name, (request) => getViewer(request).id);
}
