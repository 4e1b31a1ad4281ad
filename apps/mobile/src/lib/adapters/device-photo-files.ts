import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { PHOTO_DIRECTORY_NAME } from "../domain/photo";
import type { PhotoFileStore } from "../services";

function getFile(localUri: string): File {
  return new File(Paths.document, localUri);
}

function createPhotoDirectory(): void {
  new Directory(Paths.document, PHOTO_DIRECTORY_NAME).create({ idempotent: true });
}

function writeCacheFile(bytes: Uint8Array): File {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.write(bytes);
  return file;
}

function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}

export const devicePhotoFiles: PhotoFileStore = {
  async copyFile(sourceUri, localUri) {
    createPhotoDirectory();
    await new File(sourceUri).copy(getFile(localUri), { overwrite: true });
  },
  // Moved into place, so that an interrupted write does not leave a partial photo.
  async writeFile(localUri, bytes) {
    createPhotoDirectory();
    await writeCacheFile(bytes).move(getFile(localUri), { overwrite: true });
  },
  writeTemporaryFile: async (bytes) => writeCacheFile(bytes).uri,
  hasFile: async (localUri) => getFile(localUri).exists,
  openFile: async (localUri) => getFile(localUri),
  deleteFile: async (localUri) => deleteIfPresent(getFile(localUri)),
  deleteTemporaryFile: async (uri) => deleteIfPresent(new File(uri)),
  resolveUri: (localUri) => getFile(localUri).uri,
};
