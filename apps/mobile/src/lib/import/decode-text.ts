import { TextDecoder } from "@exodus/bytes/encoding-lite.js";
import { detect } from "chardet";
import { createTimeSlicer } from "../time-slice";
import { ImportRefusal } from "./import-types";

const SAMPLE_BYTE_COUNT = 8_000;
const BLOCK_BYTE_COUNT = 500;
/** The most bytes that three UTF-8 characters and a byte order mark can have. */
const FEW_NON_ASCII_BYTE_COUNT = 15;
const MAX_ASCII_BYTE = 0x7f;

function isAscii(block: Uint8Array): boolean {
  for (let index = 0; index < block.length; index += 1) {
    if ((block[index] ?? 0) > MAX_ASCII_BYTE) return false;
  }
  return true;
}

/**
 * chardet makes about 30 passes over its input. The sample is the first block and the first blocks
 * with non-ASCII bytes, wherever they are, since only those tell encodings apart.
 */
async function takeSample(bytes: Uint8Array): Promise<Uint8Array> {
  const yieldIfSliceElapsed = createTimeSlicer();
  const sample: number[] = [];
  let start = 0;
  while (start < bytes.length && sample.length < SAMPLE_BYTE_COUNT) {
    let end = start + BLOCK_BYTE_COUNT;
    // A block must not end inside a multi-byte character.
    while ((bytes[end] ?? 0) > MAX_ASCII_BYTE && end < start + 2 * BLOCK_BYTE_COUNT) end += 1;
    const block = bytes.subarray(start, end);
    if (start === 0 || !isAscii(block)) sample.push(...block);
    start = end;
    await yieldIfSliceElapsed();
  }
  // chardet is sure of UTF-8 from four non-ASCII characters on. With fewer it prefers Latin-1 for English.
  const nonAsciiByteCount = sample.filter((byte) => byte > MAX_ASCII_BYTE).length;
  const isSparse = nonAsciiByteCount <= FEW_NON_ASCII_BYTE_COUNT;
  return Uint8Array.from(isSparse ? sample.concat(sample, sample, sample) : sample);
}

export async function decodeText(bytes: Uint8Array): Promise<string> {
  const sample = await takeSample(bytes);
  try {
    // eslint-disable-next-line no-restricted-syntax -- This TextDecoder is not Expo's, and has the legacy encodings.
    return new TextDecoder(detect(sample) ?? undefined).decode(bytes);
  } catch (error) {
    throw new ImportRefusal(
      "The text in this file can’t be read. Save it as CSV (UTF-8), then choose that file.",
      { cause: error },
    );
  }
}
