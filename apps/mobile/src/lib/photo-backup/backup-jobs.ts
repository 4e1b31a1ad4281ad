import { groupBy } from "../domain/group-by";
import { memoizeByReference } from "../domain/memoize";
import type { Photo, RemoteDelete, RetryState } from "../domain/photo";
import { getRetryState, getUploadState, markQueued } from "../domain/upload-state";
import type { Collection, CollectionState } from "../store/collection";
import { mapPhotos, type Shard } from "../store/shard";

// The queue has no storage of its own: its jobs are the unsynced photos and the tombstones.

export interface BackupJob {
  action: "upload" | "delete";
  shardKey: string;
  photoId: string;
  retry: RetryState | undefined;
}

export const listShardPhotos = memoizeByReference((shard: Shard) =>
  shard.entries.flatMap((entry) => entry.photos),
);

/** The unfinished jobs of one account, deletes first because they free its quota. */
export function listJobs(
  { shardsByKey }: Pick<CollectionState, "shardsByKey">,
  userId: string,
): BackupJob[] {
  const shards = Object.entries(shardsByKey);
  const deletes = shards.flatMap(([shardKey, shard]) =>
    shard.remoteDeletes
      .filter((remoteDelete) => remoteDelete.userId === userId)
      .map(({ photoId, retry }): BackupJob => ({ action: "delete", shardKey, photoId, retry })),
  );
  const uploads = shards.flatMap(([shardKey, shard]) =>
    listShardPhotos(shard)
      .filter((photo) => getUploadState(photo, userId) !== "synced")
      .map((photo): BackupJob => ({
        action: "upload",
        shardKey,
        photoId: photo.id,
        retry: getRetryState(photo, userId),
      })),
  );
  return [...deletes, ...uploads];
}

/**
 * Sets the retry state of `jobs`, in one write per shard. A job that no longer exists is skipped.
 * A failed write rejects only after the other shards have been written.
 */
export async function rescheduleJobs(
  collection: Collection,
  userId: string,
  jobs: BackupJob[],
  getRetry: (job: BackupJob) => RetryState | undefined,
): Promise<void> {
  const errors: unknown[] = [];
  for (const [shardKey, shardJobs] of groupBy(jobs, (job) => job.shardKey)) {
    const findJob = (action: BackupJob["action"], photoId: string) =>
      shardJobs.find((job) => job.action === action && job.photoId === photoId);
    const reschedulePhoto = (photo: Photo) => {
      const job = findJob("upload", photo.id);
      return job ? markQueued(photo, userId, getRetry(job)) : photo;
    };
    const rescheduleDelete = (remoteDelete: RemoteDelete) => {
      const job = findJob("delete", remoteDelete.photoId);
      return job && remoteDelete.userId === userId
        ? { ...remoteDelete, retry: getRetry(job) }
        : remoteDelete;
    };
    await collection
      .updateShard(shardKey, (shard) => ({
        ...mapPhotos(shard, reschedulePhoto),
        remoteDeletes: shard.remoteDeletes.map(rescheduleDelete),
      }))
      .catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw errors[0];
}
