import { ApiError } from "../api-error.js";
import type { Database } from "../database/database.js";
import type { Dependencies } from "../dependencies.js";
import { addStoredBytes, lockStoredByteCount } from "../photos/stored-bytes.js";

export async function findObjectKey(
  database: Database,
  userId: string,
  photoId: string,
): Promise<string | undefined> {
  const row = await database
    .selectFrom("photos")
    .select("object_key")
    .where("user_id", "=", userId)
    .where("photo_id", "=", photoId)
    .executeTakeFirst();
  return row?.object_key;
}

/** One page in the order of the primary key, so that its cost does not depend on the account's size. */
export async function listPhotos(
  { database }: Dependencies,
  userId: string,
  { cursor, limit }: { cursor?: string; limit: number },
) {
  let query = database
    .selectFrom("photos")
    .select(["photo_id", "bottle_id", "width", "height", "created_at"])
    .where("user_id", "=", userId)
    .orderBy("photo_id")
    .limit(limit + 1);
  if (cursor) query = query.where("photo_id", ">", cursor);
  const rows = await query.execute();
  const photos = rows.slice(0, limit).map((row) => ({
    remoteId: row.photo_id,
    photoId: row.photo_id,
    bottleId: row.bottle_id,
    width: row.width,
    height: row.height,
    createdAt: row.created_at.toISOString(),
  }));
  return { photos, nextCursor: rows.length > limit ? (photos.at(-1)?.remoteId ?? null) : null };
}

export async function readPhoto(
  { database, objectStore }: Dependencies,
  userId: string,
  remoteId: string,
): Promise<Buffer> {
  const objectKey = await findObjectKey(database, userId, remoteId);
  const bytes = objectKey === undefined ? undefined : await objectStore.getObject(objectKey);
  if (!bytes) throw new ApiError("not_found", `no photo has remoteId "${remoteId}"`);
  return bytes;
}

/** A trigger queues the file's deletion in the same transaction. */
export async function deletePhoto(
  { database }: Dependencies,
  userId: string,
  remoteId: string,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await lockStoredByteCount(transaction, userId);
    const row = await transaction
      .deleteFrom("photos")
      .where("user_id", "=", userId)
      .where("photo_id", "=", remoteId)
      .returning("byte_count")
      .executeTakeFirst();
    if (row) await addStoredBytes(transaction, userId, -row.byte_count);
  });
}
