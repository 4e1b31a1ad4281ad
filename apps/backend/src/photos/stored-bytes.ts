import { sql } from "kysely";
import { ApiError } from "../api-error.js";
import type { Database } from "../database/database.js";

/**
 * Locks the user's row and returns the bytes that the user has stored. Every transaction that
 * changes photos locks it first, which orders it against uploads and against account deletion.
 */
export async function lockStoredByteCount(transaction: Database, userId: string): Promise<number> {
  const user = await transaction
    .selectFrom("users")
    .select("stored_byte_count")
    .where("id", "=", userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!user) throw new ApiError("unauthenticated", "the account has been deleted");
  return Number(user.stored_byte_count);
}

export async function addStoredBytes(
  transaction: Database,
  userId: string,
  byteCountChange: number,
): Promise<void> {
  await transaction
    .updateTable("users")
    .set({ stored_byte_count: sql`stored_byte_count + ${byteCountChange}` })
    .where("id", "=", userId)
    .execute();
}
