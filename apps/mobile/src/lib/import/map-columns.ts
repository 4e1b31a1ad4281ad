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
  // Columns that the user assigned come first. The others follow the format's order, not the file's.
  const assignedColumns = fields
    .flatMap((field, index) => {
      if (!field) return [];
      const knownKeys = format.headerKeysByField[field]?.split(" ") ?? [];
      return { index, field, rank: knownKeys.indexOf(getHeaderKey(headers[index] ?? "")) };
    })
    .sort((left, right) => left.rank - right.rank);
  const mapping = {
    format,
    headers,
    assignedColumns,
    columnIndexesByKey: new Map(headers.map((header, index) => [getHeaderKey(header), index])),
  };
  return { mapping, columns };
}
