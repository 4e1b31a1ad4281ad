import { addBottle, changeStatus, editBottle } from "@/lib/store/bottle-actions";
import { SETTINGS_KEY } from "@/lib/store/collection";
import { INDEX_KEY, ValueTooLargeError } from "@/lib/store/guarded-storage";
import { selectEntries } from "@/lib/store/selectors";
import { getShardKey } from "@/lib/store/shard";
import {
  createTestCollection,
  createTestStorage,
  loadCollection,
  readStoredEntries,
} from "../../helpers/create-test-collection";
import {
  buildBottleInputFixture,
  buildEntryFixture,
  createFixtureId,
} from "../../helpers/fixtures";
import { silenceHandledErrors } from "../../helpers/silence-handled-errors";

silenceHandledErrors();

const DRAFT = { input: buildBottleInputFixture(), photos: [] };

describe("load", () => {
  it("is empty and fully readable on a fresh install", async () => {
    const { collection } = await createTestCollection();
    expect(collection.getState()).toMatchObject({ isLoaded: true, unreadableKeys: new Map() });
    expect(selectEntries(collection.getState())).toEqual([]);
  });

  it("writes nothing when the stored data is complete", async () => {
    const { storage } = await createTestCollection({
      entries: [buildEntryFixture()],
      settings: {},
    });
    expect(storage.writtenKeys).toEqual([]);
  });
});

describe("settings", () => {
  it.each([
    ["CHF", "CHF"],
    [null, "USD"],
  ])("with the locale currency %p defaults to %s", async (localeCurrency, expectedCurrency) => {
    const collection = await loadCollection(createTestStorage(), { localeCurrency });
    expect(collection.getState().settings.defaultCurrency).toBe(expectedCurrency);
  });

  it("prefers the chosen currency to the locale's after a restart", async () => {
    const { collection, storage } = await createTestCollection();
    await collection.updateSettings({ defaultCurrency: "EUR" });
    const restartedCollection = await loadCollection(storage, { localeCurrency: "CHF" });
    expect(restartedCollection.getState().settings.defaultCurrency).toBe("EUR");
  });

  it("writes no shard when the default currency changes", async () => {
    const { collection, storage } = await createTestCollection({
      entries: [buildEntryFixture()],
      settings: {},
    });
    await collection.updateSettings({ defaultCurrency: "EUR" });
    expect(storage.writtenKeys).toEqual([SETTINGS_KEY]);
  });
});

describe("writes", () => {
  it("writes one shard when one of many bottles is edited", async () => {
    const entry = buildEntryFixture();
    const otherEntries = Array.from({ length: 300 }, () => buildEntryFixture());
    const { collection, storage } = await createTestCollection({
      entries: [entry, ...otherEntries],
    });
    await editBottle(collection, entry.bottle.id, DRAFT);
    expect(storage.writtenKeys).toEqual([getShardKey(entry.bottle.id)]);
  });

  it("writes the index after the shard when the shard is new", async () => {
    const { collection, storage } = await createTestCollection();
    const bottleId = await addBottle(collection, DRAFT, "manual");
    expect(storage.writtenKeys).toEqual([getShardKey(bottleId), INDEX_KEY]);
  });

  it("keeps the bottle when only the index write fails", async () => {
    const { collection, storage } = await createTestCollection();
    storage.failingWriteKeys.add(INDEX_KEY);
    const bottleId = await addBottle(collection, DRAFT, "manual");
    expect(await readStoredEntries(storage)).toMatchObject([{ bottle: { id: bottleId } }]);
  });

  it("rejects and changes nothing when the write fails", async () => {
    const entry = buildEntryFixture();
    const { collection, storage } = await createTestCollection({ entries: [entry] });
    storage.failWrites = true;
    await expect(changeStatus(collection, entry.bottle.id, "open")).rejects.toThrow(
      "write failure",
    );
    expect(selectEntries(collection.getState())).toEqual([entry]);
  });

  it("stores the next write after a failed one", async () => {
    const { collection, storage } = await createTestCollection();
    storage.failWrites = true;
    await expect(addBottle(collection, DRAFT, "manual")).rejects.toThrow("write failure");
    storage.failWrites = false;
    const bottleId = await addBottle(collection, DRAFT, "manual");
    expect(await readStoredEntries(storage)).toMatchObject([{ bottle: { id: bottleId } }]);
  });

  it("applies both changes when two updates of one shard start together", async () => {
    const entry = buildEntryFixture({ quantity: 6 });
    const { collection, storage } = await createTestCollection({ entries: [entry] });
    await Promise.all([
      changeStatus(collection, entry.bottle.id, "empty"),
      changeStatus(collection, entry.bottle.id, "empty"),
    ]);
    expect(await readStoredEntries(storage)).toMatchObject([{ bottle: { quantity: 4 } }]);
  });

  it("writes nothing when the record could not be loaded again", async () => {
    const { collection, storage } = await createTestCollection();
    const input = buildBottleInputFixture({ sizeMl: 20 });
    await expect(addBottle(collection, { input, photos: [] }, "manual")).rejects.toThrow("sizeMl");
    expect(storage.writtenKeys).toEqual([]);
  });

  it("writes nothing when a shard would exceed the size limit in UTF-8 bytes", async () => {
    const notes = "酒".repeat(10_000);
    const entries = Array.from({ length: 62 }, () =>
      buildEntryFixture({ id: createFixtureId("aa"), notes }),
    );
    const storage = createTestStorage({ entries });
    const collection = await loadCollection(storage, { createId: () => createFixtureId("aa") });
    const input = buildBottleInputFixture({ notes });
    await expect(addBottle(collection, { input, photos: [] }, "manual")).rejects.toThrow(
      ValueTooLargeError,
    );
    expect(storage.writtenKeys).toEqual([]);
  });
});
