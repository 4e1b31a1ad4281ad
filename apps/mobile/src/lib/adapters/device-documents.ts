import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import type { DocumentStore } from "../services";

export const deviceDocuments: DocumentStore = {
  async pickDocument() {
    // Apps label CSV and ZIP files with many types, so the content decides instead of a filter.
    const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
    if (!assets?.[0]) return undefined;
    const file = new File(assets[0].uri);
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
