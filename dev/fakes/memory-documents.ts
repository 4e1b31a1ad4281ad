import type { DocumentStore, OutputFile, PickedDocument } from "@/lib/services";

export function createMemoryDocument(name: string, bytes: Uint8Array): PickedDocument {
  let isClosed = false;
  return {
    name,
    byteCount: bytes.length,
    async readBytes(offset, byteCount) {
      if (isClosed) throw new Error(`document "${name}" is closed`);
      return new Uint8Array(bytes.subarray(offset, offset + byteCount));
    },
    async close() {
      isClosed = true;
    },
  };
}

export class MemoryDocuments implements DocumentStore {
  failWrites = false;
  private nextDocument: PickedDocument | undefined;
  private readonly bytesByUri = new Map<string, Uint8Array>();

  /** Sets the result of one `pickDocument` call. Without it, the user cancels. */
  setNextDocument(name: string, bytes: Uint8Array): void {
    this.nextDocument = createMemoryDocument(name, bytes);
  }

  getOutputBytes(uri: string): Uint8Array {
    const bytes = this.bytesByUri.get(uri);
    if (!bytes) throw new Error(`uri must identify a closed output file, received "${uri}"`);
    return bytes;
  }

  async pickDocument(): Promise<PickedDocument | undefined> {
    const pickedDocument = this.nextDocument;
    this.nextDocument = undefined;
    return pickedDocument;
  }

  async createOutputFile(name: string): Promise<OutputFile> {
    const uri = `file:///cache/exports/${name}`;
    const chunks: Uint8Array[] = [];
    return {
      write: async (bytes) => {
        if (this.failWrites) throw new Error(`simulated write failure for "${name}"`);
        chunks.push(bytes.slice());
      },
      close: async () => {
        this.bytesByUri.set(uri, concatenateChunks(chunks));
        return uri;
      },
    };
  }
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
