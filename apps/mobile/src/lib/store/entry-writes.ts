import type { BottleEntry } from "../domain/bottle-entry";
import { getPhotoLocalUri, type DraftPhoto, type Photo } from "../domain/photo";
import { markSynced } from "../domain/upload-state";
import { logHandledError } from "../log";
import type { Collection } from "./collection";
import { selectEntry } from "./selectors";
import { findEntry, getShardKey, setEntry } from "./shard";

/** A file that cannot be deleted only wastes space, so the user's action still succeeds. */
async function deletePhotoFiles(collection: Collection, photoIds: string[]): Promise<void> {
  for (const photoId of photoIds) {
    await collection.photoFiles.deleteFile(getPhotoLocalUri(photoId)).catch(logHandledError);
  }
}

export interface EntryChange<Entry = BottleEntry> {
  before: Entry;
  after: Entry;
}

/** Stores the result of `update` in one write, then deletes the files of the photos that it removed. */
export async function writeEntry(
  collection: Collection,
  bottleId: string,
  update: (entry: BottleEntry | undefined) => BottleEntry | undefined,
): Promise<EntryChange<BottleEntry | undefined>> {
  const change: EntryChange<BottleEntry | undefined> = { before: undefined, after: undefined };
  await collection.updateShard(getShardKey(bottleId), (shard) => {
    change.before = findEntry(shard, bottleId);
    change.after = update(change.before);
    return change.after === change.before ? shard : setEntry(shard, bottleId, change.after);
  });
  const removedPhotoIds = change.before?.bottle.photoIds.filter(
    (id) => !change.after?.bottle.photoIds.includes(id),
  );
  await deletePhotoFiles(collection, removedPhotoIds ?? []);
  return change;
}

/** Like `writeEntry`, for a bottle that must exist. */
export async function updateEntry(
  collection: Collection,
  bottleId: string,
  update: (entry: BottleEntry) => BottleEntry,
): Promise<EntryChange> {
  const { before, after } = await writeEntry(
    collection,
    bottleId,
    (entry) => entry && update(entry),
  );
  if (!before || !after)
    throw new Error(`bottleId must identify a stored bottle, received "${bottleId}"`);
  return { before, after };
}

function createPhotoRecord(
  bottleId: string,
  { id, width, height, recoveredFromUserId }: DraftPhoto,
): Photo {
  const photo: Photo = {
    id,
    bottleId,
    localUri: getPhotoLocalUri(id),
    uploadState: "local",
    width,
    height,
  };
  return recoveredFromUserId ? markSynced(photo, recoveredFromUserId, id) : photo;
}

/** The records for `drafts`, in their order. A photo in `storedPhotos` keeps its record. */
export function toPhotoRecords(
  bottleId: string,
  drafts: DraftPhoto[],
  storedPhotos: Photo[],
): Photo[] {
  return drafts.map(
    (draft) => storedPhotos.find(({ id }) => id === draft.id) ?? createPhotoRecord(bottleId, draft),
  );
}

/** Copies the new photos' files before `writeRecords` runs, and removes the copies if it fails. */
export async function writeWithPhotoFiles(
  collection: Collection,
  bottleId: string,
  drafts: DraftPhoto[],
  writeRecords: () => Promise<unknown>,
): Promise<void> {
  const storedPhotoIds = selectEntry(collection.getState(), bottleId)?.bottle.photoIds ?? [];
  const newDrafts = drafts.filter((draft) => !storedPhotoIds.includes(draft.id));
  try {
    for (const draft of newDrafts)
      await collection.photoFiles.copyFile(draft.uri, getPhotoLocalUri(draft.id));
    await writeRecords();
  } catch (error) {
    await deletePhotoFiles(
      collection,
      newDrafts.map((draft) => draft.id),
    );
    throw error;
  }
}
