import { z } from "zod";
import { idSchema } from "./field-schemas";

export const photoSchema = z.object({
  id: idSchema,
  bottleId: idSchema,
  /** Relative to the document directory, whose absolute path changes between iOS updates. */
  localUri: z.string(),
  remoteId: idSchema.optional(),
  uploadState: z.enum(["local", "uploading", "synced", "failed"]),
  width: z.int().positive(),
  height: z.int().positive(),
});

export type Photo = z.infer<typeof photoSchema>;

export interface ImageFile {
  uri: string;
  width: number;
  height: number;
}

/** A photo in a form. Its `uri` is a temporary file until the bottle is saved. */
export interface DraftPhoto extends ImageFile {
  id: string;
}

export const PHOTO_DIRECTORY_NAME = "photos";

export function getPhotoLocalUri(photoId: string): string {
  return `${PHOTO_DIRECTORY_NAME}/${photoId}.jpg`;
}
