import { z } from "zod";
import { bottleSchema, MAX_PHOTO_COUNT } from "../domain/bottle";
import { replacePhotos, type BottleEntry } from "../domain/bottle-entry";
import { timestampSchema } from "../domain/field-schemas";
import { getPhotoLocalUri, photoSchema } from "../domain/photo";
import { settingsSchema } from "../domain/settings";
import { tastingSchema } from "../domain/tasting";
import { wishlistItemSchema } from "../domain/wishlist-item";

// docs/backup-format.md describes this layout.

export const FORMAT_NAME = "dramvine-backup";
export const FORMAT_VERSION = 1;
export const ARCHIVE_MIME_TYPE = "application/zip";

export const MANIFEST_NAME = "manifest.json";
export const WISHLIST_NAME = "wishlist.json";
export const BOTTLES_NAME_PATTERN = /^bottles\/\d+\.json$/;

export function getBottlesName(index: number): string {
  return `bottles/${index}.json`;
}

export function getPhotoName(photoId: string): string {
  return `photos/${photoId}.jpg`;
}

export const countsSchema = z.object({
  bottleCount: z.int(),
  tastingCount: z.int(),
  wishlistItemCount: z.int(),
  /** Of the photo files, which can be fewer than the photo records. */
  photoCount: z.int(),
});

export type RecordCounts = z.infer<typeof countsSchema>;

const displaySettingsSchema = settingsSchema.pick({
  defaultCurrency: true,
  proofUnit: true,
  appearance: true,
  shelfView: true,
});

/** The fields that every format version has. */
export const versionSchema = z.object({
  format: z.literal(FORMAT_NAME),
  version: z.int().positive(),
});

/** Parsing drops every setting that is not a display setting, such as `userId` and `email`. */
export const manifestSchema = versionSchema.extend({
  createdAt: timestampSchema,
  counts: countsSchema,
  /** False when some stored data was unreadable at `createdAt`. */
  isComplete: z.boolean(),
  settings: displaySettingsSchema.optional(),
});

export type Manifest = z.infer<typeof manifestSchema>;

const archivedEntrySchema = z.object({
  bottle: bottleSchema,
  tastings: z.array(tastingSchema.omit({ bottleId: true })),
  photos: z.array(photoSchema.pick({ id: true, width: true, height: true })).max(MAX_PHOTO_COUNT),
});

type ArchivedEntry = z.infer<typeof archivedEntrySchema>;

export const bottlesSchema = z.array(archivedEntrySchema);
export const wishlistSchema = z.array(wishlistItemSchema);

export function toArchivedEntry({ bottle, tastings, photos }: BottleEntry): ArchivedEntry {
  return {
    bottle,
    tastings: tastings.map(({ bottleId, ...tasting }) => tasting),
    photos: photos.map(({ id, width, height }) => ({ id, width, height })),
  };
}

/** Derives every reference and path from the validated ids. */
export function toBottleEntry({ bottle, tastings, photos }: ArchivedEntry): BottleEntry {
  const bottleId = bottle.id;
  return replacePhotos(
    { bottle, tastings: tastings.map((tasting) => ({ ...tasting, bottleId })), photos: [] },
    photos.map((photo) => ({
      ...photo,
      bottleId,
      localUri: getPhotoLocalUri(photo.id),
      uploadState: "local",
    })),
  );
}

export function countRecords(
  entries: readonly BottleEntry[],
  wishlist: readonly unknown[],
): RecordCounts {
  return {
    bottleCount: entries.length,
    tastingCount: entries.reduce((count, { tastings }) => count + tastings.length, 0),
    wishlistItemCount: wishlist.length,
    photoCount: entries.reduce((count, { photos }) => count + photos.length, 0),
  };
}
