import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { dropDatabase, prepareDatabase, replaceDatabaseName } from "./databases.js";

const DEFAULT_CLUSTER_URL = "postgres://postgres:postgres@127.0.0.1:5432/postgres";

export const CLUSTER_URL = process.env.DATABASE_URL || DEFAULT_CLUSTER_URL;

export interface TemporaryStorage {
  /** The variables that make a server use this storage and no other. */
  environment: Record<string, string> & { DATABASE_URL: string };
  remove: () => Promise<void>;
}

/** Creates a migrated database in the cluster at CLUSTER_URL, and an empty photo directory. */
export async function createTemporaryStorage(): Promise<TemporaryStorage> {
  const databaseUrl = replaceDatabaseName(
    CLUSTER_URL,
    `dramvine_temporary_${randomBytes(6).toString("hex")}`,
  );
  await prepareDatabase(databaseUrl);
  const photoDirectory = await mkdtemp(path.join(tmpdir(), "dramvine-photos-"));
  // An inherited S3 variable would select S3. The server treats an empty one as unset.
  const s3Names = Object.keys(process.env).filter((name) => name.startsWith("S3_"));
  return {
    environment: {
      ...Object.fromEntries(s3Names.map((name) => [name, ""])),
      DATABASE_URL: databaseUrl,
      PHOTO_DIRECTORY: photoDirectory,
    },
    async remove() {
      await rm(photoDirectory, { recursive: true, force: true });
      await dropDatabase(databaseUrl);
    },
  };
}
