import { matchCellarTracker } from "./formats/cellartracker";
import { matchDramvine } from "./formats/dramvine";
import type { ImportFormat } from "./formats/import-format";
import { matchInvintory } from "./formats/invintory";
import { SPREADSHEET_FORMAT } from "./formats/spreadsheet";
import { matchVivino } from "./formats/vivino";
import { matchWhiskybase } from "./formats/whiskybase";
import { getHeaderKey } from "./header-key";
import { isImportField, JOINED_FIELDS, type ImportField } from "./import-fields";

export function detectFormat(headers: readonly string[]): ImportFormat {
  const headerKeys = new Set(headers.map(getHeaderKey));
  return (
    matchDramvine(headerKeys) ??
    matchCellarTracker(headerKeys) ??
    matchVivino(headerKeys) ??
    matchInvintory(headerKeys) ??
    matchWhiskybase(headerKeys) ??
    SPREADSHEET_FORMAT
  );
}

/** The field of each column, by column index. */
export function guessFields(
  headers: readonly string[],
  format: ImportFormat,
): (ImportField | undefined)[] {
  const headerKeys = headers.map(getHeaderKey);
  const fields = headers.map((): ImportField | undefined => undefined);
  for (const [field, knownKeys] of Object.entries(format.headerKeysByField)) {
    if (!isImportField(field)) continue;
    const columnIndexes = knownKeys
      .split(" ")
      .flatMap((knownKey) => headerKeys.flatMap((key, index) => (key === knownKey ? index : [])));
    for (const index of JOINED_FIELDS.has(field) ? columnIndexes : columnIndexes.slice(0, 1)) {
      fields[index] = field;
    }
  }
  return fields;
}

export function countKnownHeaders(cells: readonly string[]): number {
  return new Set(guessFields(cells, detectFormat(cells)).filter(isImportField)).size;
}
