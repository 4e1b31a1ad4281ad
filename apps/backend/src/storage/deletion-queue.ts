import { sql } from "kysely";
import type { Logger } from "pino";
import type { Database } from "../database/database.js";
import type { ObjectStore } from "./object-store.js";

// Every stored object has a row in either `photos` or `object_deletions`, so none can be orphaned.

const BATCH_SIZE = 50;

/** Call before writing an object. If the upload never commits, the object is deleted an hour later. */
export async function reserveObjectKey(database: Database, objectKey: string): Promise<void> {
  await database
    .insertInto("object_deletions")
    .values({ object_key: objectKey, due_at: sql`now() + interval '1 hour'` })
    .execute();
}

/** Call in the transaction that inserts the object's photo row. */
export async function commitObjectKey(transaction: Database, objectKey: string): Promise<void> {
  const { numDeletedRows } = await transaction
    .deleteFrom("object_deletions")
    .where("object_key", "=", objectKey)
    .where("attempt_count", "=", 0)
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) throw new Error(`reservation of objectKey "${objectKey}" has expired`);
}

/** Makes an uncommitted object due for deletion now. Has no effect on a committed one. */
export async function releaseObjectKey(database: Database, objectKey: string): Promise<void> {
  await database
    .updateTable("object_deletions")
    .set({ due_at: sql`now()` })
    .where("object_key", "=", objectKey)
    .execute();
}

/** Claiming a row also schedules its retry, which covers both a failed deletion and a crash. */
async function claimDueKeys(database: Database): Promise<string[]> {
  const rows = await database
    .with("due", (query) =>
      query
        .selectFrom("object_deletions")
        .select("object_key")
        .where("due_at", "<=", sql<Date>`now()`)
        .limit(BATCH_SIZE)
        .forUpdate()
        .skipLocked(),
    )
    .updateTable("object_deletions")
    .set({
      attempt_count: sql`attempt_count + 1`,
      due_at: sql`now() + least(attempt_count + 1, 60) * interval '1 minute'`,
    })
    .where("object_key", "in", (query) => query.selectFrom("due").select("object_key"))
    .returning("object_key")
    .execute();
  return rows.map((row) => row.object_key);
}

interface DeletionDependencies {
  database: Database;
  objectStore: ObjectStore;
  logger: Logger;
}

/** Deletes the objects that are due, until none is left or `signal` aborts. */
export async function deleteDueObjects(
  { database, objectStore, logger }: DeletionDependencies,
  signal?: AbortSignal,
): Promise<void> {
  async function deleteQueuedObject(objectKey: string): Promise<void> {
    try {
      await objectStore.deleteObject(objectKey);
      await database.deleteFrom("object_deletions").where("object_key", "=", objectKey).execute();
    } catch (error) {
      logger.warn({ err: error, objectKey }, "object deletion failed and will be retried");
    }
  }

  while (!signal?.aborted) {
    const objectKeys = await claimDueKeys(database);
    if (objectKeys.length === 0) return;
    await Promise.all(objectKeys.map(deleteQueuedObject));
  }
}
