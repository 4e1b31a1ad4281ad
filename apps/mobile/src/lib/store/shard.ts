import { z } from "zod";
import { bottleEntrySchema, type BottleEntry } from "../domain/bottle-entry";
import { remoteDeleteSchema, type Photo, type RemoteDelete } from "../domain/photo";
import { addRemoteUsers, markQueued } from "../domain/upload-state";

/** One stored value: the bottles whose ids start with the same two hex digits. */
export const shardSchema = z.object({
  entries: z.array(bottleEntrySchema),
  remoteDeletes: z.array(remoteDeleteSchema).default([]),
});

export type Shard = z.infer<typeof shardSchema>;

export const EMPTY_SHARD: Shard = { entries: [], remoteDeletes: [] };

const SHARD_KEY_PREFIX = "collection/";

export const SHARD_KEYS = Array.from(
  { length: 256 },
  (_, shardIndex) => SHARD_KEY_PREFIX + shardIndex.toString(16).padStart(2, "0"),
);

export function getShardKey(bottleId: string): string {
  return SHARD_KEY_PREFIX + bottleId.slice(0, 2);
}

export function findEntry(shard: Shard | undefined, bottleId: string): BottleEntry | undefined {
  return shard?.entries.find((entry) => entry.bottle.id === bottleId);
}

/** A photo that returns takes back its queued remote deletes: those accounts may still hold it. */
function reclaimRemoteCopies(photo: Photo, remoteDeletes: RemoteDelete[]): Photo {
  const userIds = remoteDeletes
    .filter(({ photoId }) => photoId === photo.id)
    .map(({ userId }) => userId);
  if (userIds.length === 0) return photo;
  const reclaimedPhoto = addRemoteUsers(photo, userIds);
  // A delete may already have reached the server, so the photo no longer counts as synced.
  return photo.uploadUserId ? markQueued(reclaimedPhoto, photo.uploadUserId) : reclaimedPhoto;
}

function updateRemoteDeletes(
  remoteDeletes: RemoteDelete[],
  previousPhotos: Photo[],
  photoIds: string[],
): RemoteDelete[] {
  const addedDeletes = previousPhotos.flatMap(({ id, remoteUserIds = [] }) =>
    remoteUserIds.map((userId) => ({ photoId: id, userId })),
  );
  return [...remoteDeletes, ...addedDeletes].filter(({ photoId }) => !photoIds.includes(photoId));
}

/**
 * Adds, replaces or (with `entry` undefined) removes one entry, and queues the remote delete of
 * each photo that this removes. Throws if the entry could not be loaded again.
 */
export function setEntry(shard: Shard, bottleId: string, entry: BottleEntry | undefined): Shard {
  if (entry) bottleEntrySchema.parse(entry);
  const entries = [...shard.entries];
  const index = entries.findIndex(({ bottle }) => bottle.id === bottleId);
  const replacements = entry
    ? [
        {
          ...entry,
          photos: entry.photos.map((photo) => reclaimRemoteCopies(photo, shard.remoteDeletes)),
        },
      ]
    : [];
  const [previousEntry] = entries.splice(index === -1 ? entries.length : index, 1, ...replacements);
  return {
    entries,
    remoteDeletes: updateRemoteDeletes(
      shard.remoteDeletes,
      previousEntry?.photos ?? [],
      entry?.bottle.photoIds ?? [],
    ),
  };
}

/** Changes photo records without adding or removing any. An entry whose photos are unchanged keeps its identity. */
export function mapPhotos(shard: Shard, update: (photo: Photo) => Photo): Shard {
  const entries = shard.entries.map((entry) => {
    const photos = entry.photos.map(update);
    return photos.every((photo, index) => photo === entry.photos[index])
      ? entry
      : { ...entry, photos };
  });
  return { ...shard, entries };
}
