import { strFromU8 } from "fflate";
import { MAX_ENTRY_BYTES, SizeCounter } from "@/lib/archive/size-limits";
import { writeArchive } from "@/lib/archive/write-archive";
import { markSynced } from "@/lib/domain/upload-state";
import { getShardKey } from "@/lib/store/shard";
import { MemoryDocuments } from "../../../../../../dev/fakes/memory-documents";
import {
  backUpCollection,
  createArchiveBytes,
  getFirstPhoto,
  readArchiveBytes,
} from "../../helpers/archive-helpers";
import {
  createTestCollection,
  createTestStorage,
  loadCollection,
} from "../../helpers/create-test-collection";
import { buildEntryFixture } from "../../helpers/fixtures";
import { silenceHandledErrors } from "../../helpers/silence-handled-errors";

silenceHandledErrors();

it("writes no account or upload state", async () => {
  const entry = buildEntryFixture({ photoCount: 1 });
  const photos = entry.photos.map((photo) => markSynced(photo, "user-7", photo.id));

  const bytes = await createArchiveBytes({
    entries: [{ ...entry, photos }],
    settings: { userId: "user-7", email: "collector@example.com" },
  });

  expect(strFromU8(bytes, true)).not.toMatch(/user-7|collector@|upload|remote|localUri/);
});

it("reports a missing photo file and still writes a readable archive", async () => {
  const entry = buildEntryFixture({ photoCount: 2 });
  const { collection, photoFiles } = await createTestCollection({ entries: [entry] });
  await photoFiles.deleteFile(getFirstPhoto(entry).localUri);

  const { bytes, missingPhotoCount } = await backUpCollection(collection);

  expect(missingPhotoCount).toBe(1);
  expect((await readArchiveBytes(bytes)).manifest.counts.photoCount).toBe(1);
});

it("marks the archive incomplete when a shard is unreadable", async () => {
  const entry = buildEntryFixture();
  const storage = createTestStorage({ entries: [entry] });
  storage.failingReadKeys.add(getShardKey(entry.bottle.id));

  const { manifest } = await backUpCollection(await loadCollection(storage));

  expect(manifest.isComplete).toBe(false);
});

it("refuses an entry that the reader would refuse", async () => {
  const entry = buildEntryFixture({ photoCount: 1 });
  const { collection, photoFiles } = await createTestCollection({ entries: [entry] });
  await photoFiles.writeFile(getFirstPhoto(entry).localUri, new Uint8Array(MAX_ENTRY_BYTES + 1));

  await expect(backUpCollection(collection)).rejects.toMatchObject({
    failure: "collection-too-large",
  });
});

it("reports progress up to 100 percent", async () => {
  const entries = [buildEntryFixture({ photoCount: 3 })];
  const { collection } = await createTestCollection({ entries });
  const onProgress = jest.fn();

  await writeArchive(collection, new MemoryDocuments(), { onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([25, 50, 75, 100]);
});

it.each([
  { limit: "totalByteCount", name: "a.jpg", byteCount: 20_000_000, allowedCount: 200 },
  { limit: "jsonByteCount", name: "a.json", byteCount: 20_000_000, allowedCount: 5 },
  { limit: "entryCount", name: "a.jpg", byteCount: 1, allowedCount: 60_300 },
])("refuses the first entry past the $limit limit", ({ limit, name, byteCount, allowedCount }) => {
  const counter = new SizeCounter();

  const results = Array.from({ length: allowedCount + 1 }, () => counter.addEntry(name, byteCount));

  expect(results.filter(Boolean)).toEqual([expect.stringContaining(limit)]);
});
