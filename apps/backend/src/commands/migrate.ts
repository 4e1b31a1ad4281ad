import { parseConfig } from "../config.js";
import { createDatabase, createPool } from "../database/database.js";
import { createLogger } from "../logger.js";
import { migrateDatabase } from "../migrations/migrate-database.js";

const config = parseConfig(process.env);
const logger = createLogger(config.logLevel);
const database = createDatabase(createPool(config.databaseUrl, logger));
try {
  logger.info({ appliedMigrations: await migrateDatabase(database) }, "database is up to date");
} finally {
  await database.destroy();
}
