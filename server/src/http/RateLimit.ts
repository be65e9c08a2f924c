import { getTableName } from 'drizzle-orm';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import type { KeyedHash } from '../crypto/keyedHash';
import type { Database } from '../db/database';
import { rateLimits } from '../db/schema';
import { ApiError, createDatabaseOutageError } from './ApiError';

export const HOUR_SECONDS = 3_600;
export const DAY_SECONDS = 24 * HOUR_SECONDS;

export interface RateLimitRule {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

export type CreateRateLimit = (rule: RateLimitRule) => RateLimit;

/** Counts requests by subject, such as an email address, in a fixed window. */
export class RateLimit {
  constructor(
    private readonly limiter: RateLimiterAbstract,
    private readonly getKey: (subject: string) => string,
  ) {}

  /** Throws 'rateLimited' when `subject` has used up the window. */
  async consume(subject: string): Promise<void> {
    try {
      await this.limiter.consume(this.getKey(subject));
    } catch (thrown) {
      if (thrown instanceof RateLimiterRes) {
        const retryAfterSeconds = Math.max(1, Math.ceil(thrown.msBeforeNext / 1_000));
        throw new ApiError('rateLimited', `Too many requests; retry in ${retryAfterSeconds} s`, {
          retryAfterSeconds,
        });
      }
      throw createDatabaseOutageError(thrown);
    }
  }

  /**
   * Runs `attempt`, and counts it only if `isCounted` accepts its error. It is counted beforehand and refunded
   * afterwards, so concurrent attempts cannot exceed the limit.
   */
  async countFailures<Result>(
    subject: string,
    isCounted: (error: unknown) => boolean,
    attempt: () => Promise<Result>,
  ): Promise<Result> {
    await this.consume(subject);
    let shouldRefund = true;
    try {
      return await attempt();
    } catch (error) {
      shouldRefund = !isCounted(error);
      throw error;
    } finally {
      if (shouldRefund) {
        await this.refund(subject);
      }
    }
  }

  /** Never rejects: a refund that fails only leaves the limit stricter. */
  async refund(subject: string): Promise<void> {
    await this.limiter.reward(this.getKey(subject)).catch(() => undefined);
  }
}

/** The counters are shared by all instances and survive a restart. Their subjects are stored hashed. */
export function createDatabaseRateLimitFactory(db: Database, hash: KeyedHash): CreateRateLimit {
  return ({ name, maxCount, windowSeconds }) => {
    const limiter = new RateLimiterPostgres({
      storeClient: db.$client,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: maxCount,
      duration: windowSeconds,
    });
    return new RateLimit(limiter, (subject) => hash(name, subject));
  };
}

export const createMemoryRateLimit: CreateRateLimit = ({ name, maxCount, windowSeconds }) =>
  new RateLimit(
    new RateLimiterMemory({ keyPrefix: name, points: maxCount, duration: windowSeconds }),
    (subject) => subject,
  );
