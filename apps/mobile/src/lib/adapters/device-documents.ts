import { randomUUID } from "expo-crypto";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { Platform } from "react-native";
import type { DocumentStore } from "../services";

/** The Android picker copies on the main thread, where a large backup would freeze the app. */
const USE_PICKER_COPY = Platform.OS !== "android";

/** A content URI may not be seekable, so it is read from a copy. */
async function copyToCache(uri: string): Promise<File> {
  const copy = new File(Paths.cache, `picked-${randomUUID()}`);
  await new File(uri).copy(copy);
  return copy;
}

export const deviceDocuments: DocumentStore = {
  async pickDocument() {
    // Apps label CSV and ZIP files with many types, so the content decides instead of a filter.
    const { assets } = await getDocumentAsync({
      type: "*/*",
      copyToCacheDirectory: USE_PICKER_COPY,
    });
    if (!assets?.[0]) return undefined;
    const file = USE_PICKER_COPY ? new File(assets[0].uri) : await copyToCache(assets[0].uri);
    const handle = file.open(FileMode.ReadOnly);
    return {
      name: assets[0].name,
      byteCount: file.size,
      async readBytes(offset, byteCount) {
        handle.offset = offset;
        return handle.readBytes(byteCount);
      },
      async close() {
        handle.close();
        file.delete();
      },
    };
  },

  async createOutputFile(name) {
    // The receiving app may read a shared file late, so it is deleted only when the next one is created.
    const directory = new Directory(Paths.cache, "exports");
    if (directory.exists) directory.delete();
    directory.create();
    const file = new File(directory, name);
    file.create();
    const handle = file.open(FileMode.WriteOnly);
    return {
      write: async (bytes) => handle.writeBytes(bytes),
      async close() {
        handle.close();
        return file.uri;
      },
    };
  },
};
