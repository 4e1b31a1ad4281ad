import type { ApiClient } from "../api/api-client";
import { getPhotoLocalUri, type Photo } from "../domain/photo";
import { markSynced, markUploading } from "../domain/upload-state";
import type { Collection } from "../store/collection";
import { mapPhotos } from "../store/shard";
import { listShardPhotos, type BackupJob } from "./backup-jobs";

export interface JobContext {
  collection: Collection;
  client: ApiClient;
  userId: string;
}

/** Returns the updated record, or undefined when the user has deleted the photo. */
async function updatePhoto(
  collection: Collection,
  job: BackupJob,
  update: (photo: Photo) => Photo,
): Promise<Photo | undefined> {
  let updatedPhoto: Photo | undefined;
  await collection.updateShard(job.shardKey, (shard) => {
    const storedPhoto = listShardPhotos(shard).find((photo) => photo.id === job.photoId);
    if (!storedPhoto) return shard;
    const newPhoto = update(storedPhoto);
    updatedPhoto = newPhoto;
    return mapPhotos(shard, (photo) => (photo === storedPhoto ? newPhoto : photo));
  });
  return updatedPhoto;
}

/** Uploads the photo's file, or downloads it when the phone has lost it. */
async function syncPhoto(
  { collection, client, userId }: JobContext,
  job: BackupJob,
  isStopped: () => boolean,
): Promise<void> {
  const { photoFiles } = collection;
  const photo = await updatePhoto(collection, job, (stored) => markUploading(stored, userId));
  if (!photo) return;
  const hasFile = await photoFiles.hasFile(photo.localUri);
  const file = hasFile ? await photoFiles.openFile(photo.localUri) : undefined;
  // The user may have signed out during the awaits above.
  if (isStopped()) return;
  let remoteId = photo.id;
  if (file) {
    remoteId = await client.uploadPhoto(photo.bottleId, photo.id, file);
  } else {
    await photoFiles.writeFile(photo.localUri, await client.downloadPhoto(remoteId));
  }
  const syncedPhoto = await updatePhoto(collection, job, (stored) =>
    markSynced(stored, userId, remoteId),
  );
  // Deleted meanwhile: a download has just created its file again. Its tombstone removes the remote copy.
  if (!syncedPhoto) await photoFiles.deleteFile(getPhotoLocalUri(job.photoId));
}

async function deleteRemoteCopy(
  { collection, client, userId }: JobContext,
  job: BackupJob,
): Promise<void> {
  await client.deletePhoto(job.photoId);
  await collection.updateShard(job.shardKey, (shard) => ({
    ...shard,
    remoteDeletes: shard.remoteDeletes.filter(
      (remoteDelete) => remoteDelete.photoId !== job.photoId || remoteDelete.userId !== userId,
    ),
  }));
}

export function runJob(
  context: JobContext,
  job: BackupJob,
  isStopped: () => boolean,
): Promise<void> {
  return job.action === "upload"
    ? syncPhoto(context, job, isStopped)
    : deleteRemoteCopy(context, job);
}
