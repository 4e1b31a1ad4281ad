import type { Logger } from "pino";
import { PasswordHasher } from "./auth/password-hasher.js";
import { createRateLimits, type RateLimits } from "./auth/rate-limits.js";
import type { Config } from "./config.js";
import { createDatabase, createPool, type Database } from "./database/database.js";
import { sanitizeJpeg, type SanitizedJpeg } from "./photos/sanitize-jpeg.js";
import { openDiskObjectStore } from "./storage/disk-object-store.js";
import type { ObjectStore } from "./storage/object-store.js";

export interface Dependencies {
  config: Config;
  logger: Logger;
  database: Database;
  objectStore: ObjectStore;
  passwordHasher: PasswordHasher;
  rateLimits: RateLimits;
  sanitizeJpeg: (bytes: Buffer) => Promise<SanitizedJpeg>;
}

async function openObjectStore({ s3, photoDirectory }: Config): Promise<ObjectStore> {
  if (!s3) return openDiskObjectStore(photoDirectory);
  // Imported on demand, because the AWS SDK takes tens of megabytes of memory.
  const { createS3ObjectStore } = await import("./storage/s3-object-store.js");
  return createS3ObjectStore(s3);
}

export async function openDependencies(config: Config, logger: Logger): Promise<Dependencies> {
  const pool = createPool(config.databaseUrl, logger);
  return {
    config,
    logger,
    database: createDatabase(pool),
    objectStore: await openObjectStore(config),
    passwordHasher: new PasswordHasher(config.passwordWorkerCount),
    rateLimits: createRateLimits(pool, config),
    sanitizeJpeg,
  };
}

export async function closeDependencies({ database, passwordHasher }: Dependencies): Promise<void> {
  await Promise.all([database.destroy(), passwordHasher.close()]);
}
