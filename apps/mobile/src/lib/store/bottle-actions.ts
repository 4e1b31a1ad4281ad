import { MAX_PHOTO_COUNT, type Bottle, type BottleInput, type FillPercent } from "../domain/bottle";
import { replacePhotos, type BottleEntry } from "../domain/bottle-entry";
import type { BottleStatus } from "../domain/bottle-types";
import { getToday } from "../domain/calendar-date";
import { mergeDuplicate } from "../domain/merge-duplicate";
import type { DraftPhoto } from "../domain/photo";
import { applyStatus, pickStatusFields, setStatusFields } from "../domain/status";
import type { Collection } from "./collection";
import {
  toPhotoRecords,
  updateEntry,
  writeEntry,
  writeWithPhotoFiles,
  type EntryChange,
} from "./entry-writes";
import { selectEntry } from "./selectors";

export interface BottleDraft {
  input: BottleInput;
  photos: DraftPhoto[];
}

export function getTimestamp(): string {
  return new Date().toISOString();
}

export function createEntry(id: string, input: BottleInput, source: Bottle["source"]): BottleEntry {
  const createdAt = getTimestamp();
  return {
    bottle: { ...input, id, source, photoIds: [], createdAt, updatedAt: createdAt },
    tastings: [],
    photos: [],
  };
}

export function changeBottleFields(entry: BottleEntry, changes: Partial<Bottle>): BottleEntry {
  return {
    ...entry,
    bottle: { ...entry.bottle, ...changes, importId: undefined, updatedAt: getTimestamp() },
  };
}

/** Returns the new bottle's id. */
export async function addBottle(
  collection: Collection,
  { input, photos }: BottleDraft,
  source: Bottle["source"],
  bottleId = collection.createBottleId(),
): Promise<string> {
  const entry = replacePhotos(
    createEntry(bottleId, input, source),
    toPhotoRecords(bottleId, photos, []),
  );
  await writeWithPhotoFiles(collection, bottleId, photos, () =>
    writeEntry(collection, bottleId, (storedEntry) => {
      if (storedEntry) throw new Error(`bottleId must be unused, received "${bottleId}"`);
      return entry;
    }),
  );
  return bottleId;
}

/** Stores exactly the entered fields and photos: a field that `input` lacks is cleared. */
export function editBottle(
  collection: Collection,
  bottleId: string,
  { input, photos }: BottleDraft,
): Promise<void> {
  return writeWithPhotoFiles(collection, bottleId, photos, () =>
    updateEntry(collection, bottleId, (entry) => {
      const { source, createdAt, importRowKey } = entry.bottle;
      const bottle = {
        ...input,
        ...setStatusFields(entry.bottle, input, getToday()),
        id: bottleId,
        source,
        importRowKey,
        photoIds: [],
        createdAt,
        updatedAt: getTimestamp(),
      };
      return replacePhotos({ ...entry, bottle }, toPhotoRecords(bottleId, photos, entry.photos));
    }),
  );
}

/** Deletes the bottle with its tastings and photos. */
export async function deleteBottle(collection: Collection, bottleId: string): Promise<void> {
  await writeEntry(collection, bottleId, () => undefined);
}

/**
 * Adds the draft's bottles to the record `targetId`. When the draft is an edit of `editedEntry`,
 * that record's tastings move too, and it is deleted last: a crash in between duplicates it.
 */
export async function increaseQuantity(
  collection: Collection,
  targetId: string,
  { input, photos }: BottleDraft,
  editedEntry?: BottleEntry,
): Promise<void> {
  const storedPhotoCount = selectEntry(collection.getState(), targetId)?.photos.length ?? 0;
  // New ids keep the copies independent of the records and files that are deleted with `editedEntry`.
  const addedPhotos = photos
    .slice(0, MAX_PHOTO_COUNT - storedPhotoCount)
    .map((photo) => (editedEntry ? { ...photo, id: collection.createId() } : photo));
  const addedTastings = (editedEntry?.tastings ?? []).map((tasting) => ({
    ...tasting,
    id: collection.createId(),
    bottleId: targetId,
    importId: undefined,
  }));
  await writeWithPhotoFiles(collection, targetId, addedPhotos, () =>
    updateEntry(collection, targetId, (entry) =>
      replacePhotos(
        {
          ...changeBottleFields(
            entry,
            mergeDuplicate(entry.bottle, input, editedEntry?.bottle.finishedDates),
          ),
          tastings: [...entry.tastings, ...addedTastings],
        },
        [...entry.photos, ...toPhotoRecords(targetId, addedPhotos, [])],
      ),
    ),
  );
  if (editedEntry) await deleteBottle(collection, editedEntry.bottle.id);
}

export function changeStatus(
  collection: Collection,
  bottleId: string,
  status: BottleStatus,
): Promise<EntryChange> {
  return updateEntry(collection, bottleId, (entry) =>
    changeBottleFields(entry, applyStatus(entry.bottle, status, getToday())),
  );
}

export async function undoStatusChange(
  collection: Collection,
  { before }: EntryChange,
): Promise<void> {
  await updateEntry(collection, before.bottle.id, (entry) =>
    changeBottleFields(entry, pickStatusFields(before.bottle)),
  );
}

export async function setFillPercent(
  collection: Collection,
  bottleId: string,
  fillPercent: FillPercent,
): Promise<void> {
  await updateEntry(collection, bottleId, (entry) =>
    entry.bottle.status === "open" ? changeBottleFields(entry, { fillPercent }) : entry,
  );
}
