import { createHash } from 'node:crypto';
import { HttpException, Inject, Injectable } from '@nestjs/common';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import { CONNECTION, type Connection } from '../db/database';
import { SETTINGS, type Settings } from '../settings';

export class TooManyRequests extends HttpException {
  constructor(
    what: string,
    readonly waitSeconds: number,
  ) {
    const wait = waitSeconds > 90 ? `${Math.ceil(waitSeconds / 60)} minutes` : 'a minute';
    super(`Too many ${what}. Try again in ${wait}.`, 429);
  }
}

/** Keeps addresses and emails out of the table, and every key short. */
function digest(key: string): string {
  return createHash('sha256').update(key).digest('base64url');
}

class RateLimit {
  private readonly counts: RateLimiterAbstract;

  constructor(
    { pool }: Connection,
    private readonly what: string,
    points: number,
    seconds: number,
  ) {
    const options = { points, duration: seconds, keyPrefix: `${what}/${points}` };
    // Only one process can hold the embedded database, so its counts need no sharing.
    this.counts = pool
      ? new RateLimiterPostgres({
          ...options,
          storeClient: pool,
          tableName: 'rate_limit',
          tableCreated: true,
        })
      : new RateLimiterMemory(options);
  }

  /** Counts one use, and refuses with 429 when none is left. */
  async spend(key: string): Promise<void> {
    try {
      await this.counts.consume(digest(key));
    } catch (refusal) {
      if (!(refusal instanceof RateLimiterRes)) throw refusal;
      throw new TooManyRequests(this.what, Math.ceil(refusal.msBeforeNext / 1000));
    }
  }

  async refund(key: string): Promise<void> {
    await this.counts.reward(digest(key));
  }
}

const MINUTE = 60;

@Injectable()
export class RateLimits {
  readonly signups: RateLimit;
  readonly imports: RateLimit;
  readonly requests: RateLimit;
  /** One client's guesses at one account. A stranger's guesses do not lock its owner out. */
  readonly guessesAtAccount: RateLimit;
  /** One client's guesses at any accounts. */
  readonly guessesByClient: RateLimit;

  constructor(@Inject(CONNECTION) store: Connection, @Inject(SETTINGS) { perMinute }: Settings) {
    this.signups = new RateLimit(store, 'sign-ups', perMinute.signups, MINUTE);
    this.imports = new RateLimit(store, 'imports', perMinute.imports, MINUTE);
    this.requests = new RateLimit(store, 'requests', perMinute.requests, MINUTE);
    this.guessesAtAccount = new RateLimit(store, 'wrong passwords', 10, 10 * MINUTE);
    this.guessesByClient = new RateLimit(store, 'wrong passwords', 100, 10 * MINUTE);
  }
}
