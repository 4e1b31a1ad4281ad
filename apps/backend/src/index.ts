import { once } from "node:events";
import { ConfigError, parseConfig } from "./config.js";
import { closeDependencies, openDependencies } from "./dependencies.js";
import { createLogger } from "./logger.js";
import { listPendingMigrations } from "./migrations/migrate-database.js";
import { startServer } from "./server.js";

async function serveUntilSignal(): Promise<void> {
  const config = parseConfig(process.env);
  const logger = createLogger(config.logLevel);
  const dependencies = await openDependencies(config, logger);
  try {
    const pendingMigrations = await listPendingMigrations(dependencies.database);
    if (pendingMigrations.length > 0) {
      throw new ConfigError(
        `run "npm run migrate" first; pending migrations: ${pendingMigrations.join(", ")}`,
      );
    }
    const server = await startServer(dependencies);
    logger.info({ host: config.host, port: server.port }, "listening");
    await Promise.race([once(process, "SIGTERM"), once(process, "SIGINT")]);
    logger.info("shutting down");
    await server.stop();
  } finally {
    await closeDependencies(dependencies);
  }
}

try {
  await serveUntilSignal();
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exitCode = 1;
}
