import type { BottleEntry } from "../domain/bottle-entry";
import { groupBy } from "../domain/group-by";
import type { Photo } from "../domain/photo";
import { markQueued } from "../domain/upload-state";
import { logHandledError } from "../log";
import type { Collection } from "../store/collection";
import { selectEntry } from "../store/selectors";
import { findEntry, getShardKey, mapPhotos, setEntry, type Shard } from "../store/shard";
import { countChanges, mergeEntry } from "./merge-records";
import type { Archive } from "./read-archive";

/** What a restore added or replaced, and what it left out. */
export interface RestoreCounts {
  bottleCount: number;
  tastingCount: number;
  wishlistItemCount: number;
  photoCount: number;
  /** Photos whose bottle already has the maximum number. */
  excessPhotoCount: number;
  /** Bottles and wishlist items whose stored value is unreadable, and so is never overwritten. */
  blockedRecordCount: number;
}

export interface RestoreContext {
  collection: Collection;
  archive: Archive;
  /** Incremented as the restore proceeds. */
  counts: RestoreCounts;
  completeStep: () => Promise<void>;
}

/** Returns a new record, which makes a screen load the file again. */
function markFileRestored(photo: Photo): Photo {
  const { uploadUserId, retry } = photo;
  return uploadUserId && retry?.failure === "missing-file"
    ? markQueued(photo, uploadUserId)
    : { ...photo };
}

function mergeShard(shard: Shard, archivedEntries: BottleEntry[], counts: RestoreCounts): Shard {
  let mergedShard = shard;
  for (const archived of archivedEntries) {
    const local = findEntry(shard, archived.bottle.id);
    const merged = mergeEntry(local, archived);
    const { photoIds, updatedAt } = merged.bottle;
    counts.excessPhotoCount += archived.photos.filter(({ id }) => !photoIds.includes(id)).length;
    if (merged === local) continue;
    if (updatedAt !== local?.bottle.updatedAt) counts.bottleCount += 1;
    counts.tastingCount += countChanges(local?.tastings ?? [], merged.tastings);
    mergedShard = setEntry(mergedShard, archived.bottle.id, merged);
  }
  return mergedShard;
}

/** Never replaces a file. Returns whether it wrote one. */
async function writeMissingFile({ collection, archive }: RestoreContext, photo: Photo) {
  if (await collection.photoFiles.hasFile(photo.localUri)) return false;
  const bytes = await archive.readPhoto(photo.id);
  if (bytes) await collection.photoFiles.writeFile(photo.localUri, bytes);
  return bytes !== undefined;
}

async function deleteUnreferencedFiles(collection: Collection, photos: Photo[]): Promise<void> {
  for (const { id, bottleId, localUri } of photos) {
    if (selectEntry(collection.getState(), bottleId)?.bottle.photoIds.includes(id)) continue;
    await collection.photoFiles.deleteFile(localUri).catch(logHandledError);
  }
}

/** Writes the photo files, then the records with one write per shard. */
export async function restoreBatch(
  context: RestoreContext,
  archivedEntries: BottleEntry[],
): Promise<void> {
  const { collection, counts, completeStep } = context;
  const writtenPhotos: Photo[] = [];
  try {
    for (const archived of archivedEntries) {
      const local = selectEntry(collection.getState(), archived.bottle.id);
      for (const photo of mergeEntry(local, archived).photos) {
        if (await writeMissingFile(context, photo)) writtenPhotos.push(photo);
      }
      await completeStep();
    }
    const writtenIds = new Set(writtenPhotos.map(({ id }) => id));
    const entriesByShardKey = groupBy(archivedEntries, ({ bottle }) => getShardKey(bottle.id));
    await collection.updateShards([...entriesByShardKey.keys()], (shard, shardKey) => {
      const merged = mergeShard(shard, entriesByShardKey.get(shardKey) ?? [], counts);
      if (writtenIds.size === 0) return merged;
      return mapPhotos(merged, (photo) =>
        writtenIds.has(photo.id) ? markFileRestored(photo) : photo,
      );
    });
    counts.photoCount += writtenPhotos.length;
  } catch (error) {
    await deleteUnreferencedFiles(collection, writtenPhotos);
    throw error;
  }
}
