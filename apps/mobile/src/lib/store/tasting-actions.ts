import type { BottleInput } from "../domain/bottle";
import { applyStatus } from "../domain/status";
import type { Tasting, TastingInput } from "../domain/tasting";
import { changeBottleFields, createEntry, getTimestamp } from "./bottle-actions";
import type { Collection } from "./collection";
import { updateEntry, writeEntry, type EntryChange } from "./entry-writes";

function createTasting(id: string, bottleId: string, input: TastingInput): Tasting {
  const createdAt = getTimestamp();
  return { ...input, id, bottleId, createdAt, updatedAt: createdAt };
}

/** A sealed bottle needs `newStatus`, which is stored in the same write as the tasting. */
export function addTasting(
  collection: Collection,
  bottleId: string,
  input: TastingInput,
  newStatus?: "open" | "empty",
): Promise<EntryChange> {
  const tasting = createTasting(collection.createId(), bottleId, input);
  return updateEntry(collection, bottleId, (entry) => {
    if (entry.bottle.status === "sealed" && !newStatus) {
      throw new Error(`newStatus is required for the sealed bottle "${bottleId}"`);
    }
    const changedEntry = newStatus
      ? changeBottleFields(entry, applyStatus(entry.bottle, newStatus, input.date))
      : entry;
    return { ...changedEntry, tastings: [...entry.tastings, tasting] };
  });
}

/** Stores a new bottle and its first tasting in one write. */
export async function addPour(
  collection: Collection,
  bottle: BottleInput,
  input: TastingInput,
): Promise<void> {
  const bottleId = collection.createBottleId();
  const tasting = createTasting(collection.createId(), bottleId, input);
  await writeEntry(collection, bottleId, () => ({
    ...createEntry(bottleId, bottle, "manual"),
    tastings: [tasting],
  }));
}

export async function editTasting(
  collection: Collection,
  tasting: Tasting,
  input: TastingInput,
): Promise<void> {
  const editedTasting = {
    ...createTasting(tasting.id, tasting.bottleId, input),
    createdAt: tasting.createdAt,
    importRowKey: tasting.importRowKey,
  };
  await updateEntry(collection, tasting.bottleId, (entry) => ({
    ...entry,
    tastings: entry.tastings.map((stored) => (stored.id === tasting.id ? editedTasting : stored)),
  }));
}

export async function deleteTasting(collection: Collection, tasting: Tasting): Promise<void> {
  await updateEntry(collection, tasting.bottleId, (entry) => ({
    ...entry,
    tastings: entry.tastings.filter(({ id }) => id !== tasting.id),
  }));
}
