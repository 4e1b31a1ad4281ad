import { createStore, del, entries, set } from "idb-keyval";
import type { PhotoFileStore } from "@/lib/services";

/** Fails to load as an image, like the URI of a missing file on a phone. */
const MISSING_FILE_URI = "data:,";

/** Creates an object URL for every stored photo up front, because `resolveUri` is synchronous. */
export async function openIndexedDbPhotoFiles(databaseName: string): Promise<PhotoFileStore> {
  const store = createStore(databaseName, "files");
  const storedFiles = await entries<string, Blob>(store);
  const objectUrlsByLocalUri = new Map(
    storedFiles.map(([localUri, blob]) => [localUri, URL.createObjectURL(blob)]),
  );

  return {
    async copyFile(sourceUri, localUri) {
      const response = await fetch(sourceUri);
      const blob = await response.blob();
      await set(localUri, blob, store);
      objectUrlsByLocalUri.set(localUri, URL.createObjectURL(blob));
    },
    async deleteFile(localUri) {
      await del(localUri, store);
      const objectUrl = objectUrlsByLocalUri.get(localUri);
      if (objectUrl) URL.revokeObjectURL(objectUrl);
      objectUrlsByLocalUri.delete(localUri);
    },
    deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
    resolveUri: (localUri) => objectUrlsByLocalUri.get(localUri) ?? MISSING_FILE_URI,
  };
}
