import type { PhotoFileStore } from "@/lib/services";

const DOCUMENT_DIRECTORY_URI = "file:///documents/";

export class MemoryPhotoFiles implements PhotoFileStore {
  /** Every stored file, with the URI that it was copied from. */
  readonly sourceUrisByLocalUri = new Map<string, string>();
  readonly deletedTemporaryUris: string[] = [];
  failCopies = false;
  failDeletes = false;

  listLocalUris(): string[] {
    return [...this.sourceUrisByLocalUri.keys()];
  }

  async copyFile(sourceUri: string, localUri: string): Promise<void> {
    if (this.failCopies) throw new Error(`simulated copy failure for "${localUri}"`);
    if (this.isMissing(sourceUri)) throw new Error(`sourceUri "${sourceUri}" does not exist`);
    this.sourceUrisByLocalUri.set(localUri, sourceUri);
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
