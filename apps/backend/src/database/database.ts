import { Kysely, PostgresDialect, type ColumnType, type Generated } from "kysely";
import pg from "pg";
import type { Logger } from "pino";

const CONNECTION_TIMEOUT_MS = 5_000;
const STATEMENT_TIMEOUT_MS = 30_000;

export interface Tables {
  users: {
    id: Generated<string>;
    email: string;
    password_hash: string;
    /** The sum of the user's `photos.byte_count`. pg returns a bigint as a string. */
    stored_byte_count: ColumnType<string, never, number>;
    created_at: Generated<Date>;
  };
  sessions: {
    token_hash: Buffer;
    user_id: string;
    last_used_at: Generated<Date>;
  };
  photos: {
    user_id: string;
    photo_id: string;
    bottle_id: string;
    object_key: string;
    byte_count: number;
    width: number;
    height: number;
    created_at: Generated<Date>;
  };
  object_deletions: {
    object_key: string;
    due_at: Generated<Date>;
    attempt_count: Generated<number>;
  };
}

export type Database = Kysely<Tables>;

export function createPool(connectionString: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    keepAlive: true,
  });
  // An unhandled "error" event ends the process. A lost connection emits one on its client,
  // and also on the pool when the client was idle. The pool then opens a new connection.
  pool.on("connect", (client) =>
    client.on("error", (error) => logger.warn({ err: error }, "database connection lost")),
  );
  pool.on("error", () => logger.debug("idle database connection removed from the pool"));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}
