import { Directory, File, Paths } from "expo-file-system";
import type { KeyValueStorage } from "@/lib/services";

/** One file per key, in a subdirectory of the document directory. */
export function createFileStorage(directoryName: string): KeyValueStorage {
  const directory = new Directory(Paths.document, directoryName);
  directory.create({ idempotent: true });

  function getFile(key: string): File {
    return new File(directory, `${key.replaceAll("/", "-")}.json`);
  }

  return {
    async getItem(key) {
      const file = getFile(key);
      return file.exists ? file.text() : null;
    },
    async setItem(key, value) {
      getFile(key).write(value);
    },
  };
}
