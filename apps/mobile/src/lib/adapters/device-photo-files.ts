import { Directory, File, Paths } from "expo-file-system";
import { PHOTO_DIRECTORY_NAME } from "../domain/photo";
import type { PhotoFileStore } from "../services";

function getFile(localUri: string): File {
  return new File(Paths.document, localUri);
}

async function deleteIfPresent(file: File): Promise<void> {
  if (file.exists) file.delete();
}

export const devicePhotoFiles: PhotoFileStore = {
  async copyFile(sourceUri, localUri) {
    new Directory(Paths.document, PHOTO_DIRECTORY_NAME).create({ idempotent: true });
    await new File(sourceUri).copy(getFile(localUri), { overwrite: true });
  },
  deleteFile: (localUri) => deleteIfPresent(getFile(localUri)),
  deleteTemporaryFile: (uri) => deleteIfPresent(new File(uri)),
  resolveUri: (localUri) => getFile(localUri).uri,
};
