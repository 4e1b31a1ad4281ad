import { strFromU8 } from "fflate";
import type { z } from "zod";
import { getBottleId, type BottleEntry } from "../domain/bottle-entry";
import type { WishlistItem } from "../domain/wishlist-item";
import type { PickedDocument } from "../services";
import { ArchiveError, type ArchiveFailure } from "./archive-error";
import * as format from "./archive-format";
import { createStepCounter, type TaskOptions } from "./progress";
import { SizeCounter } from "./size-limits";
import { readZipDirectory, type ZipEntry } from "./zip-directory";
import { readZipEntry } from "./zip-entry";

/** A backup that passed validation. */
export interface Archive {
  manifest: format.Manifest;
  entries: BottleEntry[];
  wishlist: WishlistItem[];
  /** Needs the document to be open. Undefined for a photo that was backed up without its file. */
  readPhoto(photoId: string): Promise<Uint8Array | undefined>;
}

function parseJson<Data>(
  name: string,
  bytes: Uint8Array,
  schema: z.ZodType<Data>,
  failure: ArchiveFailure = "damaged",
): Data {
  try {
    return schema.parse(JSON.parse(strFromU8(bytes)));
  } catch (cause) {
    throw new ArchiveError(failure, `entry "${name}" does not match its schema`, { cause });
  }
}

async function readManifest(document: PickedDocument, zipEntries: ZipEntry[]) {
  const zipEntry = zipEntries.find(({ name }) => name === format.MANIFEST_NAME);
  if (!zipEntry) throw new ArchiveError("foreign", `document "${document.name}" has no manifest`);
  const bytes = await readZipEntry(document, zipEntry);
  const { version } = parseJson(zipEntry.name, bytes, format.versionSchema, "foreign");
  if (version > format.FORMAT_VERSION) {
    throw new ArchiveError(
      "newer-version",
      `version must be at most ${format.FORMAT_VERSION}, received ${version}`,
    );
  }
  return parseJson(zipEntry.name, bytes, format.manifestSchema);
}

function assertWithinLimits(zipEntries: ZipEntry[]): void {
  const sizeCounter = new SizeCounter();
  for (const { name, byteCount } of zipEntries) {
    const exceededLimit = sizeCounter.addEntry(name, byteCount);
    if (exceededLimit) throw new ArchiveError("file-too-large", exceededLimit);
  }
}

function assertUnique(label: string, values: string[]): void {
  const duplicateCount = values.length - new Set(values).size;
  if (duplicateCount > 0) {
    throw new ArchiveError(
      "damaged",
      `${label} must be unique, received ${duplicateCount} repeats`,
    );
  }
}

function assertConsistent(
  { manifest, entries, wishlist }: Omit<Archive, "readPhoto">,
  photoNames: string[],
): void {
  const photoIds = entries.flatMap(({ bottle }) => bottle.photoIds);
  const tastingIds = entries.flatMap(({ tastings }) => tastings.map(({ id }) => id));
  const wishlistItemIds = wishlist.map(({ id }) => id);
  assertUnique("bottle ids", entries.map(getBottleId));
  assertUnique("tasting ids", tastingIds);
  assertUnique("photo ids", photoIds);
  assertUnique("wishlist item ids", wishlistItemIds);

  const expectedNames = new Set(photoIds.map(format.getPhotoName));
  const unexpectedName = photoNames.find((name) => !expectedNames.has(name));
  if (unexpectedName !== undefined) {
    throw new ArchiveError("unexpected-entry", `entry "${unexpectedName}" belongs to no record`);
  }

  const counts = { ...format.countRecords(entries, wishlist), photoCount: photoNames.length };
  for (const key of format.countsSchema.keyof().options) {
    if (counts[key] === manifest.counts[key]) continue;
    const message = `${key} must be ${manifest.counts[key]}, received ${counts[key]}`;
    throw new ArchiveError("damaged", message);
  }
}

/** Reads and verifies every entry, and keeps only the records. Rejects with `ArchiveError` for a bad file. */
export async function readArchive(
  document: PickedDocument,
  options: TaskOptions = {},
): Promise<Archive> {
  // ZIP tools add an entry for each directory.
  const zipEntries = (await readZipDirectory(document)).filter(({ name }) => !name.endsWith("/"));
  const manifest = await readManifest(document, zipEntries);
  assertWithinLimits(zipEntries);
  const names = zipEntries.map(({ name }) => name);
  assertUnique("entry names", names);

  const entryGroups: BottleEntry[][] = [];
  let wishlist: WishlistItem[] = [];
  const photoEntriesByName = new Map<string, ZipEntry>();
  const completeStep = createStepCounter(zipEntries.length, options);
  for (const zipEntry of zipEntries) {
    const { name } = zipEntry;
    const bytes = await readZipEntry(document, zipEntry);
    if (format.BOTTLES_NAME_PATTERN.test(name)) {
      entryGroups.push(parseJson(name, bytes, format.bottlesSchema).map(format.toBottleEntry));
    } else if (name === format.WISHLIST_NAME) {
      wishlist = parseJson(name, bytes, format.wishlistSchema);
    } else if (name !== format.MANIFEST_NAME) {
      photoEntriesByName.set(name, zipEntry);
    }
    await completeStep();
  }

  const records = { manifest, entries: entryGroups.flat(), wishlist };
  assertConsistent(records, [...photoEntriesByName.keys()]);
  return {
    ...records,
    async readPhoto(photoId) {
      const zipEntry = photoEntriesByName.get(format.getPhotoName(photoId));
      return zipEntry && readZipEntry(document, zipEntry);
    },
  };
}
