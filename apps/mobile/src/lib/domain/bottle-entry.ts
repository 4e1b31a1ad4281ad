import { z } from "zod";
import { bottleSchema, type Bottle } from "./bottle";
import { photoSchema, type Photo } from "./photo";
import { tastingSchema } from "./tasting";

/** A bottle with the records that belong to it. Entries are immutable, so identity means equality. */
export const bottleEntrySchema = z.object({
  bottle: bottleSchema,
  tastings: z.array(tastingSchema),
  /** In the order of `bottle.photoIds`. */
  photos: z.array(photoSchema),
});

export type BottleEntry = z.infer<typeof bottleEntrySchema>;

export function replacePhotos(entry: BottleEntry, photos: Photo[]): BottleEntry {
  return {
    ...entry,
    photos,
    bottle: { ...entry.bottle, photoIds: photos.map((photo) => photo.id) },
  };
}

export function getBottle(entry: BottleEntry): Bottle {
  return entry.bottle;
}

export function getBottleId(entry: BottleEntry): string {
  return entry.bottle.id;
}
