import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from "fflate";
import type { TaskOptions } from "@/lib/archive/progress";
import { readArchive } from "@/lib/archive/read-archive";
import { restoreArchive } from "@/lib/archive/restore-archive";
import { writeArchive } from "@/lib/archive/write-archive";
import type { BottleEntry } from "@/lib/domain/bottle-entry";
import type { Photo } from "@/lib/domain/photo";
import type { Collection } from "@/lib/store/collection";
import { createMemoryDocument, MemoryDocuments } from "../../../../../dev/fakes/memory-documents";
import { createTestCollection, type StoredData } from "./create-test-collection";

export function getFirstPhoto({ bottle, photos: [photo] }: BottleEntry): Photo {
  if (!photo) throw new Error(`bottle "${bottle.id}" must have a photo`);
  return photo;
}

export async function backUpCollection(collection: Collection) {
  const documents = new MemoryDocuments();
  const archive = await writeArchive(collection, documents);
  return { ...archive, bytes: documents.getOutputBytes(archive.uri) };
}

export async function createArchiveBytes(data: StoredData): Promise<Uint8Array> {
  const { collection } = await createTestCollection(data);
  return (await backUpCollection(collection)).bytes;
}

export function readArchiveBytes(bytes: Uint8Array) {
  return readArchive(createMemoryDocument("backup.zip", bytes));
}

export async function restoreBytes(
  collection: Collection,
  bytes: Uint8Array,
  options?: TaskOptions,
) {
  return restoreArchive(collection, await readArchiveBytes(bytes), options);
}

/** Unpacks the ZIP, lets `edit` change its files, and packs it again with deflate. */
export function editArchive(bytes: Uint8Array, edit: (files: Unzipped) => void): Uint8Array {
  const files = unzipSync(bytes);
  edit(files);
  return zipSync(files);
}

export function replaceEntryText(
  bytes: Uint8Array,
  name: string,
  text: string,
  replacement: string,
) {
  return editArchive(bytes, (files) => {
    const json = strFromU8(files[name] ?? new Uint8Array());
    if (!json.includes(text)) throw new Error(`entry "${name}" must contain "${text}"`);
    files[name] = strToU8(json.replaceAll(text, replacement));
  });
}
