import { randomUUID } from "node:crypto";
import { ApiError } from "../api-error.js";
import type { Dependencies } from "../dependencies.js";
import { addStoredBytes, lockStoredByteCount } from "../photos/stored-bytes.js";
import type { SanitizedJpeg } from "../photos/sanitize-jpeg.js";
import { commitObjectKey, releaseObjectKey, reserveObjectKey } from "../storage/deletion-queue.js";
import { findObjectKey } from "./photos.controller.js";

export interface PhotoUpload {
  userId: string;
  photoId: string;
  bottleId: string;
  file: Buffer;
  /** Aborts when the client disconnects. */
  signal: AbortSignal;
}

/** False when a concurrent upload of the same photo committed first. */
function insertPhoto(
  { config, database }: Dependencies,
  { userId, photoId, bottleId, signal }: PhotoUpload,
  { bytes, width, height }: SanitizedJpeg,
  objectKey: string,
): Promise<boolean> {
  return database.transaction().execute(async (transaction) => {
    const storedByteCount = await lockStoredByteCount(transaction, userId);
    // A client that has given up may already have sent its delete for this photo.
    if (signal.aborted) throw new ApiError("invalid_request", "the client closed the connection");
    const insertedRow = await transaction
      .insertInto("photos")
      .values({
        user_id: userId,
        photo_id: photoId,
        bottle_id: bottleId,
        object_key: objectKey,
        byte_count: bytes.length,
        width,
        height,
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning("photo_id")
      .executeTakeFirst();
    if (!insertedRow) return false;
    if (storedByteCount + bytes.length > config.accountQuotaBytes) {
      throw new ApiError(
        "quota_exceeded",
        `the account may store at most ${config.accountQuotaBytes} bytes`,
      );
    }
    await addStoredBytes(transaction, userId, bytes.length);
    await commitObjectKey(transaction, objectKey);
    return true;
  });
}

/** Returns false when the photo was already stored. */
export async function storePhoto(
  dependencies: Dependencies,
  upload: PhotoUpload,
): Promise<boolean> {
  const { database, objectStore, rateLimits, sanitizeJpeg } = dependencies;
  await rateLimits.uploadsPerAccount.consume(upload.userId);
  if (await findObjectKey(database, upload.userId, upload.photoId)) return false;

  const jpeg = await sanitizeJpeg(upload.file);
  const objectKey = `${randomUUID()}.jpg`;
  await reserveObjectKey(database, objectKey);
  await objectStore.putObject(objectKey, jpeg.bytes);
  let isInserted = false;
  try {
    isInserted = await insertPhoto(dependencies, upload, jpeg, objectKey);
    return isInserted;
  } finally {
    if (!isInserted) await releaseObjectKey(database, objectKey);
  }
}
