import { getShardKey } from "@/lib/store/shard";
import { addTasting, editTasting } from "@/lib/store/tasting-actions";
import { createTestCollection, readStoredEntries } from "../../helpers/create-test-collection";
import { buildEntryFixture, buildTastingFixture } from "../../helpers/fixtures";

const INPUT = { date: "2024-03-02", rating: 4.5 };

it("stores a tasting and the new status in one write", async () => {
  const entry = buildEntryFixture();
  const { collection, storage } = await createTestCollection({ entries: [entry] });

  await addTasting(collection, entry.bottle.id, INPUT, "open");

  expect(storage.writtenKeys).toEqual([getShardKey(entry.bottle.id)]);
  expect(await readStoredEntries(storage)).toMatchObject([
    { bottle: { status: "open" }, tastings: [INPUT] },
  ]);
});

it("refuses a tasting on a sealed bottle without a new status", async () => {
  const entry = buildEntryFixture();
  const { collection } = await createTestCollection({ entries: [entry] });

  await expect(addTasting(collection, entry.bottle.id, INPUT)).rejects.toThrow(
    "newStatus is required",
  );
});

it("keeps createdAt and advances updatedAt when a tasting is edited", async () => {
  const entry = buildEntryFixture();
  const tasting = buildTastingFixture({ bottleId: entry.bottle.id });
  const { collection, storage } = await createTestCollection({
    entries: [{ ...entry, tastings: [tasting] }],
  });

  await editTasting(collection, tasting, INPUT);

  const [editedTasting] = (await readStoredEntries(storage)).flatMap(({ tastings }) => tastings);
  expect(editedTasting?.createdAt).toBe(tasting.createdAt);
  expect(editedTasting?.updatedAt).not.toBe(tasting.updatedAt);
});
