import type { MutexInterface } from "async-mutex";
import { hasStatus } from "../api/api-error";
import type { BackupFailure } from "../domain/photo";
import { addFailedAttempt, isExhausted } from "../domain/upload-state";
import { logHandledError } from "../log";
import type { NetworkMonitor } from "../services";
import { classifyFailure, FAILURE_MESSAGES } from "./backup-failures";
import { listJobs, rescheduleJobs, type BackupJob } from "./backup-jobs";
import type { Clock } from "./clock";
import { JobSchedule } from "./job-schedule";
import { queueMissingFiles } from "./missing-files";
import { runJob, type JobContext } from "./run-job";

/** After a 429 without Retry-After. */
const DEFAULT_PAUSE_MS = 30_000;

export interface BackupQueueOptions extends JobContext {
  network: NetworkMonitor;
  clock: Clock;
  /** Shared by successive queues, so that a delete never overtakes the upload of a stopped queue. */
  jobMutex: MutexInterface;
  /** Called on a 401. The queue has stopped, and its jobs stay stored. */
  onUnauthorized: () => void;
}

/** Runs one account's uploads and remote deletes, one at a time, from `start` until `stop`. */
export class BackupQueue {
  private isStopped = false;
  private isDrainPending = false;
  private readonly schedule: JobSchedule;
  private cancelTimer: (() => void) | undefined;
  private subscriptions: (() => void)[] = [];

  constructor(private readonly options: BackupQueueOptions) {
    this.schedule = new JobSchedule(options.clock);
  }

  start(): void {
    const { collection, network, userId } = this.options;
    this.subscriptions = [
      collection.store.subscribe(() => this.requestDrain()),
      network.onReconnect(() => this.resume()),
    ];
    this.runExclusive(() => queueMissingFiles(collection, userId));
    this.resume();
  }

  stop(): void {
    this.isStopped = true;
    this.cancelTimer?.();
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  /** For when the network or the app returns: queues again what failed for lack of a network, and runs what is due. */
  resume(): void {
    this.runExclusive(async () => {
      if (await this.isOnline())
        await this.requeueJobs((job) => job.retry?.failure === "unreachable");
    });
    this.requestDrain();
  }

  retryFailedJobs(): void {
    this.schedule.clearDeferrals();
    this.runExclusive(() => this.requeueJobs((job) => job.retry !== undefined));
    this.requestDrain();
  }

  private listJobs(): BackupJob[] {
    return listJobs(this.options.collection.getState(), this.options.userId);
  }

  private requeueJobs(isIncluded: (job: BackupJob) => boolean): Promise<void> {
    return rescheduleJobs(
      this.options.collection,
      this.options.userId,
      this.listJobs().filter(isIncluded),
      () => undefined,
    );
  }

  private runExclusive(task: () => Promise<void>): void {
    this.options.jobMutex
      .runExclusive(() => (this.isStopped ? undefined : task()))
      .catch(logHandledError);
  }

  /** Each step takes the mutex again, so that Retry does not wait for the whole queue. */
  private requestDrain(): void {
    if (this.isDrainPending) return;
    this.isDrainPending = true;
    this.runExclusive(() => {
      this.isDrainPending = false;
      return this.runNextStep();
    });
  }

  private scheduleDrain(delayMs: number): void {
    this.cancelTimer?.();
    if (delayMs < Infinity && !this.isStopped)
      this.cancelTimer = this.options.clock.startTimer(() => this.requestDrain(), delayMs);
  }

  private async runNextStep(): Promise<void> {
    await this.storeLastError().catch(logHandledError);
    const isOnline = await this.isOnline();
    if (this.isStopped) return;

    const jobs = this.listJobs();
    const dueJobs = jobs.filter((job) => this.schedule.getDelayMs(job) === 0);
    const [nextJob] = dueJobs;
    if (!nextJob) {
      return this.scheduleDrain(
        jobs.reduce((delayMs, job) => Math.min(delayMs, this.schedule.getDelayMs(job)), Infinity),
      );
    }
    try {
      // Offline, every attempt would fail, so they are all counted at once.
      await (isOnline ? this.attemptJob(nextJob) : this.recordFailure(dueJobs, "unreachable"));
    } catch (error) {
      logHandledError(error);
      (isOnline ? [nextJob] : dueJobs).forEach((job) => this.schedule.deferJob(job));
    }
    this.requestDrain();
  }

  /** True when the state is unknown, because a request then finds out. */
  private isOnline(): Promise<boolean> {
    return this.options.network.isOnline().catch((error: unknown) => {
      logHandledError(error);
      return true;
    });
  }

  /** Rejects only when the outcome cannot be stored. */
  private async attemptJob(job: BackupJob): Promise<void> {
    const { collection, userId, onUnauthorized } = this.options;
    try {
      await runJob(this.options, job, () => this.isStopped);
    } catch (error) {
      logHandledError(error);
      if (hasStatus(error, 429)) {
        this.schedule.pauseAllJobs(error.retryAfterMs ?? DEFAULT_PAUSE_MS);
      } else if (hasStatus(error, 401)) {
        if (!this.isStopped) onUnauthorized();
        this.stop();
      } else {
        return this.recordFailure([job], classifyFailure(error));
      }
      // Neither status says anything about this job, so it keeps its attempts.
      await rescheduleJobs(collection, userId, [job], ({ retry }) => retry);
    }
  }

  private recordFailure(jobs: BackupJob[], failure: BackupFailure): Promise<void> {
    const { collection, userId, clock } = this.options;
    const nowMs = clock.getTimeMs();
    return rescheduleJobs(collection, userId, jobs, ({ retry }) =>
      addFailedAttempt(retry, failure, nowMs),
    );
  }

  private async storeLastError(): Promise<void> {
    const { collection, userId } = this.options;
    const { settings } = collection.getState();
    // Signing out changes the settings before it stops the queue.
    if (settings.userId !== userId) return;
    const failure = this.listJobs().findLast((job) => isExhausted(job.retry))?.retry?.failure;
    const lastUploadError = failure && FAILURE_MESSAGES[failure];
    if (lastUploadError !== settings.lastUploadError)
      await collection.updateSettings({ lastUploadError });
  }
}
