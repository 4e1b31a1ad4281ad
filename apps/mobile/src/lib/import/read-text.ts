import { MAX_NOTE_LENGTH, MAX_SHORT_TEXT_LENGTH } from "../domain/field-schemas";
import { joinDefined } from "../domain/text";
import type { ImportField } from "./import-fields";
import type { ImportRow } from "./import-row";

/** A column that is plain notes. The text of any other column gets its header as a label. */
const NOTES_HEADER = /not(?:e|iz|a)|comment|remark|description|bemerkung/i;

function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, "");
}

export function readShortText(
  row: ImportRow,
  field: ImportField,
  separator?: string,
): string | undefined {
  const text = row.getText(field, separator);
  if (text === undefined || text.length <= MAX_SHORT_TEXT_LENGTH) return text;
  row.moveToNotes(field, "was shortened to 200 characters");
  return truncateText(text, MAX_SHORT_TEXT_LENGTH);
}

export function joinNotes(row: ImportRow, lines: (string | undefined)[]): string | undefined {
  const notes = joinDefined(lines, "\n");
  if (notes.length <= MAX_NOTE_LENGTH) return notes || undefined;
  row.adjust("The notes were shortened to 10,000 characters.");
  return truncateText(notes, MAX_NOTE_LENGTH);
}

/** The notes columns, then the text that no field could hold. Call it after reading the other fields. */
export function readNotes(row: ImportRow): string | undefined {
  const lines = row
    .getCells("notes")
    .map(({ header, text }) =>
      !header || NOTES_HEADER.test(header) ? text : `${header}: ${text}`,
    );
  return joinNotes(row, [...lines, ...row.extraNotes]);
}
