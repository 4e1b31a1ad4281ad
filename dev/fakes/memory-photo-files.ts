import type { PhotoFileStore } from "@/lib/services";

const DOCUMENT_DIRECTORY_URI = "file:///documents/";

/** The start of image marker, and a grayscale frame header of 1200 by 1600 px. */
const JPEG_HEADER = [0xff, 0xd8, 0xff, 0xc0, 0, 11, 8, 0x06, 0x40, 0x04, 0xb0, 1, 1, 0x11, 0];

/** A JPEG without pixel data. Its comment segment holds `uri`, so that no two files are equal. */
function createJpegBytes(uri: string): Uint8Array {
  const comment = Array.from(uri.slice(-250), (character) => character.charCodeAt(0));
  return new Uint8Array([
    ...JPEG_HEADER,
    0xff,
    0xfe,
    0,
    comment.length + 2,
    ...comment,
    0xff,
    0xd9,
  ]);
}

export class MemoryPhotoFiles implements PhotoFileStore {
  /** Every stored file, with the URI that it was copied from. */
  readonly sourceUrisByLocalUri = new Map<string, string>();
  readonly deletedTemporaryUris: string[] = [];
  failCopies = false;
  failDeletes = false;
  /** The content of the written files. Any other source has the content of `createJpegBytes`. */
  private readonly bytesBySourceUri = new Map<string, Uint8Array>();

  listLocalUris(): string[] {
    return [...this.sourceUrisByLocalUri.keys()];
  }

  readBytes(localUri: string): Uint8Array {
    const sourceUri = this.sourceUrisByLocalUri.get(localUri);
    if (!sourceUri) throw new Error(`localUri "${localUri}" does not exist`);
    return this.bytesBySourceUri.get(sourceUri) ?? createJpegBytes(sourceUri);
  }

  async copyFile(sourceUri: string, localUri: string): Promise<void> {
    if (this.failCopies) throw new Error(`simulated copy failure for "${localUri}"`);
    if (this.isMissing(sourceUri)) throw new Error(`sourceUri "${sourceUri}" does not exist`);
    if (sourceUri.startsWith(DOCUMENT_DIRECTORY_URI)) {
      const bytes = this.readBytes(sourceUri.slice(DOCUMENT_DIRECTORY_URI.length));
      this.bytesBySourceUri.set(sourceUri, bytes);
    }
    this.sourceUrisByLocalUri.set(localUri, sourceUri);
  }

  async writeFile(localUri: string, bytes: Uint8Array): Promise<void> {
    await this.copyFile(await this.writeTemporaryFile(bytes), localUri);
  }

  async writeTemporaryFile(bytes: Uint8Array): Promise<string> {
    const uri = `file:///cache/written-${this.bytesBySourceUri.size + 1}.jpg`;
    this.bytesBySourceUri.set(uri, bytes);
    return uri;
  }

  async hasFile(localUri: string): Promise<boolean> {
    return this.sourceUrisByLocalUri.has(localUri);
  }

  async openFile(localUri: string): Promise<Blob> {
    return new Blob([this.readBytes(localUri).slice()], { type: "image/jpeg" });
  }

  async deleteFile(localUri: string): Promise<void> {
    if (this.failDeletes) throw new Error(`simulated delete failure for "${localUri}"`);
    this.sourceUrisByLocalUri.delete(localUri);
  }

  async deleteTemporaryFile(uri: string): Promise<void> {
    this.deletedTemporaryUris.push(uri);
  }

  resolveUri(localUri: string): string {
    return DOCUMENT_DIRECTORY_URI + localUri;
  }

  /** A temporary file exists until it is deleted. */
  private isMissing(uri: string): boolean {
    if (!uri.startsWith(DOCUMENT_DIRECTORY_URI)) return this.deletedTemporaryUris.includes(uri);
    return !this.sourceUrisByLocalUri.has(uri.slice(DOCUMENT_DIRECTORY_URI.length));
  }
}
