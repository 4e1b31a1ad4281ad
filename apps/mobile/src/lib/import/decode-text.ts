import { TextDecoder } from "@exodus/bytes/encoding-lite.js";
import { detect } from "chardet";
import { ImportRefusal } from "./import-types";

const LINE_FEED = 0x0a;

/**
 * chardet takes seconds per megabyte, so it gets 10 KB: the text around the first non-ASCII byte,
 * repeated, because it is certain of UTF-8 only from four non-ASCII characters on.
 */
function takeSample(bytes: Uint8Array): Uint8Array {
  const start = Math.max(0, bytes.findIndex((byte) => byte > 0x7f) - 500);
  const excerpt = bytes.subarray(start, bytes.indexOf(LINE_FEED, start + 2000) + 1 || undefined);
  return Uint8Array.from(
    { length: 10_000 },
    (_, index) => excerpt[index % excerpt.length] ?? LINE_FEED,
  );
}

export function decodeText(bytes: Uint8Array): string {
  try {
    // eslint-disable-next-line no-restricted-syntax -- This TextDecoder is not Expo's, and has the legacy encodings.
    return new TextDecoder(detect(takeSample(bytes)) ?? undefined).decode(bytes);
  } catch (error) {
    throw new ImportRefusal(
      "The text in this file can’t be read. Save it as CSV (UTF-8), then choose that file.",
      { cause: error },
    );
  }
}
