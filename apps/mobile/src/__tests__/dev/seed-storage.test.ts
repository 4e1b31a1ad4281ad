import { BOTTLE_TYPES } from "@/lib/domain/bottle-types";
import { selectEntries } from "@/lib/store/selectors";
import { withCorruptShard } from "../../../../../dev/fakes/storage-faults";
import { generateLargeCollection } from "../../../../../dev/fixtures/large-collection";
import { seedStorage } from "../../../../../dev/fixtures/seed-storage";
import {
  createTestStorage,
  loadCollection,
  readStoredEntries,
} from "../helpers/create-test-collection";
import { buildEntryFixture } from "../helpers/fixtures";
import { silenceHandledErrors } from "../helpers/silence-handled-errors";

silenceHandledErrors();

describe("the sample seed", () => {
  it("loads with a bottle of every type", async () => {
    const storage = createTestStorage();
    await seedStorage(storage, "sample");
    const state = (await loadCollection(storage)).getState();
    expect(state.unreadableKeys.size).toBe(0);
    expect(new Set(selectEntries(state).map(({ bottle }) => bottle.type))).toEqual(
      new Set(BOTTLE_TYPES),
    );
  });

  it("writes nothing when the storage has data", async () => {
    const storage = createTestStorage({ entries: [buildEntryFixture()] });
    await seedStorage(storage, "sample");
    expect(storage.writtenKeys).toEqual([]);
  });

  it("has one unreadable shard under corruptShard", async () => {
    const storage = createTestStorage();
    await seedStorage(storage, "sample");
    const collection = await loadCollection(storage, { storage: await withCorruptShard(storage) });
    expect([...collection.getState().unreadableKeys.values()]).toEqual(["damaged"]);
  });
});

describe("generateLargeCollection", () => {
  it("loads as 200 bottles with 600 tastings when bottleCount is 200", async () => {
    const entries = await readStoredEntries(
      createTestStorage({ entries: generateLargeCollection(200) }),
    );
    expect(entries).toHaveLength(200);
    expect(entries.flatMap(({ tastings }) => tastings)).toHaveLength(600);
  });

  it("returns the same data on every call", () => {
    expect(generateLargeCollection(20)).toEqual(generateLargeCollection(20));
  });
});
