import { MAX_PHOTO_COUNT } from "../domain/bottle";
import { replacePhotos, type BottleEntry } from "../domain/bottle-entry";
import type { Photo } from "../domain/photo";

interface VersionedRecord {
  id: string;
  updatedAt: string;
}

function isNewer(archived: VersionedRecord, local: VersionedRecord | undefined): boolean {
  return !local || Date.parse(archived.updatedAt) > Date.parse(local.updatedAt);
}

/** Every local record, replaced where the archived one is newer, then the records that are new. */
export function mergeById<Item extends VersionedRecord>(
  localItems: readonly Item[],
  archivedItems: readonly Item[],
): Item[] {
  const itemsById = new Map(localItems.map((item) => [item.id, item]));
  for (const item of archivedItems) {
    if (isNewer(item, itemsById.get(item.id))) itemsById.set(item.id, item);
  }
  return [...itemsById.values()];
}

/** The number of `mergedItems` that were added or replaced. */
export function countChanges<Item>(localItems: readonly Item[], mergedItems: Item[]): number {
  const unchangedItems = new Set(localItems);
  return mergedItems.filter((item) => !unchangedItems.has(item)).length;
}

/** Every local photo, and the archived ones that fit. Those in `leadingIds` come first, in its order. */
function mergePhotos(localPhotos: Photo[], archivedPhotos: Photo[], leadingIds: string[]): Photo[] {
  const newPhotos = archivedPhotos.filter(
    ({ id }) => !localPhotos.some((photo) => photo.id === id),
  );
  const photos = [...localPhotos, ...newPhotos].slice(0, MAX_PHOTO_COUNT);
  return [
    ...leadingIds.flatMap((id) => photos.filter((photo) => photo.id === id)),
    ...photos.filter(({ id }) => !leadingIds.includes(id)),
  ];
}

/** Returns `local` itself when `archived` adds nothing to it. */
export function mergeEntry(local: BottleEntry | undefined, archived: BottleEntry): BottleEntry {
  if (!local) return archived;
  const bottle = isNewer(archived.bottle, local.bottle) ? archived.bottle : local.bottle;
  const tastings = mergeById(local.tastings, archived.tastings);
  const photos = mergePhotos(local.photos, archived.photos, bottle.photoIds);
  const isUnchanged =
    bottle === local.bottle &&
    countChanges(local.tastings, tastings) === 0 &&
    countChanges(local.photos, photos) === 0;
  return isUnchanged ? local : replacePhotos({ bottle, tastings, photos }, photos);
}
