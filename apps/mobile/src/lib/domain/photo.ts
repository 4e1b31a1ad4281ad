import { z } from "zod";
import { idSchema } from "./field-schemas";

/** The failed attempts of an upload or a remote delete. */
const retryStateSchema = z.object({
  attemptCount: z.int().positive(),
  failure: z.enum(["unreachable", "server", "quota", "rejected", "missing-file", "phone-storage"]),
  /** Milliseconds since the epoch. Absent when no automatic retry is left. */
  nextAttemptAtMs: z.number().optional(),
});

export type RetryState = z.infer<typeof retryStateSchema>;
export type BackupFailure = RetryState["failure"];

export const photoSchema = z.object({
  id: idSchema,
  bottleId: idSchema,
  /** Relative to the document directory, whose absolute path changes between iOS updates. */
  localUri: z.string(),
  width: z.int().positive(),
  height: z.int().positive(),
  /** The account that `uploadState`, `remoteId` and `retry` describe. For any other, the photo is "local". */
  uploadUserId: z.string().optional(),
  uploadState: z.enum(["local", "uploading", "synced", "failed"]),
  remoteId: idSchema.optional(),
  retry: retryStateSchema.optional(),
  /** Every account that may hold a copy, whether or not its upload was acknowledged. */
  remoteUserIds: z.array(z.string()).optional(),
});

export type Photo = z.infer<typeof photoSchema>;
export type UploadState = Photo["uploadState"];

/** A tombstone: the user deleted this photo, and the account `userId` may still hold a copy. */
export const remoteDeleteSchema = z.object({
  photoId: idSchema,
  userId: z.string(),
  retry: retryStateSchema.optional(),
});

export type RemoteDelete = z.infer<typeof remoteDeleteSchema>;

export interface ImageFile {
  uri: string;
  width: number;
  height: number;
}

/** A photo in a form. Its `uri` is a temporary file until the bottle is saved. */
export interface DraftPhoto extends ImageFile {
  id: string;
  /** Set on a photo that was downloaded from this account, and so needs no upload. */
  recoveredFromUserId?: string;
}

export const PHOTO_DIRECTORY_NAME = "photos";

export function getPhotoLocalUri(photoId: string): string {
  return `${PHOTO_DIRECTORY_NAME}/${photoId}.jpg`;
}
