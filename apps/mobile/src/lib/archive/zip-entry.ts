import { Inflate, ZipPassThrough } from "fflate";
import type { PickedDocument } from "../services";
import { ArchiveError } from "./archive-error";
import { MAX_ENTRY_BYTES } from "./size-limits";
import { readDataOffset, readRange, type ZipEntry } from "./zip-directory";

const STORED_METHOD = 0;
/** Deflate expands at most 1,032 times, so one chunk yields at most 17 MB. */
const INFLATE_CHUNK_BYTES = 16_384;

/** fflate exposes its CRC-32 only as the `crc` of an entry. */
function computeCrc(bytes: Uint8Array): number {
  const entry = new ZipPassThrough("");
  entry.ondata = () => {};
  entry.push(bytes, true);
  return entry.crc >>> 0;
}

/** Stops as soon as the output exceeds the size that the directory declares. */
function inflateEntry(storedBytes: Uint8Array, { name, byteCount }: ZipEntry): Uint8Array {
  const bytes = new Uint8Array(byteCount);
  let outputOffset = 0;
  const inflater = new Inflate((chunk) => {
    bytes.set(chunk, outputOffset); // Throws a RangeError past the end.
    outputOffset += chunk.length;
  });
  try {
    for (let offset = 0; offset < storedBytes.length; offset += INFLATE_CHUNK_BYTES) {
      const endOffset = offset + INFLATE_CHUNK_BYTES;
      inflater.push(storedBytes.subarray(offset, endOffset), endOffset >= storedBytes.length);
    }
  } catch (cause) {
    throw new ArchiveError("damaged", `"${name}" does not inflate to ${byteCount} bytes`, {
      cause,
    });
  }
  return bytes;
}

/** The entry's content, verified against its size and checksum. */
export async function readZipEntry(document: PickedDocument, entry: ZipEntry): Promise<Uint8Array> {
  if (entry.byteCount > MAX_ENTRY_BYTES) {
    throw new ArchiveError(
      "file-too-large",
      `byteCount of "${entry.name}" must be at most ${MAX_ENTRY_BYTES}, received ${entry.byteCount}`,
    );
  }
  const dataOffset = await readDataOffset(document, entry);
  const storedBytes = await readRange(document, dataOffset, entry.storedByteCount);
  const bytes =
    entry.compressionMethod === STORED_METHOD ? storedBytes : inflateEntry(storedBytes, entry);
  if (bytes.length !== entry.byteCount || computeCrc(bytes) !== entry.crc) {
    throw new ArchiveError("damaged", `"${entry.name}" does not match its size and CRC-32`);
  }
  return bytes;
}
