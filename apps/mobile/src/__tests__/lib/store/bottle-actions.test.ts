import {
  addBottle,
  changeStatus,
  deleteBottle,
  editBottle,
  increaseQuantity,
  undoStatusChange,
} from "@/lib/store/bottle-actions";
import { getShardKey } from "@/lib/store/shard";
import { createTestCollection, readStoredEntries } from "../../helpers/create-test-collection";
import {
  buildBottleInputFixture,
  buildDraftPhotoFixture,
  buildEntryFixture,
  createFixtureId,
} from "../../helpers/fixtures";

const DRAFT = { input: buildBottleInputFixture(), photos: [] };

describe("addBottle", () => {
  it("stores the entered fields with their source", async () => {
    const { collection, storage } = await createTestCollection();
    const input = buildBottleInputFixture({ vintage: 2019, pricePaid: 32 });
    const id = await addBottle(collection, { input, photos: [] }, "manual");
    expect(await readStoredEntries(storage)).toMatchObject([
      { bottle: { ...input, id, source: "manual" } },
    ]);
  });
});

describe("editBottle", () => {
  it("clears a field that the input lacks", async () => {
    const entry = buildEntryFixture({ pricePaid: 32 });
    const { collection, storage } = await createTestCollection({ entries: [entry] });
    await editBottle(collection, entry.bottle.id, DRAFT);
    const [storedEntry] = await readStoredEntries(storage);
    expect(storedEntry?.bottle).not.toHaveProperty("pricePaid");
  });

  it("keeps the tastings, source and creation time", async () => {
    const entry = buildEntryFixture({ source: "scan", tastings: [{ rating: 4.5 }] });
    const { collection, storage } = await createTestCollection({ entries: [entry] });
    await editBottle(collection, entry.bottle.id, DRAFT);
    expect(await readStoredEntries(storage)).toMatchObject([
      { bottle: { source: "scan", createdAt: entry.bottle.createdAt }, tastings: entry.tastings },
    ]);
  });

  it("rejects and writes nothing when the bottle does not exist", async () => {
    const { collection, storage } = await createTestCollection();
    await expect(editBottle(collection, createFixtureId(), DRAFT)).rejects.toThrow("stored bottle");
    expect(storage.writtenKeys).toEqual([]);
  });
});

describe("deleteBottle", () => {
  it("removes only that bottle's records, in one write, when it shares a shard", async () => {
    const entry = buildEntryFixture({
      id: createFixtureId("aa"),
      tastings: [{}, {}],
      photoCount: 1,
    });
    const otherEntry = buildEntryFixture({ id: createFixtureId("aa"), tastings: [{}] });
    const { collection, storage } = await createTestCollection({ entries: [entry, otherEntry] });
    await deleteBottle(collection, entry.bottle.id);
    expect(await readStoredEntries(storage)).toEqual([otherEntry]);
    expect(storage.writtenKeys).toEqual(["collection/aa"]);
  });
});

describe("changeStatus", () => {
  const entry = buildEntryFixture({ status: "open", quantity: 2 });

  it("stores 1 sealed when an open bottle with quantity 2 is finished", async () => {
    const { collection, storage } = await createTestCollection({ entries: [entry] });
    await changeStatus(collection, entry.bottle.id, "empty");
    expect(await readStoredEntries(storage)).toMatchObject([
      { bottle: { status: "sealed", quantity: 1 } },
    ]);
  });

  it("restores status and quantity when it is undone", async () => {
    const { collection, storage } = await createTestCollection({ entries: [entry] });
    await undoStatusChange(collection, await changeStatus(collection, entry.bottle.id, "empty"));
    expect(await readStoredEntries(storage)).toMatchObject([
      { bottle: { status: "open", quantity: 2 } },
    ]);
  });
});

describe("increaseQuantity", () => {
  it("adds the entered quantity to the existing record", async () => {
    const target = buildEntryFixture({ quantity: 6 });
    const { collection, storage } = await createTestCollection({ entries: [target] });
    await increaseQuantity(collection, target.bottle.id, DRAFT);
    expect(await readStoredEntries(storage)).toMatchObject([
      { bottle: { id: target.bottle.id, quantity: 7 } },
    ]);
  });

  it("keeps the first new photo when 2 are added to 3", async () => {
    const target = buildEntryFixture({ photoCount: 3 });
    const { collection, storage } = await createTestCollection({ entries: [target] });
    const photos = [buildDraftPhotoFixture({ width: 100 }), buildDraftPhotoFixture({ width: 200 })];
    await increaseQuantity(collection, target.bottle.id, { ...DRAFT, photos });
    expect(await readStoredEntries(storage)).toMatchObject([
      { photos: [...target.photos, { width: 100 }] },
    ]);
  });

  describe("when the draft is an edit of another record", () => {
    const target = buildEntryFixture({ id: createFixtureId("aa") });
    const edited = buildEntryFixture({
      id: createFixtureId("bb"),
      tastings: [{ rating: 4.5 }],
      photoCount: 1,
    });

    it("replaces both with one record that has the tastings", async () => {
      const { collection, storage } = await createTestCollection({ entries: [target, edited] });
      await increaseQuantity(collection, target.bottle.id, DRAFT, edited);
      expect(await readStoredEntries(storage)).toMatchObject([
        { bottle: { quantity: 2 }, tastings: [{ rating: 4.5, bottleId: target.bottle.id }] },
      ]);
    });

    it("keeps a file for the moved photo", async () => {
      const { collection, storage, photoFiles } = await createTestCollection({
        entries: [target, edited],
      });
      const photos = edited.photos.map((photo) => ({
        ...photo,
        uri: photoFiles.resolveUri(photo.localUri),
      }));
      await increaseQuantity(collection, target.bottle.id, { ...DRAFT, photos }, edited);
      const [merged] = await readStoredEntries(storage);
      expect(photoFiles.listLocalUris()).toEqual([merged?.photos[0]?.localUri]);
    });

    it("keeps the edited record when the target's write fails", async () => {
      const { collection, storage } = await createTestCollection({ entries: [target, edited] });
      storage.failingWriteKeys.add(getShardKey(target.bottle.id));
      await expect(increaseQuantity(collection, target.bottle.id, DRAFT, edited)).rejects.toThrow(
        "write failure",
      );
      expect(await readStoredEntries(storage)).toEqual([target, edited]);
    });
  });
});
