import { getUploadState } from "../domain/upload-state";
import type { Collection } from "../store/collection";
import { createTimeSlicer } from "../time-slice";
import { listShardPhotos, rescheduleJobs, type BackupJob } from "./backup-jobs";

/** Queues the synced photos whose file is gone, as after Android restores the database without the files. */
export async function queueMissingFiles(collection: Collection, userId: string): Promise<void> {
  const yieldIfSliceElapsed = createTimeSlicer();
  const jobs: BackupJob[] = [];
  for (const [shardKey, shard] of Object.entries(collection.getState().shardsByKey)) {
    for (const photo of listShardPhotos(shard)) {
      if (
        getUploadState(photo, userId) !== "synced" ||
        (await collection.photoFiles.hasFile(photo.localUri))
      )
        continue;
      jobs.push({ action: "upload", shardKey, photoId: photo.id, retry: undefined });
    }
    await yieldIfSliceElapsed();
  }
  await rescheduleJobs(collection, userId, jobs, () => undefined);
}
