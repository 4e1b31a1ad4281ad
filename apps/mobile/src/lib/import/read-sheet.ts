import { decodeText } from "./decode-text";
import { describeBinaryFile, describeNonTabularText } from "./file-signature";
import { ImportRefusal } from "./import-types";
import { parseSheet, type Sheet } from "./parse-sheet";

export type { Sheet };

export const MAX_FILE_BYTE_COUNT = 20 * 1024 * 1024;

export interface SheetFile {
  byteCount: number;
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
}

/** Throws `ImportRefusal` when `file` is too large or is not delimited text. */
export async function readSheet(file: SheetFile): Promise<Sheet> {
  if (file.byteCount > MAX_FILE_BYTE_COUNT) {
    throw new ImportRefusal(
      "This file is over the limit of 20 MB. Split it into smaller files and import them one at a time.",
    );
  }
  const bytes = await file.readBytes(0, file.byteCount);
  const binaryMessage = describeBinaryFile(bytes);
  if (binaryMessage) throw new ImportRefusal(binaryMessage);

  const text = decodeText(bytes);
  const textMessage = describeNonTabularText(text);
  if (textMessage) throw new ImportRefusal(textMessage);
  return parseSheet(text.trimEnd());
}
