import { createHash } from 'node:crypto';
import { formatCount } from '@wirehand/core';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { DataSource } from 'typeorm';
import { getConnectionPool } from '../database/connection.ts';
import { ApiError } from '../http/errors.ts';
import { RATE_LIMIT_TABLE } from './rate-limit.entity.ts';

interface RateLimit {
  name: string;
  maxAttempts: number;
  windowMinutes: number;
}

// Keys are emails and IP addresses, which the table must not hold in clear text.
function hashKey(key: string): string {
  return createHash('sha256').update(key).digest('base64url');
}

/** A fixed-window limit stored in PostgreSQL, so that it holds across server instances. */
export class RateLimiter {
  private readonly store: RateLimiterPostgres;

  constructor(dataSource: DataSource, limit: RateLimit) {
    this.store = new RateLimiterPostgres({
      storeClient: getConnectionPool(dataSource),
      storeType: 'pool',
      tableName: RATE_LIMIT_TABLE,
      tableCreated: true,
      keyPrefix: limit.name,
      points: limit.maxAttempts,
      duration: limit.windowMinutes * 60,
    });
  }

  /** Counts an attempt and throws a 429 past the limit. Call it outside transactions. */
  async consumeAttempt(key: string): Promise<void> {
    try {
      await this.store.consume(hashKey(key));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      const remainingMinutes = Math.max(1, Math.ceil(rejection.msBeforeNext / 60_000));
      throw new ApiError(429, {
        code: 'rate_limited',
        message: `Too many tries. Wait ${formatCount(remainingMinutes, 'minute')} and try again.`,
      });
    }
  }

  async refundAttempt(key: string): Promise<void> {
    await this.store.reward(hashKey(key));
  }
}
