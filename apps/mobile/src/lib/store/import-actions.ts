import { bottleEntrySchema, type BottleEntry } from "../domain/bottle-entry";
import { getToday } from "../domain/calendar-date";
import { groupBy } from "../domain/group-by";
import type { Tasting } from "../domain/tasting";
import { wishlistItemSchema } from "../domain/wishlist-item";
import type { ImportPlan, PlannedBottle, PlannedTasting } from "../import/import-types";
import type { Collection } from "./collection";
import { getShardKey } from "./shard";

export interface ImportSource {
  id: string;
  fileName: string;
}

interface PlannedTimestamps {
  createdAt?: string;
  updatedAt?: string;
}

/** Gives planned records their ids and timestamps. */
function createRecordFactory(collection: Collection, importId: string) {
  const startMs = Date.now();

  /** Each row is a millisecond older than the one above it, so "Recently added" keeps the file's order. */
  function createMetadata({ createdAt, updatedAt }: PlannedTimestamps, rowIndex = 0) {
    const timestamp = new Date(startMs - rowIndex).toISOString();
    return { importId, createdAt: createdAt ?? timestamp, updatedAt: updatedAt ?? timestamp };
  }

  function createTasting(tasting: PlannedTasting, bottleId: string): Tasting {
    return { ...tasting, ...createMetadata(tasting), id: collection.createId(), bottleId };
  }

  function createEntry(
    { tastings, ...bottle }: PlannedBottle,
    id: string,
    rowIndex: number,
  ): BottleEntry {
    return bottleEntrySchema.parse({
      bottle: { ...bottle, ...createMetadata(bottle, rowIndex), id, photoIds: [] },
      tastings: tastings.map((tasting) => createTasting(tasting, id)),
      photos: [],
    });
  }

  return { createMetadata, createTasting, createEntry };
}

/** After a failure, what was stored can be undone, or completed with a new plan and the same `source`. */
export async function applyImport(
  collection: Collection,
  plan: Pick<ImportPlan, "bottles" | "addedTastings" | "wishlistItems">,
  source: ImportSource,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const factory = createRecordFactory(collection, source.id);
  const newBottles = plan.bottles.map((bottle, rowIndex) => ({
    bottle,
    rowIndex,
    id: collection.createBottleId(),
  }));
  const newBottlesByShardKey = groupBy(newBottles, ({ id }) => getShardKey(id));
  const addedTastingsByBottleId = groupBy(plan.addedTastings, ({ bottleId }) => bottleId);
  const shardKeys = new Set([
    ...newBottlesByShardKey.keys(),
    ...[...addedTastingsByBottleId.keys()].map(getShardKey),
  ]);

  function addTastings(entry: BottleEntry): BottleEntry {
    const tastings = addedTastingsByBottleId
      .get(entry.bottle.id)
      ?.map(({ tasting, bottleId }) => factory.createTasting(tasting, bottleId));
    return tastings
      ? bottleEntrySchema.parse({ ...entry, tastings: [...entry.tastings, ...tastings] })
      : entry;
  }

  await collection.updateSettings({ lastImport: { ...source, date: getToday() } });
  await collection.updateShards(
    [...shardKeys],
    (shard, shardKey) => {
      const newEntries = newBottlesByShardKey
        .get(shardKey)
        ?.map(({ bottle, id, rowIndex }) => factory.createEntry(bottle, id, rowIndex));
      return { ...shard, entries: [...shard.entries.map(addTastings), ...(newEntries ?? [])] };
    },
    onProgress,
  );
  if (plan.wishlistItems.length === 0) return;
  const newItems = plan.wishlistItems.map((item, rowIndex) =>
    wishlistItemSchema.parse({
      ...item,
      ...factory.createMetadata(item, rowIndex),
      id: collection.createId(),
    }),
  );
  await collection.updateWishlist((items) => [...items, ...newItems]);
}

/** An imported bottle stays while it has a tasting that the user added or edited. */
function removeImportedRecords(entry: BottleEntry, importId: string): BottleEntry[] {
  const tastings = entry.tastings.filter((tasting) => tasting.importId !== importId);
  if (entry.bottle.importId === importId && tastings.length + entry.photos.length === 0) return [];
  return [tastings.length === entry.tastings.length ? entry : { ...entry, tastings }];
}

/** Removes the records of the import that have not been edited since. */
export async function undoImport(collection: Collection, importId: string): Promise<void> {
  const isImported = (record: { importId?: string }) => record.importId === importId;
  await collection.updateShards(Object.keys(collection.getState().shardsByKey), (shard) =>
    shard.entries.some(({ bottle, tastings }) => isImported(bottle) || tastings.some(isImported))
      ? {
          ...shard,
          entries: shard.entries.flatMap((entry) => removeImportedRecords(entry, importId)),
        }
      : shard,
  );
  if (collection.getState().wishlist.some(isImported)) {
    await collection.updateWishlist((items) => items.filter((item) => !isImported(item)));
  }
  await collection.updateSettings({ lastImport: undefined });
}
