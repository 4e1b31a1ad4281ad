import { setTimeout as sleep } from "node:timers/promises";
import { deleteExpiredSessions } from "./auth/sessions.js";
import type { Dependencies } from "./dependencies.js";
import { deleteDueObjects } from "./storage/deletion-queue.js";

const INTERVAL_MS = 5_000;

/** Deletes queued objects and expired sessions until `signal` aborts. Every instance runs it. */
export async function runMaintenance(
  dependencies: Dependencies,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    try {
      await sleep(INTERVAL_MS, undefined, { signal });
      await deleteDueObjects(dependencies, signal);
      await deleteExpiredSessions(dependencies.database);
    } catch (error) {
      if (!signal.aborted)
        dependencies.logger.warn({ err: error }, "maintenance failed and will be retried");
    }
  }
}
