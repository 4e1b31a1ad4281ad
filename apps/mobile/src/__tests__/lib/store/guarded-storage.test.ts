import { SETTINGS_KEY } from "@/lib/store/collection";
import { INDEX_KEY, UnreadableValueError } from "@/lib/store/guarded-storage";
import { selectEntries } from "@/lib/store/selectors";
import { SHARD_KEYS } from "@/lib/store/shard";
import { changeStatus } from "@/lib/store/bottle-actions";
import {
  createTestStorage,
  loadCollection,
  readStoredEntries,
} from "../../helpers/create-test-collection";
import { buildEntryFixture, createFixtureId } from "../../helpers/fixtures";
import { silenceHandledErrors } from "../../helpers/silence-handled-errors";

silenceHandledErrors();

type TestStorage = ReturnType<typeof createTestStorage>;

const SHARD_KEY = "collection/aa";
const AFFECTED_ENTRY = buildEntryFixture({ id: createFixtureId("aa") });
const OTHER_ENTRY = buildEntryFixture({ id: createFixtureId("bb") });

async function loadWithFault(applyFault: (storage: TestStorage) => unknown) {
  const storage = createTestStorage({ entries: [AFFECTED_ENTRY, OTHER_ENTRY] });
  applyFault(storage);
  return { storage, collection: await loadCollection(storage) };
}

describe.each<[string, string, (storage: TestStorage) => unknown]>([
  ["is truncated JSON", "damaged", ({ values }) => values.set(SHARD_KEY, '{"version":1,"da')],
  [
    "has an invalid record",
    "damaged",
    ({ values }) => values.set(SHARD_KEY, '{"version":1,"data":{"entries":[{}]}}'),
  ],
  [
    "has a newer version",
    "newer-format",
    ({ values }) => values.set(SHARD_KEY, '{"version":999,"data":{"entries":[]}}'),
  ],
  ["fails to read", "damaged", ({ failingReadKeys }) => failingReadKeys.add(SHARD_KEY)],
  ["is indexed but reads as null", "damaged", ({ values }) => values.delete(SHARD_KEY)],
])("when a shard %s", (_condition, expectedReason, applyFault) => {
  it(`reports it as ${expectedReason}`, async () => {
    const { collection } = await loadWithFault(applyFault);
    expect(collection.getState().unreadableKeys).toEqual(new Map([[SHARD_KEY, expectedReason]]));
  });

  it("loads the other shards", async () => {
    const { collection } = await loadWithFault(applyFault);
    expect(selectEntries(collection.getState())).toEqual([OTHER_ENTRY]);
  });

  it("refuses to overwrite it", async () => {
    const { collection, storage } = await loadWithFault(applyFault);
    await expect(
      collection.updateShard(SHARD_KEY, () => ({ entries: [], remoteDeletes: [] })),
    ).rejects.toThrow(UnreadableValueError);
    expect(storage.writtenKeys).toEqual([]);
  });
});

describe("retry", () => {
  it("loads a shard when its second read succeeds", async () => {
    const { collection, storage } = await loadWithFault(({ failingReadKeys }) =>
      failingReadKeys.add(SHARD_KEY),
    );
    storage.failingReadKeys.clear();
    await collection.load();
    expect(collection.getState().unreadableKeys.size).toBe(0);
    expect(selectEntries(collection.getState())).toContainEqual(AFFECTED_ENTRY);
  });

  it("keeps a shard unreadable when it reads as null after a failed read and there is no index", async () => {
    const { collection, storage } = await loadWithFault(({ failingReadKeys, values }) => {
      failingReadKeys.add(SHARD_KEY);
      values.delete(INDEX_KEY);
    });
    storage.failingReadKeys.clear();
    storage.values.delete(SHARD_KEY);
    await collection.load();
    expect(collection.getState().unreadableKeys.has(SHARD_KEY)).toBe(true);
  });

  it("recovers everything after every read has failed once", async () => {
    const { collection, storage } = await loadWithFault(
      (faultyStorage) => (faultyStorage.failReads = true),
    );
    storage.failReads = false;
    await collection.load();
    expect(collection.getState().unreadableKeys.size).toBe(0);
    expect(selectEntries(collection.getState())).toEqual([AFFECTED_ENTRY, OTHER_ENTRY]);
  });
});

describe("createBottleId", () => {
  it("skips an id whose shard is unreadable", async () => {
    const storage = createTestStorage();
    storage.failingReadKeys.add(SHARD_KEY);
    const expectedId = createFixtureId("cc");
    const createId = jest.fn(() => expectedId).mockReturnValueOnce(createFixtureId("aa"));
    const collection = await loadCollection(storage, { createId });
    expect(collection.createBottleId()).toBe(expectedId);
  });

  it("throws when every shard is unreadable", async () => {
    const { collection } = await loadWithFault(({ failingReadKeys }) =>
      SHARD_KEYS.forEach((key) => failingReadKeys.add(key)),
    );
    expect(() => collection.createBottleId()).toThrow(UnreadableValueError);
  });
});

describe("other values", () => {
  it("refuses to overwrite damaged settings", async () => {
    const { collection, storage } = await loadWithFault(({ values }) =>
      values.set(SETTINGS_KEY, "{"),
    );
    await expect(collection.updateSettings({ proofUnit: "abv" })).rejects.toThrow(
      UnreadableValueError,
    );
    expect(storage.values.get(SETTINGS_KEY)).toBe("{");
  });

  it("saves an edit and leaves the index alone when the index is damaged", async () => {
    const { collection, storage } = await loadWithFault(({ values }) => values.set(INDEX_KEY, "{"));
    await changeStatus(collection, AFFECTED_ENTRY.bottle.id, "open");
    expect(storage.values.get(INDEX_KEY)).toBe("{");
    expect(await readStoredEntries(storage)).toMatchObject([
      { bottle: { status: "open" } },
      OTHER_ENTRY,
    ]);
  });

  it("rebuilds the index when it is missing", async () => {
    const { storage } = await loadWithFault(({ values }) => values.delete(INDEX_KEY));
    storage.values.delete(SHARD_KEY);
    const restartedCollection = await loadCollection(storage);
    expect([...restartedCollection.getState().unreadableKeys.keys()]).toEqual([SHARD_KEY]);
  });
});
