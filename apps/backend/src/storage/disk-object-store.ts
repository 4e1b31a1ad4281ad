import { mkdir, open, readFile, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import type { ObjectStore } from "./object-store.js";

/** A new directory entry survives a power loss only after its directory is synced. */
async function syncDirectory(directory: string): Promise<void> {
  const handle = await open(directory);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

export async function openDiskObjectStore(rootDirectory: string): Promise<ObjectStore> {
  await mkdir(rootDirectory, { recursive: true, mode: 0o700 });

  /** Subdirectories keep the number of files in each directory moderate. */
  function getFilePath(key: string): string {
    return path.join(rootDirectory, key.slice(0, 2), key);
  }

  return {
    // A partial file needs no temporary name: no row refers to it, and its deletion is already queued.
    async putObject(key, bytes) {
      const directory = path.dirname(getFilePath(key));
      await mkdir(directory, { recursive: true });
      await writeFile(getFilePath(key), bytes, { flush: true, mode: 0o600 });
      await Promise.all([syncDirectory(directory), syncDirectory(rootDirectory)]);
    },
    async getObject(key) {
      try {
        return await readFile(getFilePath(key));
      } catch (error) {
        if (error instanceof Error && "code" in error && error.code === "ENOENT") return undefined;
        throw error;
      }
    },
    deleteObject: (key) => rm(getFilePath(key), { force: true }),
  };
}
