import { createHash, randomBytes } from "node:crypto";
import { sql } from "kysely";
import type { Database } from "../database/database.js";

const TOKEN_BYTE_COUNT = 32;
const EXPIRY_CUTOFF = sql<Date>`now() - interval '1 year'`;
/** `last_used_at` is written at most this often, so that most requests only read. */
const REFRESH_CUTOFF = sql<Date>`now() - interval '1 hour'`;

export interface Session {
  userId: string;
  tokenHash: Buffer;
}

function hashToken(token: string): Buffer {
  return createHash("sha256").update(token).digest();
}

/** Returns the token, which is stored only as a hash. */
export async function createSession(database: Database, userId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString("base64url");
  await database
    .insertInto("sessions")
    .values({ token_hash: hashToken(token), user_id: userId })
    .execute();
  return token;
}

/** Finds the unexpired session of `token` and records its use. */
export async function resumeSession(
  database: Database,
  token: string,
): Promise<Session | undefined> {
  const tokenHash = hashToken(token);
  const row = await database
    .selectFrom("sessions")
    .select((expression) => [
      "user_id",
      expression("last_used_at", "<", REFRESH_CUTOFF).as("needs_refresh"),
    ])
    .where("token_hash", "=", tokenHash)
    .where("last_used_at", ">", EXPIRY_CUTOFF)
    .executeTakeFirst();
  if (row?.needs_refresh) {
    await database
      .updateTable("sessions")
      .set({ last_used_at: sql`now()` })
      .where("token_hash", "=", tokenHash)
      .execute();
  }
  return row && { userId: row.user_id, tokenHash };
}

export async function deleteSession(database: Database, { tokenHash }: Session): Promise<void> {
  await database.deleteFrom("sessions").where("token_hash", "=", tokenHash).execute();
}

export async function deleteExpiredSessions(database: Database): Promise<void> {
  await database.deleteFrom("sessions").where("last_used_at", "<=", EXPIRY_CUTOFF).execute();
}
