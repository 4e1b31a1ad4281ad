import { RETRY_DELAYS_MS } from "../domain/upload-state";
import type { BackupJob } from "./backup-jobs";
import type { Clock } from "./clock";

const MAX_RETRY_DELAY_MS = Math.max(...RETRY_DELAYS_MS);
/** Bounds Retry-After. A timer of 2^31 ms or more would fire immediately. */
const MAX_PAUSE_MS = 3_600_000;

interface Deferral {
  errorCount: number;
  untilMs: number;
}

function getJobKey({ action, photoId }: BackupJob): string {
  return `${action}/${photoId}`;
}

/** When each job may run: its stored retry time, and the delays that exist only in memory. */
export class JobSchedule {
  private pausedUntilMs = 0;
  private readonly deferralsByJobKey = new Map<string, Deferral>();

  constructor(private readonly clock: Clock) {}

  /** Zero when the job is due, and Infinity when it has no automatic retry left. */
  getDelayMs(job: BackupJob): number {
    const retryAtMs = job.retry ? job.retry.nextAttemptAtMs : 0;
    if (retryAtMs === undefined) return Infinity;
    const deferredUntilMs = this.deferralsByJobKey.get(getJobKey(job))?.untilMs ?? 0;
    return Math.max(
      this.getRemainingMs(retryAtMs, MAX_RETRY_DELAY_MS),
      this.getRemainingMs(deferredUntilMs, MAX_RETRY_DELAY_MS),
      this.getRemainingMs(this.pausedUntilMs, MAX_PAUSE_MS),
    );
  }

  pauseAllJobs(durationMs: number): void {
    this.pausedUntilMs = this.clock.getTimeMs() + Math.min(durationMs, MAX_PAUSE_MS);
  }

  /** For a job whose retry state could not be stored. Other jobs continue. */
  deferJob(job: BackupJob): void {
    const errorCount = this.deferralsByJobKey.get(getJobKey(job))?.errorCount ?? 0;
    this.deferralsByJobKey.set(getJobKey(job), {
      errorCount: errorCount + 1,
      untilMs: this.clock.getTimeMs() + (RETRY_DELAYS_MS[errorCount] ?? MAX_RETRY_DELAY_MS),
    });
  }

  clearDeferrals(): void {
    this.deferralsByJobKey.clear();
  }

  private getRemainingMs(deadlineMs: number, maxDelayMs: number): number {
    const remainingMs = deadlineMs - this.clock.getTimeMs();
    // A longer delay means that the phone's clock was set back.
    return remainingMs > maxDelayMs ? 0 : Math.max(remainingMs, 0);
  }
}
