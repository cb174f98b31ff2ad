import { DAY_MS, SECOND_MS } from "@kickwatt/core/units/conversions";
import type { PoolClient } from "pg";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { ApiError } from "../http/ApiError";
import { hashToken } from "../security/tokens";

/** Over 11 days of riding without a break, at one fix a second. */
const DAILY_POINT_QUOTA = 1_000_000;
/** Bounds the number of rides as well. */
const MIN_CHARGED_POINT_COUNT = 1000;

/** Charges a new ride to its owner's quota. The refusal rolls the transaction back, and the charge with it. */
export async function chargeUploadQuota(
  client: PoolClient,
  ownerId: string,
  pointCount: number,
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: client,
    storeType: "client",
    tableName: "rate_limits",
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: "pointsByRider",
    points: DAILY_POINT_QUOTA,
    duration: DAY_MS / SECOND_MS,
  });
  try {
    await limiter.consume(
      hashToken(ownerId).toString("base64url"),
      Math.max(pointCount, MIN_CHARGED_POINT_COUNT),
    );
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const message = `pointCount ${pointCount} exceeds what is left of ${DAILY_POINT_QUOTA} points a day`;
    throw new ApiError("upload_quota_exceeded", message, rejection.msBeforeNext);
  }
}
