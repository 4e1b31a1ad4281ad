import type { BackupFailure, Photo, RetryState, UploadState } from "./photo";

// local -> uploading -> synced
//              |-> local with a retry time -> uploading
//              |-> failed -> local, on Retry

export const RETRY_DELAYS_MS = [30_000, 120_000, 600_000];

const TRANSIENT_FAILURES: readonly BackupFailure[] = ["unreachable", "server", "phone-storage"];

export function getUploadState(photo: Photo, userId: string): UploadState {
  return photo.uploadUserId === userId ? photo.uploadState : "local";
}

export function getRetryState(photo: Photo, userId: string): RetryState | undefined {
  return photo.uploadUserId === userId ? photo.retry : undefined;
}

export function isExhausted(retry: RetryState | undefined): boolean {
  return retry !== undefined && retry.nextAttemptAtMs === undefined;
}

/** Counts a failed attempt. Only a transient failure is retried, at most three times. */
export function addFailedAttempt(
  previous: RetryState | undefined,
  failure: BackupFailure,
  nowMs: number,
): RetryState {
  const previousAttemptCount = previous?.attemptCount ?? 0;
  const delayMs = TRANSIENT_FAILURES.includes(failure)
    ? RETRY_DELAYS_MS[previousAttemptCount]
    : undefined;
  return {
    attemptCount: previousAttemptCount + 1,
    failure,
    nextAttemptAtMs: delayMs && nowMs + delayMs,
  };
}

export function addRemoteUsers(photo: Photo, userIds: string[]): Photo {
  return { ...photo, remoteUserIds: [...new Set([...(photo.remoteUserIds ?? []), ...userIds])] };
}

/** With `retry`, the result of a failed attempt. Without it, a photo that is queued afresh. */
export function markQueued(photo: Photo, userId: string, retry?: RetryState): Photo {
  return {
    ...photo,
    uploadUserId: userId,
    uploadState: isExhausted(retry) ? "failed" : "local",
    remoteId: undefined,
    retry,
  };
}

/** Must be stored before the request is sent, so that a deletion finds the copy even if the response is lost. */
export function markUploading(photo: Photo, userId: string): Photo {
  return {
    ...markQueued(addRemoteUsers(photo, [userId]), userId, getRetryState(photo, userId)),
    uploadState: "uploading",
  };
}

export function markSynced(photo: Photo, userId: string, remoteId: string): Photo {
  return {
    ...markQueued(addRemoteUsers(photo, [userId]), userId),
    uploadState: "synced",
    remoteId,
  };
}

/** Removes every trace of an account that no longer exists. */
export function removeRemoteUser(photo: Photo, userId: string): Photo {
  const remoteUserIds = photo.remoteUserIds?.filter((remoteUserId) => remoteUserId !== userId);
  if (photo.uploadUserId !== userId) return { ...photo, remoteUserIds };
  return { ...markQueued(photo, userId), uploadUserId: undefined, remoteUserIds };
}
