// Prints the peak memory of a backup and a restore. See docs/backup-format.md.
import { randomBytes, randomUUID } from "node:crypto";
import { mkdtemp, open, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { toBottleEntry } from "@/lib/archive/archive-format";
import { readArchive } from "@/lib/archive/read-archive";
import { restoreArchive } from "@/lib/archive/restore-archive";
import { writeArchive } from "@/lib/archive/write-archive";
import type { BottleEntry } from "@/lib/domain/bottle-entry";
import { createEntry } from "@/lib/store/bottle-actions";
import { Collection } from "@/lib/store/collection";
import { MemoryPhotoFiles } from "../fakes/memory-photo-files";
import { MemoryStorage } from "../fakes/memory-storage";
import { serializeCollection } from "../fixtures/serialize-collection";

const PHOTO_BYTES = 300_000;
const SAMPLE_INTERVAL = 10;
const photoCount = Number(process.argv[2] ?? 2000);
let accessCount = 0;
let peakByteCount = 0;

function measureLiveBytes(): number {
  if (!globalThis.gc) throw new Error("node must be run with --expose-gc");
  // The second collection waits for the first to release its buffers.
  globalThis.gc();
  globalThis.gc();
  const { heapUsed, arrayBuffers } = process.memoryUsage();
  return heapUsed + arrayBuffers;
}

function sampleMemory(): void {
  accessCount += 1;
  if (accessCount % SAMPLE_INTERVAL === 0)
    peakByteCount = Math.max(peakByteCount, measureLiveBytes());
}

async function measurePeak<Result>(label: string, run: () => Promise<Result>): Promise<Result> {
  const baselineByteCount = measureLiveBytes();
  peakByteCount = baselineByteCount;
  const result = await run();
  console.log(`${label}: ${((peakByteCount - baselineByteCount) / 1e6).toFixed(1)} MB`);
  return result;
}

/** Generates each photo on demand, and discards what is written. */
class GeneratedPhotoFiles extends MemoryPhotoFiles {
  override openFile = async () => new Blob([randomBytes(PHOTO_BYTES)]);
  override writeFile = async () => {};
}

function createEntryWithPhoto(): BottleEntry {
  const identity = { kind: "wine", type: "red", producer: "Casa Ribera" } as const;
  const stock = { sizeMl: 750, currency: "USD", status: "sealed", quantity: 1 } as const;
  const entry = createEntry(randomUUID(), { ...identity, ...stock }, "manual");
  return toBottleEntry({ ...entry, photos: [{ id: randomUUID(), width: 1200, height: 1600 }] });
}

async function loadCollection(entries: BottleEntry[]): Promise<Collection> {
  const collection = new Collection({
    storage: new MemoryStorage(serializeCollection(entries)),
    photoFiles: new GeneratedPhotoFiles(),
    createId: randomUUID,
    localeCurrency: "USD",
  });
  await collection.load();
  return collection;
}

async function measureBackupAndRestore(path: string): Promise<void> {
  const source = await loadCollection(Array.from({ length: photoCount }, createEntryWithPhoto));
  const target = await loadCollection([]);
  const file = await open(path, "w+");
  const outputFile = {
    write: (bytes: Uint8Array) => file.appendFile(bytes).then(sampleMemory),
    close: async () => path,
  };
  await measurePeak("backup", () =>
    writeArchive(source, {
      pickDocument: async () => undefined,
      createOutputFile: async () => outputFile,
    }),
  );
  const document = {
    name: path,
    byteCount: (await file.stat()).size,
    async readBytes(offset: number, byteCount: number) {
      const { buffer, bytesRead } = await file.read(
        new Uint8Array(byteCount),
        0,
        byteCount,
        offset,
      );
      if (byteCount === PHOTO_BYTES) sampleMemory();
      return buffer.subarray(0, bytesRead);
    },
    close: () => file.close(),
  };
  await measurePeak("restore", async () => restoreArchive(target, await readArchive(document)));
  console.log(`file: ${(document.byteCount / 1e6).toFixed(0)} MB`);
  await document.close();
}

async function main(): Promise<void> {
  const directory = await mkdtemp(join(tmpdir(), "dramvine-"));
  try {
    await measureBackupAndRestore(join(directory, "backup.zip"));
  } finally {
    await rm(directory, { recursive: true });
  }
}

main().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
