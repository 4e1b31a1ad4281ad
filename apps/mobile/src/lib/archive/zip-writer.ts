import { Zip, ZipPassThrough } from "fflate";
import type { OutputFile } from "../services";
import { ArchiveError } from "./archive-error";
import { SizeCounter } from "./size-limits";

/** Appends uncompressed entries: JPEGs do not shrink, and the records are a small share of the file. */
export class ZipWriter {
  private readonly sizeCounter = new SizeCounter();
  private readonly pendingChunks: Uint8Array[] = [];
  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error;
    this.pendingChunks.push(chunk);
  });

  constructor(private readonly outputFile: OutputFile) {}

  async addEntry(name: string, bytes: Uint8Array): Promise<void> {
    const exceededLimit = this.sizeCounter.addEntry(name, bytes.length);
    if (exceededLimit) throw new ArchiveError("collection-too-large", exceededLimit);
    const entry = new ZipPassThrough(name);
    this.zip.add(entry);
    entry.push(bytes, true);
    await this.flushChunks();
  }

  /** Until this runs, the output is a truncated ZIP, which a restore refuses. */
  async writeDirectory(): Promise<void> {
    this.zip.end();
    await this.flushChunks();
  }

  private async flushChunks(): Promise<void> {
    for (const chunk of this.pendingChunks.splice(0)) await this.outputFile.write(chunk);
  }
}
