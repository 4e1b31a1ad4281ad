import { strFromU8 } from "fflate";
import type { PickedDocument } from "../services";
import { ArchiveError } from "./archive-error";
import { MAX_ENTRY_BYTES } from "./size-limits";

// fflate's streaming reader finds the end of an entry by searching for a ZIP signature, which a
// JPEG can contain. The central directory gives exact offsets. Layouts: PKWARE APPNOTE.TXT, 4.3.

const LOCAL_HEADER = { signature: 0x04034b50, byteCount: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, byteCount: 46 };
const END_RECORD = { signature: 0x06054b50, byteCount: 22 };
const MAX_COMMENT_BYTES = 0xffff;

export interface ZipEntry {
  name: string;
  compressionMethod: number;
  crc: number;
  storedByteCount: number;
  byteCount: number;
  headerOffset: number;
}

function toDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function hasRecord(view: DataView, offset: number, record: typeof END_RECORD): boolean {
  return (
    offset + record.byteCount <= view.byteLength &&
    view.getUint32(offset, true) === record.signature
  );
}

export async function readRange(
  document: PickedDocument,
  offset: number,
  byteCount: number,
): Promise<Uint8Array> {
  if (offset + byteCount > document.byteCount || byteCount > MAX_ENTRY_BYTES) {
    throw new ArchiveError("damaged", `byteCount ${byteCount} at offset ${offset} is out of range`);
  }
  return document.readBytes(offset, byteCount);
}

async function findDirectory(document: PickedDocument) {
  const tailOffset = Math.max(0, document.byteCount - END_RECORD.byteCount - MAX_COMMENT_BYTES);
  const tail = toDataView(await readRange(document, tailOffset, document.byteCount - tailOffset));
  for (let offset = tail.byteLength - END_RECORD.byteCount; offset >= 0; offset -= 1) {
    if (!hasRecord(tail, offset, END_RECORD)) continue;
    const byteCount = tail.getUint32(offset + 12, true);
    const directoryOffset = tail.getUint32(offset + 16, true);
    // The real end record follows the directory. Any other match is data.
    if (directoryOffset + byteCount === tailOffset + offset) return { directoryOffset, byteCount };
  }
  const head = toDataView(await document.readBytes(0, LOCAL_HEADER.byteCount));
  const failure = hasRecord(head, 0, LOCAL_HEADER) ? "truncated" : "foreign";
  throw new ArchiveError(failure, `document "${document.name}" has no ZIP end record`);
}

export async function readZipDirectory(document: PickedDocument): Promise<ZipEntry[]> {
  const { directoryOffset, byteCount } = await findDirectory(document);
  const bytes = await readRange(document, directoryOffset, byteCount);
  const view = toDataView(bytes);
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (offset < bytes.length) {
    if (!hasRecord(view, offset, DIRECTORY_HEADER)) {
      throw new ArchiveError("damaged", `no directory header at offset ${offset}`);
    }
    const nameOffset = offset + DIRECTORY_HEADER.byteCount;
    const nameEndOffset = nameOffset + view.getUint16(offset + 28, true);
    entries.push({
      name: strFromU8(bytes.subarray(nameOffset, nameEndOffset)),
      compressionMethod: view.getUint16(offset + 10, true),
      crc: view.getUint32(offset + 16, true),
      storedByteCount: view.getUint32(offset + 20, true),
      byteCount: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    });
    const extraByteCount = view.getUint16(offset + 30, true);
    const commentByteCount = view.getUint16(offset + 32, true);
    offset = nameEndOffset + extraByteCount + commentByteCount;
  }
  return entries;
}

export async function readDataOffset(document: PickedDocument, entry: ZipEntry): Promise<number> {
  const header = toDataView(await readRange(document, entry.headerOffset, LOCAL_HEADER.byteCount));
  if (!hasRecord(header, 0, LOCAL_HEADER)) {
    throw new ArchiveError("damaged", `entry "${entry.name}" has no local header`);
  }
  const nameByteCount = header.getUint16(26, true);
  const extraByteCount = header.getUint16(28, true);
  return entry.headerOffset + LOCAL_HEADER.byteCount + nameByteCount + extraByteCount;
}
