import { createHash } from "node:crypto";
import ipaddr from "ipaddr.js";
import type pg from "pg";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { ApiError } from "../api-error.js";
import type { Config } from "../config.js";

const MINUTE_SECONDS = 60;

/** A counter in PostgreSQL, shared by all instances. */
class RateLimit {
  private readonly limiter: RateLimiterPostgres;

  constructor(
    pool: pg.Pool,
    private readonly name: string,
    points: number,
    durationSeconds: number,
  ) {
    this.limiter = new RateLimiterPostgres({
      storeClient: pool,
      storeType: "pool",
      tableName: "rate_limits",
      tableCreated: true,
      keyPrefix: name,
      points,
      duration: durationSeconds,
    });
  }

  /** Counts one attempt, and throws a 429 when it is over the limit. */
  async consume(subject: string): Promise<void> {
    try {
      await this.limiter.consume(toKey(subject));
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      throw new ApiError(
        "rate_limited",
        `rate limit "${this.name}" exceeded`,
        Math.max(1, Math.ceil(error.msBeforeNext / 1000)),
      );
    }
  }

  async reset(subject: string): Promise<void> {
    await this.limiter.delete(toKey(subject));
  }
}

/** Hashed, so that the key fits its column and holds no email or address. */
function toKey(subject: string): string {
  return createHash("sha256").update(subject).digest("base64url");
}

/** An IPv6 subscriber holds a whole /64, so all of it counts as one address. */
export function getClientNetwork(clientAddress: string): string {
  if (!ipaddr.isValid(clientAddress)) return clientAddress;
  const address = ipaddr.process(clientAddress);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(":") : address.toString();
}

export function createRateLimits(pool: pg.Pool, config: Config) {
  return {
    signInsPerAddress: new RateLimit(
      pool,
      "sign-ins-per-address",
      config.signInsPerAddress,
      15 * MINUTE_SECONDS,
    ),
    // The tight limit includes the address, so that one stranger cannot lock the owner out.
    loginsPerAccountAndAddress: new RateLimit(
      pool,
      "logins-per-account-and-address",
      10,
      15 * MINUTE_SECONDS,
    ),
    loginsPerAccount: new RateLimit(pool, "logins-per-account", 100, 60 * MINUTE_SECONDS),
    uploadsPerAccount: new RateLimit(
      pool,
      "uploads-per-account",
      config.uploadsPerMinute,
      MINUTE_SECONDS,
    ),
  };
}

export type RateLimits = ReturnType<typeof createRateLimits>;
