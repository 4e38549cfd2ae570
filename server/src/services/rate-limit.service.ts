import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { ApiError } from "../api-error";
import type { Context } from "../context";
import { computeHmac } from "./hmac";

const WINDOW_SECONDS = 3600;

const HOURLY_LIMITS = {
  codesPerEmail: 5,
  // Mobile carriers put many subscribers behind one address.
  codesPerIpAddress: 100,
  photosPerUser: 300,
  barcodeScansPerUser: 300,
  barcodesPerUser: 60,
  bottlesPerUser: 60,
  typedStoresPerUser: 60,
  flagsPerUser: 60,
};

/**
 * Counts one use in PostgreSQL, so that all processes share the limit. Call it outside any
 * transaction: it needs a connection of its own.
 */
export async function enforceRateLimit(
  context: Context,
  limitName: keyof typeof HOURLY_LIMITS,
  subject: string,
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: context.pool,
    storeType: "pool",
    tableName: "rate_limits",
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limitName,
    points: HOURLY_LIMITS[limitName],
    duration: WINDOW_SECONDS,
  });
  try {
    await limiter.consume(computeHmac(context, subject).toString("base64url"));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const waitMinutes = Math.ceil(rejection.msBeforeNext / 60_000);
    throw new ApiError("rate_limited", `${limitName} exceeds ${HOURLY_LIMITS[limitName]} an hour`, {
      message: `That's too many for now. Try again in ${waitMinutes} min.`,
    });
  }
}
