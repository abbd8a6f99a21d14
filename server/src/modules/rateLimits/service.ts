import {getTableName, lt} from 'drizzle-orm';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import type {ServerContext} from '../../context';
import {ApiError} from '../../http/ApiError';
import {computeKeyedHash} from '../../keyedHash';
import {rateLimits} from './tables';

/** At most `points` attempts for one key in a window of `durationSeconds`, over all instances. */
export interface RateLimit {
  name: string;
  points: number;
  durationSeconds: number;
}

function createLimiter(
  context: ServerContext,
  limit: RateLimit,
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: context.pool,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: context.getRateLimitPoints(limit),
    duration: limit.durationSeconds,
  });
}

/** Keys are network and e-mail addresses, so only their keyed hashes are stored. */
function hashKey(context: ServerContext, key: string): string {
  return computeKeyedHash(context, 'rate-limit', key);
}

function createRateLimitError(
  limit: RateLimit,
  {msBeforeNext}: RateLimiterRes,
): ApiError {
  return new ApiError('rate_limited', `rate limit ${limit.name} exceeded`, {
    retryAfterSeconds: Math.ceil(msBeforeNext / 1000),
  });
}

/**
 * Counts one attempt for `key` and throws 429 `rate_limited` past the limit. It takes its own
 * connection from the pool, so call it outside a transaction.
 */
export async function consumeRateLimit(
  context: ServerContext,
  limit: RateLimit,
  key: string,
): Promise<void> {
  try {
    await createLimiter(context, limit).consume(hashKey(context, key));
  } catch (error) {
    throw error instanceof RateLimiterRes
      ? createRateLimitError(limit, error)
      : error;
  }
}

/** Throws 429 `rate_limited` when `key` has no attempt left, without counting one. */
export async function assertBelowRateLimit(
  context: ServerContext,
  limit: RateLimit,
  key: string,
): Promise<void> {
  const usage = await createLimiter(context, limit).get(hashKey(context, key));
  if (usage?.remainingPoints === 0) {
    throw createRateLimitError(limit, usage);
  }
}

export async function resetRateLimit(
  context: ServerContext,
  limit: RateLimit,
  key: string,
): Promise<void> {
  await createLimiter(context, limit).delete(hashKey(context, key));
}

export async function deleteExpiredRateLimits({
  db,
}: ServerContext): Promise<void> {
  // The limiter writes `expire` from the system clock.
  await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}
