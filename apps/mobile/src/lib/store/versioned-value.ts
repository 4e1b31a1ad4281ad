import { z } from "zod";

/** Converts the data of one format version to the next. */
export type Migration = (data: unknown, key: string) => unknown;

/** `MIGRATIONS[index]` converts version `index + 1` to version `index + 2`. Append only. */
const MIGRATIONS: readonly Migration[] = [];

export class NewerFormatError extends Error {}

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown() });

export function serializeValue(data: unknown): string {
  return JSON.stringify({ version: MIGRATIONS.length + 1, data });
}

/** Parses, migrates and validates the value stored under `key`. */
export function parseValue<Data>(
  key: string,
  json: string,
  schema: z.ZodType<Data>,
  migrations = MIGRATIONS,
): Data {
  const { version, data } = envelopeSchema.parse(JSON.parse(json));
  const currentVersion = migrations.length + 1;
  if (version > currentVersion) {
    throw new NewerFormatError(
      `version of "${key}" must be at most ${currentVersion}, received ${version}`,
    );
  }
  return schema.parse(
    migrations.slice(version - 1).reduce((migrated, migrate) => migrate(migrated, key), data),
  );
}
