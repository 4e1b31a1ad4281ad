import { Migrator } from "kysely";
import type { Database } from "../database/database.js";
import * as accountsAndPhotos from "./001-accounts-and-photos.js";

const MIGRATIONS = {
  "001-accounts-and-photos": accountsAndPhotos,
};

function createMigrator(database: Database): Migrator {
  return new Migrator({ db: database, provider: { getMigrations: async () => MIGRATIONS } });
}

/** Returns the names of the migrations that ran. Safe to call from several processes at once. */
export async function migrateDatabase(database: Database): Promise<string[]> {
  const { error, results = [] } = await createMigrator(database).migrateToLatest();
  if (error) throw error;
  return results.map((result) => result.migrationName);
}

export async function listPendingMigrations(database: Database): Promise<string[]> {
  const migrations = await createMigrator(database).getMigrations();
  return migrations.filter((migration) => !migration.executedAt).map((migration) => migration.name);
}
