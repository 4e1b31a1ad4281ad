import bcrypt from "bcryptjs";
import { Piscina } from "piscina";
import { ApiError } from "../api-error.js";

const BCRYPT_COST = 12;
const BCRYPT_HASH_LENGTH = 60;
/** About ten seconds of work for each worker. */
const MAX_QUEUED_TASKS_PER_WORKER = 25;
const BUSY_RETRY_AFTER_SECONDS = 10;

/** Runs bcrypt in worker threads. On the main thread it would block every other request. */
export class PasswordHasher {
  private readonly pool: Piscina;
  /** Well-formed, so that checking it costs as much as checking a user's hash. */
  private readonly placeholderHash: string;

  constructor(
    workerCount: number,
    private readonly cost = BCRYPT_COST,
  ) {
    this.pool = new Piscina({
      filename: new URL("./password-worker.mjs", import.meta.url).href,
      minThreads: workerCount,
      maxThreads: workerCount,
      maxQueue: workerCount * MAX_QUEUED_TASKS_PER_WORKER,
    });
    this.placeholderHash = bcrypt.genSaltSync(cost).padEnd(BCRYPT_HASH_LENGTH, ".");
  }

  hashPassword(password: string): Promise<string> {
    return this.runTask("hashPassword", { password, cost: this.cost });
  }

  /** Takes the same time when `hash` is undefined, which hides whether an account exists. */
  async verifyPassword(password: string, hash: string | undefined): Promise<boolean> {
    const isMatch = await this.runTask<boolean>("verifyPassword", {
      password,
      hash: hash ?? this.placeholderHash,
    });
    // bcrypt ignores everything past 72 bytes, and no stored password is longer.
    return isMatch && hash !== undefined && !bcrypt.truncates(password);
  }

  close(): Promise<void> {
    return this.pool.destroy();
  }

  private async runTask<Result>(name: string, task: object): Promise<Result> {
    if (this.pool.queueSize >= this.pool.options.maxQueue) {
      throw new ApiError(
        "service_unavailable",
        "the password queue is full",
        BUSY_RETRY_AFTER_SECONDS,
      );
    }
    return this.pool.run(task, { name });
  }
}
