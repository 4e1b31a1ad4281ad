import pg from "pg";
import { createDatabase, createPool } from "../src/database/database.js";
import { createLogger } from "../src/logger.js";
import { migrateDatabase } from "../src/migrations/migrate-database.js";

const CONNECTION_TIMEOUT_MS = 5_000;
const MISSING_DATABASE_CODE = "3D000";

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function executeStatement(
  databaseUrl: string,
  statement: string,
  values?: unknown[],
): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(statement, values);
  } finally {
    await client.end();
  }
}

async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await executeStatement(databaseUrl, "select 1");
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === MISSING_DATABASE_CODE)) throw error;
    await executeStatement(
      replaceDatabaseName(databaseUrl, "postgres"),
      `create database ${pg.escapeIdentifier(getDatabaseName(databaseUrl))}`,
    );
  }
}

/** Creates the database if it is missing, and migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  await createDatabaseIfMissing(databaseUrl);
  const database = createDatabase(createPool(databaseUrl, createLogger("warn")));
  try {
    await migrateDatabase(database);
  } finally {
    await database.destroy();
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await executeStatement(
    replaceDatabaseName(databaseUrl, "postgres"),
    `drop database if exists ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`,
  );
}
