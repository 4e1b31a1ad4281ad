/** Runs the server on a temporary database and photo directory, and removes both when it stops. */
import { createTemporaryStorage } from "./temporary-storage.js";

const storage = await createTemporaryStorage();
// npm forwards the signal that its process group also receives. The second must not end the cleanup.
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => undefined);
try {
  Object.assign(process.env, storage.environment);
  // The entry point finishes evaluating when the server has shut down.
  await import("../src/index.js");
} finally {
  await storage.remove();
}
