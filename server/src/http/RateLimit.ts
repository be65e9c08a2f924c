import { getTableName } from 'drizzle-orm';
import { RateLimiterMemory, RateLimiterPostgres, type RateLimiterAbstract } from 'rate-limiter-flexible';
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

/** Returns the counter of `subject`, such as an email address and a client, under `rule`. */
export type GetCounter = (rule: RateLimitRule, ...subject: string[]) => Counter;

/** The count of one subject in a fixed window. */
export class Counter {
  constructor(
    private readonly limiter: RateLimiterAbstract,
    private readonly key: string,
  ) {}

  /** Throws 'rateLimited' when the window is used up. A refused request is not counted. */
  async consume(): Promise<void> {
    const { consumedPoints, msBeforeNext } = await this.limiter.penalty(this.key).catch(throwOutage);
    if (consumedPoints > this.limiter.points) {
      await this.refund();
      const retryAfterSeconds = Math.max(1, Math.ceil(msBeforeNext / 1_000));
      const message = `Too many requests; retry in ${retryAfterSeconds} s`;
      throw new ApiError('rateLimited', message, { retryAfterSeconds });
    }
  }

  /** Never rejects: a refund that fails only leaves the limit stricter. */
  async refund(): Promise<void> {
    await this.limiter.reward(this.key).catch(() => undefined);
  }

  /** Counts a request that has already happened, so it is never refused. */
  async increment(): Promise<void> {
    await this.limiter.penalty(this.key).catch(throwOutage);
  }

  async isZero(): Promise<boolean> {
    return !(await this.limiter.get(this.key).catch(throwOutage))?.consumedPoints;
  }
}

/** Consumes every counter or none, so that a client beyond its own limit takes nothing from a shared one. */
export async function consumeCounters(counters: Counter[]): Promise<void> {
  for (const [index, counter] of counters.entries()) {
    try {
      await counter.consume();
    } catch (error) {
      await refundCounters(counters.slice(0, index));
      throw error;
    }
  }
}

export async function refundCounters(counters: Counter[]): Promise<void> {
  await Promise.all(counters.map((counter) => counter.refund()));
}

/**
 * Runs `attempt`, and counts it only if `isCounted` accepts its error. It is counted beforehand and refunded
 * afterwards, so concurrent attempts cannot exceed a limit.
 */
export async function countFailure<Result>(
  counters: Counter[],
  isCounted: (error: unknown) => boolean,
  attempt: () => Promise<Result>,
): Promise<Result> {
  await consumeCounters(counters);
  try {
    const result = await attempt();
    await refundCounters(counters);
    return result;
  } catch (error) {
    if (!isCounted(error)) {
      await refundCounters(counters);
    }
    throw error;
  }
}

/** The counters are shared by all instances and survive a restart. Their subjects are stored hashed. */
export function createDatabaseCounters(db: Database, hash: KeyedHash): GetCounter {
  return ({ name, maxCount, windowSeconds }, ...subject) => {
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
    return new Counter(limiter, hash(name, ...subject));
  };
}

/** Returns a function that gives the counter of a subject, in this instance's memory. */
export function createMemoryCounters(rule: RateLimitRule): (subject: string) => Counter {
  const limiter = new RateLimiterMemory({ points: rule.maxCount, duration: rule.windowSeconds });
  return (subject) => new Counter(limiter, subject);
}

function throwOutage(cause: unknown): never {
  throw createDatabaseOutageError(cause);
}
