import type { BottleEntry } from "@/lib/domain/bottle-entry";
import { createDefaultSettings, type Settings } from "@/lib/domain/settings";
import type { WishlistItem } from "@/lib/domain/wishlist-item";
import {
  Collection,
  type CollectionDependencies,
  type CollectionState,
} from "@/lib/store/collection";
import { selectEntries } from "@/lib/store/selectors";
import { MemoryPhotoFiles } from "../../../../../dev/fakes/memory-photo-files";
import { MemoryStorage } from "../../../../../dev/fakes/memory-storage";
import { serializeCollection } from "../../../../../dev/fixtures/serialize-collection";
import { createFixtureId } from "./fixtures";

export interface StoredData {
  entries?: BottleEntry[];
  settings?: Partial<Settings>;
  wishlist?: WishlistItem[];
}

/** A storage that holds the data in the real format, with an empty write log. */
export function createTestStorage({
  entries = [],
  settings,
  wishlist,
}: StoredData = {}): MemoryStorage {
  return new MemoryStorage(
    serializeCollection(
      entries,
      settings && { ...createDefaultSettings("USD"), ...settings },
      wishlist,
    ),
  );
}

/** A file store with a file for each photo record in `entries`. */
export function createTestPhotoFiles(entries: BottleEntry[] = []): MemoryPhotoFiles {
  const photoFiles = new MemoryPhotoFiles();
  for (const { id, localUri } of entries.flatMap((entry) => entry.photos)) {
    photoFiles.sourceUrisByLocalUri.set(localUri, `file:///cache/${id}.jpg`);
  }
  return photoFiles;
}

/** Starts a collection on `storage`, as an app launch does. */
export async function loadCollection(
  storage: MemoryStorage,
  overrides: Partial<CollectionDependencies> = {},
): Promise<Collection> {
  const collection = new Collection({
    storage,
    photoFiles: new MemoryPhotoFiles(),
    createId: () => createFixtureId(),
    localeCurrency: "USD",
    ...overrides,
  });
  await collection.load();
  return collection;
}

/** The state that a restart would load. Reads a copy, so failure switches do not apply. */
export async function readStoredState(storage: MemoryStorage): Promise<CollectionState> {
  return (await loadCollection(new MemoryStorage(storage.values))).getState();
}

export async function readStoredEntries(storage: MemoryStorage): Promise<readonly BottleEntry[]> {
  return selectEntries(await readStoredState(storage));
}

export async function createTestCollection(data: StoredData = {}) {
  const storage = createTestStorage(data);
  const photoFiles = createTestPhotoFiles(data.entries);
  return { collection: await loadCollection(storage, { photoFiles }), storage, photoFiles };
}
