import { mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll, afterEach, beforeAll, beforeEach, onTestFinished } from "vitest";
import { PasswordHasher } from "../../auth/password-hasher.js";
import { createRateLimits } from "../../auth/rate-limits.js";
import { parseConfig } from "../../config.js";
import { createDatabase, createPool, type Tables } from "../../database/database.js";
import type { Dependencies } from "../../dependencies.js";
import { createLogger } from "../../logger.js";
import { migrateDatabase } from "../../migrations/migrate-database.js";
import { sanitizeJpeg } from "../../photos/sanitize-jpeg.js";
import { startServer } from "../../server.js";
import { deleteDueObjects } from "../../storage/deletion-queue.js";
import { openDiskObjectStore } from "../../storage/disk-object-store.js";
import { ApiClient, closeClientConnections } from "./api-client.js";
import { createTestDatabase, executeStatement } from "./test-database.js";

const TEST_BCRYPT_COST = 4;

async function startInstance(environment: NodeJS.ProcessEnv, passwordHasher: PasswordHasher) {
  const config = parseConfig({ PORT: "0", ...environment });
  const logLines: string[] = [];
  const logger = createLogger("debug", { write: (line) => logLines.push(line) });
  const pool = createPool(config.databaseUrl, logger);
  const database = createDatabase(pool);
  const dependencies: Dependencies = {
    config,
    logger,
    database,
    objectStore: await openDiskObjectStore(config.photoDirectory),
    passwordHasher,
    rateLimits: createRateLimits(pool, config),
    sanitizeJpeg,
  };
  const { port, stop } = await startServer(dependencies);
  onTestFinished(async () => {
    closeClientConnections();
    await stop();
    await pool.end();
  });

  return {
    dependencies,
    database,
    logLines,
    stop,
    api: new ApiClient(`http://127.0.0.1:${port}`),
    deleteDueObjects: () => deleteDueObjects(dependencies),
    async countRows(table: keyof Tables) {
      return (await database.selectFrom(table).selectAll().execute()).length;
    },
    async countFiles() {
      const entries = await readdir(config.photoDirectory, {
        recursive: true,
        withFileTypes: true,
      });
      return entries.filter((entry) => entry.isFile()).length;
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startInstance>>;

/**
 * Gives the test file its own database, emptied before each test. The servers that one test starts
 * share that database and a photo directory, and stop when the test ends.
 */
export function setUpTestServers() {
  let databaseUrl: string;
  let photoDirectory: string;
  const defaultHasher = new PasswordHasher(1, TEST_BCRYPT_COST);

  beforeAll(async () => {
    const { url, drop } = await createTestDatabase();
    databaseUrl = url;
    const database = createDatabase(createPool(url, createLogger("silent")));
    await migrateDatabase(database);
    await database.destroy();
    return drop;
  });
  afterAll(() => defaultHasher.close());
  beforeEach(async () => {
    photoDirectory = await mkdtemp(path.join(tmpdir(), "dramvine-test-"));
    await executeStatement(
      databaseUrl,
      "delete from users; delete from object_deletions; delete from rate_limits",
    );
  });
  afterEach(() => rm(photoDirectory, { recursive: true, force: true }));

  return {
    getDatabaseUrl: () => databaseUrl,
    startTestServer: (environment: NodeJS.ProcessEnv = {}, passwordHasher = defaultHasher) =>
      startInstance(
        { DATABASE_URL: databaseUrl, PHOTO_DIRECTORY: photoDirectory, ...environment },
        passwordHasher,
      ),
  };
}

/** Holds each upload after its file is written and before its row is inserted, until `resume`. */
export function pauseUploads({ dependencies }: TestServer) {
  const { objectStore } = dependencies;
  let resume: () => void;
  const resumed = new Promise<void>((resolve) => (resume = resolve));
  let pausedCount = 0;
  dependencies.objectStore = {
    ...objectStore,
    async putObject(key, bytes) {
      await objectStore.putObject(key, bytes);
      pausedCount += 1;
      await resumed;
    },
  };
  return { getPausedCount: () => pausedCount, resume: () => resume() };
}

/** Makes every storage operation fail. Returns the function that ends the outage. */
export function startStorageOutage({ dependencies }: TestServer): () => void {
  const { objectStore } = dependencies;
  const rejectOperation = () => Promise.reject(new Error("object store is unreachable"));
  dependencies.objectStore = {
    putObject: rejectOperation,
    getObject: rejectOperation,
    deleteObject: rejectOperation,
  };
  return () => {
    dependencies.objectStore = objectStore;
  };
}
