import { isExhausted } from "../domain/upload-state";
import type { CollectionState } from "../store/collection";
import { FAILURE_MESSAGES } from "./backup-failures";
import { listJobs, listShardPhotos } from "./backup-jobs";

export interface BackupSummary {
  photoCount: number;
  syncedCount: number;
  failedUploadCount: number;
  failedDeleteCount: number;
  /** Why jobs have failed or are waiting for a retry, in the user's words. */
  failureMessages: string[];
}

export function summarizeBackup(
  shardsByKey: CollectionState["shardsByKey"],
  userId: string,
): BackupSummary {
  const jobs = listJobs({ shardsByKey }, userId);
  const uploads = jobs.filter((job) => job.action === "upload");
  const failedUploadCount = uploads.filter((job) => isExhausted(job.retry)).length;
  const photoCount = Object.values(shardsByKey).reduce(
    (count, shard) => count + listShardPhotos(shard).length,
    0,
  );
  return {
    photoCount,
    syncedCount: photoCount - uploads.length,
    failedUploadCount,
    failedDeleteCount: jobs.filter((job) => isExhausted(job.retry)).length - failedUploadCount,
    failureMessages: [
      ...new Set(jobs.flatMap(({ retry }) => (retry ? FAILURE_MESSAGES[retry.failure] : []))),
    ],
  };
}
