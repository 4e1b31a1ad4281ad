import { strToU8 } from "fflate";
import { getToday } from "../domain/calendar-date";
import type { Photo } from "../domain/photo";
import { logHandledError } from "../log";
import type { DocumentStore, PhotoFileStore } from "../services";
import { SETTINGS_KEY, type Collection } from "../store/collection";
import { selectEntries } from "../store/selectors";
import * as format from "./archive-format";
import { createStepCounter, type TaskOptions } from "./progress";
import { ZipWriter } from "./zip-writer";

export interface WrittenArchive {
  uri: string;
  manifest: format.Manifest;
  /** Photos whose record is in the archive without a file. */
  missingPhotoCount: number;
}

function encodeJson(data: unknown): Uint8Array {
  return strToU8(JSON.stringify(data));
}

/** Undefined when the file is missing or unreadable. */
async function readPhoto(photoFiles: PhotoFileStore, { localUri }: Photo) {
  try {
    const file = await photoFiles.openFile(localUri);
    return new Uint8Array(await file.arrayBuffer());
  } catch (error) {
    logHandledError(error);
    return undefined;
  }
}

async function writeContent(collection: Collection, zip: ZipWriter, options: TaskOptions) {
  const state = collection.getState();
  const entries = selectEntries(state);
  const shards = Object.values(state.shardsByKey).filter((shard) => shard.entries.length > 0);
  const photos = entries.flatMap((entry) => entry.photos);
  const completeStep = createStepCounter(shards.length + photos.length, options);

  await zip.addEntry(format.WISHLIST_NAME, encodeJson(state.wishlist));
  for (const [index, shard] of shards.entries()) {
    const archivedEntries = shard.entries.map(format.toArchivedEntry);
    await zip.addEntry(format.getBottlesName(index), encodeJson(archivedEntries));
    await completeStep();
  }
  let photoCount = 0;
  for (const photo of photos) {
    const bytes = await readPhoto(collection.photoFiles, photo);
    if (bytes) {
      await zip.addEntry(format.getPhotoName(photo.id), bytes);
      photoCount += 1;
    }
    await completeStep();
  }

  const manifest = format.manifestSchema.parse({
    format: format.FORMAT_NAME,
    version: format.FORMAT_VERSION,
    createdAt: new Date().toISOString(),
    counts: { ...format.countRecords(entries, state.wishlist), photoCount },
    isComplete: state.unreadableKeys.size === 0,
    settings: state.unreadableKeys.has(SETTINGS_KEY) ? undefined : state.settings,
  });
  await zip.addEntry(format.MANIFEST_NAME, encodeJson(manifest));
  await zip.writeDirectory();
  return { manifest, missingPhotoCount: photos.length - photoCount };
}

/** Writes the collection as it is at the call, with one photo in memory at a time. */
export async function writeArchive(
  collection: Collection,
  documents: DocumentStore,
  options: TaskOptions = {},
): Promise<WrittenArchive> {
  const name = `${format.FORMAT_NAME}-${getToday()}.zip`;
  const outputFile = await documents.createOutputFile(name);
  const content = await writeContent(collection, new ZipWriter(outputFile), options).catch(
    async (error: unknown) => {
      await outputFile.close().catch(logHandledError);
      throw error;
    },
  );
  return { ...content, uri: await outputFile.close() };
}
