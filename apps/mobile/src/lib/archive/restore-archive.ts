import { replacePhotos, type BottleEntry } from "../domain/bottle-entry";
import { groupBy } from "../domain/group-by";
import { SETTINGS_KEY, WISHLIST_KEY, type Collection } from "../store/collection";
import { selectEntries } from "../store/selectors";
import { getShardKey } from "../store/shard";
import { countChanges, mergeById } from "./merge-records";
import { createStepCounter, type TaskOptions } from "./progress";
import type { Archive } from "./read-archive";
import { restoreBatch, type RestoreContext, type RestoreCounts } from "./restore-batch";

/**
 * A photo that was recovered from the cloud can be on another bottle by now. Two records must not
 * share its file, because deleting either would delete the file.
 */
function omitMovedPhotos(archivedEntries: BottleEntry[], localEntries: readonly BottleEntry[]) {
  const bottleIdsByPhotoId = new Map(
    localEntries.flatMap(({ bottle }) => bottle.photoIds.map((id) => [id, bottle.id] as const)),
  );
  return archivedEntries.map((entry) =>
    replacePhotos(
      entry,
      entry.photos.filter(
        ({ id, bottleId }) => (bottleIdsByPhotoId.get(id) ?? bottleId) === bottleId,
      ),
    ),
  );
}

async function restoreWishlist({ collection, archive, counts }: RestoreContext): Promise<void> {
  if (archive.wishlist.length === 0) return;
  await collection.updateWishlist((items) => {
    const mergedItems = mergeById(items, archive.wishlist);
    counts.wishlistItemCount = countChanges(items, mergedItems);
    return mergedItems;
  });
}

/**
 * Merges `archive` into the collection. Each write leaves the collection valid and the merge is
 * idempotent, so an interrupted restore is finished by running it again.
 */
export async function restoreArchive(
  collection: Collection,
  archive: Archive,
  options: TaskOptions = {},
): Promise<RestoreCounts> {
  const state = collection.getState();
  const entries = omitMovedPhotos(archive.entries, selectEntries(state)).filter(
    ({ bottle }) => !state.unreadableKeys.has(getShardKey(bottle.id)),
  );
  const counts: RestoreCounts = {
    bottleCount: 0,
    tastingCount: 0,
    wishlistItemCount: 0,
    photoCount: 0,
    excessPhotoCount: 0,
    blockedRecordCount: archive.entries.length - entries.length,
  };
  const completeStep = createStepCounter(entries.length, options);
  const context = { collection, archive, counts, completeStep };

  // The screens render again after each batch, so 16 batches are much faster than 256 single shards.
  const batches = groupBy(entries, ({ bottle }) => bottle.id.charAt(0));
  for (const batch of batches.values()) await restoreBatch(context, batch);
  if (state.unreadableKeys.has(WISHLIST_KEY)) counts.blockedRecordCount += archive.wishlist.length;
  else await restoreWishlist(context);
  const { settings } = archive.manifest;
  if (settings && !state.unreadableKeys.has(SETTINGS_KEY))
    await collection.updateSettings(settings);
  return counts;
}
