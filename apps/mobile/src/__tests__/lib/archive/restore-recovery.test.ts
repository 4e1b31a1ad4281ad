import { markQueued, markSynced } from "@/lib/domain/upload-state";
import { deleteBottle } from "@/lib/store/bottle-actions";
import { getShardKey } from "@/lib/store/shard";
import { createArchiveBytes, getFirstPhoto, restoreBytes } from "../../helpers/archive-helpers";
import {
  createTestCollection,
  createTestStorage,
  loadCollection,
  readStoredEntries,
} from "../../helpers/create-test-collection";
import { buildEntryFixture, createFixtureId } from "../../helpers/fixtures";
import { silenceHandledErrors } from "../../helpers/silence-handled-errors";

silenceHandledErrors();

const first = buildEntryFixture({ photoCount: 1 });
const second = buildEntryFixture({ id: createFixtureId("f0"), photoCount: 1, tastings: [{}] });
const entries = [first, second];
const firstPhoto = getFirstPhoto(first);
const secondShardKey = getShardKey(second.bottle.id);
let bytes: Uint8Array;

beforeAll(async () => {
  bytes = await createArchiveBytes({ entries });
});

it("cancels the queued remote delete of a restored photo", async () => {
  const photos = [markSynced(firstPhoto, "user-1", firstPhoto.id)];
  const { collection } = await createTestCollection({ entries: [{ ...first, photos }] });
  await deleteBottle(collection, first.bottle.id);

  await restoreBytes(collection, bytes);

  expect(collection.getState().shardsByKey[getShardKey(first.bottle.id)]).toMatchObject({
    entries: [{ photos: [{ uploadState: "local" }] }],
    remoteDeletes: [],
  });
});

it("restores the missing file of an existing record", async () => {
  const { collection, photoFiles } = await createTestCollection({ entries });
  const expectedBytes = photoFiles.readBytes(firstPhoto.localUri);
  await photoFiles.deleteFile(firstPhoto.localUri);

  await restoreBytes(collection, bytes);

  expect(photoFiles.readBytes(firstPhoto.localUri)).toEqual(expectedBytes);
});

it("queues an upload again that had failed for lack of the restored file", async () => {
  const photos = [markQueued(firstPhoto, "user-1", { attemptCount: 1, failure: "missing-file" })];
  const storage = createTestStorage({ entries: [{ ...first, photos }] });

  await restoreBytes(await loadCollection(storage), bytes);

  expect((await readStoredEntries(storage))[0]?.photos[0]?.uploadState).toBe("local");
});

it("writes no shard when the collection already has everything", async () => {
  const { collection, storage } = await createTestCollection({ entries });

  await restoreBytes(collection, bytes);

  expect(storage.writtenKeys.filter((key) => key.startsWith("collection/"))).toEqual([]);
});

it("stores no record when its photo file cannot be written", async () => {
  const { collection, storage, photoFiles } = await createTestCollection();
  photoFiles.failCopies = true;

  await expect(restoreBytes(collection, bytes)).rejects.toThrow();

  expect(await readStoredEntries(storage)).toEqual([]);
});

it("removes the files that it wrote for a shard whose write fails", async () => {
  const { collection, storage, photoFiles } = await createTestCollection();
  storage.failingWriteKeys.add(secondShardKey);

  await expect(restoreBytes(collection, bytes)).rejects.toThrow();

  expect(photoFiles.listLocalUris()).toEqual([firstPhoto.localUri]);
});

it("finishes when it is repeated after a failed write", async () => {
  const { collection, storage } = await createTestCollection();
  storage.failingWriteKeys.add(secondShardKey);
  await expect(restoreBytes(collection, bytes)).rejects.toThrow();
  storage.failingWriteKeys.clear();

  await restoreBytes(collection, bytes);

  expect(await readStoredEntries(storage)).toEqual(entries);
});

it("keeps the finished batches when it is aborted", async () => {
  const { collection, storage } = await createTestCollection();
  const controller = new AbortController();
  const onProgress = (percent: number) => percent > 50 && controller.abort();

  await expect(
    restoreBytes(collection, bytes, { signal: controller.signal, onProgress }),
  ).rejects.toThrow("aborted");

  expect(await readStoredEntries(storage)).toEqual([first]);
});

it("skips and counts the bottles of an unreadable shard", async () => {
  const storage = createTestStorage({ entries: [second] });
  storage.failingReadKeys.add(secondShardKey);

  const counts = await restoreBytes(await loadCollection(storage), bytes);

  expect(counts).toMatchObject({ bottleCount: 1, blockedRecordCount: 1 });
});
