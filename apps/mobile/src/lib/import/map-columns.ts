import { getHeaderKey } from "./header-key";
import { isImportField } from "./import-fields";
import type { ColumnMapping } from "./import-row";
import type { ImportChoices, SheetColumn } from "./import-types";
import { detectFormat, guessFields } from "./match-columns";
import type { Sheet } from "./parse-sheet";

/** Applies the user's corrections to the guessed fields. */
export function mapColumns(
  { headers, rows }: Sheet,
  { fieldsByColumnIndex = {} }: ImportChoices,
): { mapping: ColumnMapping; columns: SheetColumn[] } {
  const format = detectFormat(headers);
  const fields = guessFields(headers, format).map((guessedField, index) => {
    const field = index in fieldsByColumnIndex ? fieldsByColumnIndex[index] : guessedField;
    return isImportField(field) ? field : undefined;
  });
  const columns = headers.map((header, index) => ({
    header,
    exampleValue: rows.find(({ cells }) => cells[index]?.trim())?.cells[index]?.trim() ?? "",
    field: fields[index],
  }));
  const mapping = {
    format,
    headers,
    assignedColumns: fields.flatMap((field, index) => (field ? { index, field } : [])),
    columnIndexesByKey: new Map(headers.map((header, index) => [getHeaderKey(header), index])),
  };
  return { mapping, columns };
}
