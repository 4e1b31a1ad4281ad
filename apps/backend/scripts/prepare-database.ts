/** Creates and migrates the development database. On failure, prints the step that fixes it. */
import { ConfigError, parseConfig } from "../src/config.js";
import { getDatabaseName, prepareDatabase } from "./databases.js";

function describeFailure(error: unknown, databaseUrl: string): string {
  const { host, username } = new URL(databaseUrl);
  const code = error instanceof Error && "code" in error ? error.code : undefined;
  switch (code) {
    case "ECONNREFUSED":
      return `Start PostgreSQL at ${host}, or set DATABASE_URL in apps/backend/.env.`;
    case "28000": // invalid_authorization_specification
    case "28P01": // invalid_password
      return `PostgreSQL refused the login of "${username}". Set DATABASE_URL in apps/backend/.env to a valid login.`;
    case "42501": // insufficient_privilege
      return `Create the database "${getDatabaseName(databaseUrl)}" with "${username}" as its owner.`;
    default:
      return `Preparing the database at ${host} failed (${String(error)}). Check DATABASE_URL in apps/backend/.env.`;
  }
}

try {
  const { databaseUrl } = parseConfig(process.env);
  await prepareDatabase(databaseUrl).catch((error: unknown) => {
    throw new ConfigError(describeFailure(error, databaseUrl));
  });
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exitCode = 1;
}
