import type { RemotePhoto } from "../api/api-client";
import { compareStrings } from "../domain/compare";
import { groupBy } from "../domain/group-by";
import type { DraftPhoto } from "../domain/photo";
import type { Collection, CollectionState } from "../store/collection";
import { selectEntry } from "../store/selectors";
import { getShardKey } from "../store/shard";
import { listShardPhotos } from "./backup-jobs";
import type { JobContext } from "./run-job";

/** The cloud photos of one bottle that this phone does not have. */
export interface RecoverableBottle {
  bottleId: string;
  /** In the order of upload. */
  photos: [RemotePhoto, ...RemotePhoto[]];
}

function createUnknownPhotoFilter(state: CollectionState): (photo: RemotePhoto) => boolean {
  const knownPhotoIds = new Set(
    Object.values(state.shardsByKey).flatMap((shard) => [
      ...listShardPhotos(shard).map(({ id }) => id),
      ...shard.remoteDeletes.map(({ photoId }) => photoId),
    ]),
  );
  return ({ photoId, bottleId }) =>
    !knownPhotoIds.has(photoId) &&
    !selectEntry(state, bottleId) &&
    !state.unreadableKeys.has(getShardKey(bottleId));
}

/** Most recently uploaded first. */
export async function listRecoverableBottles({
  collection,
  client,
}: JobContext): Promise<RecoverableBottle[]> {
  // A delete that completes during the request is in the list but has lost its tombstone, so check both states.
  const wasUnknown = createUnknownPhotoFilter(collection.getState());
  const remotePhotos = await client.listPhotos();
  const unknownPhotos = remotePhotos
    .filter(wasUnknown)
    .filter(createUnknownPhotoFilter(collection.getState()))
    .sort((left, right) => compareStrings(left.createdAt, right.createdAt));
  return [...groupBy(unknownPhotos, (photo) => photo.bottleId)]
    .map(([bottleId, photos]) => ({ bottleId, photos }))
    .reverse();
}

/** Downloads the photo to a temporary file. */
export async function downloadDraftPhoto(
  { collection, client, userId }: JobContext,
  photo: RemotePhoto,
): Promise<DraftPhoto> {
  const uri = await collection.photoFiles.writeTemporaryFile(
    await client.downloadPhoto(photo.remoteId),
  );
  return {
    id: photo.photoId,
    uri,
    width: photo.width,
    height: photo.height,
    recoveredFromUserId: userId,
  };
}

/** Queues the remote delete of recovered photos that the user removed from the form. */
export function deleteRecoveredPhotos(
  collection: Collection,
  bottleId: string,
  removedPhotos: DraftPhoto[],
): Promise<void> {
  const addedDeletes = removedPhotos.flatMap(({ id, recoveredFromUserId: userId }) =>
    userId ? { photoId: id, userId } : [],
  );
  return collection.updateShard(getShardKey(bottleId), (shard) =>
    addedDeletes.length === 0
      ? shard
      : { ...shard, remoteDeletes: [...shard.remoteDeletes, ...addedDeletes] },
  );
}
