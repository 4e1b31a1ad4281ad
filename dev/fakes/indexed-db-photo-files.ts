import { createStore, del, entries, get, set } from "idb-keyval";
import type { PhotoFileStore } from "@/lib/services";

/** Fails to load as an image, like the URI of a missing file on a phone. */
const MISSING_FILE_URI = "data:,";

function createJpegBlob(bytes: Uint8Array): Blob {
  return new Blob([bytes.slice()], { type: "image/jpeg" });
}

/** Creates an object URL for every stored photo up front, because `resolveUri` is synchronous. */
export async function openIndexedDbPhotoFiles(databaseName: string): Promise<PhotoFileStore> {
  const store = createStore(databaseName, "files");
  const storedFiles = await entries<string, Blob>(store);
  const objectUrlsByLocalUri = new Map(
    storedFiles.map(([localUri, blob]) => [localUri, URL.createObjectURL(blob)]),
  );

  async function storeBlob(localUri: string, blob: Blob): Promise<void> {
    await set(localUri, blob, store);
    objectUrlsByLocalUri.set(localUri, URL.createObjectURL(blob));
  }

  return {
    async copyFile(sourceUri, localUri) {
      const response = await fetch(sourceUri);
      await storeBlob(localUri, await response.blob());
    },
    writeFile: (localUri, bytes) => storeBlob(localUri, createJpegBlob(bytes)),
    writeTemporaryFile: async (bytes) => URL.createObjectURL(createJpegBlob(bytes)),
    hasFile: async (localUri) => objectUrlsByLocalUri.has(localUri),
    async openFile(localUri) {
      const blob = await get<Blob>(localUri, store);
      if (!blob) throw new Error(`localUri "${localUri}" does not exist`);
      return blob;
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
