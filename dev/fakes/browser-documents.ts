import type { DocumentStore } from "@/lib/services";

/** An object URL carries no file name, so the browser share sheet reads it from here. */
export const outputFileNamesByUri = new Map<string, string>();

function chooseFile(): Promise<File | undefined> {
  const input = document.createElement("input");
  input.type = "file";
  return new Promise((resolve) => {
    input.addEventListener("change", () => resolve(input.files?.[0]));
    input.addEventListener("cancel", () => resolve(undefined));
    input.click();
  });
}

export const browserDocuments: DocumentStore = {
  async pickDocument() {
    const file = await chooseFile();
    if (!file) return undefined;
    return {
      name: file.name,
      byteCount: file.size,
      readBytes: async (offset, byteCount) =>
        new Uint8Array(await file.slice(offset, offset + byteCount).arrayBuffer()),
      close: async () => {},
    };
  },

  async createOutputFile(name) {
    const parts: Blob[] = [];
    return {
      async write(bytes) {
        parts.push(new Blob([bytes.slice()]));
      },
      async close() {
        const uri = URL.createObjectURL(new Blob(parts));
        outputFileNamesByUri.set(uri, name);
        return uri;
      },
    };
  },
};
