import { randomBytes } from "node:crypto";
import pg from "pg";

/** Used only to create and drop the test databases. */
export const ADMIN_DATABASE_URL =
  process.env.DATABASE_URL || "postgres://postgres:postgres@127.0.0.1:5432/postgres";

export async function executeStatement(connectionString: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 5_000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createTestDatabase() {
  const name = `dramvine_test_${randomBytes(8).toString("hex")}`;
  await executeStatement(ADMIN_DATABASE_URL, `create database ${name}`);
  const url = new URL(ADMIN_DATABASE_URL);
  url.pathname = name;
  return {
    url: url.href,
    drop: () => executeStatement(ADMIN_DATABASE_URL, `drop database ${name} with (force)`),
  };
}
