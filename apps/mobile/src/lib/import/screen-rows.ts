import { DATE_FIELDS, type FileRules } from "./file-rules";
import type { ImportRow } from "./import-row";
import type { SheetRow } from "./parse-sheet";
import { parseDate, UNKNOWN_DATE_ORDER } from "./values/dates";

const TOTALS_LABEL =
  /^(?:(?:grand |sub-?)?totals?|totaux|totale|sum|summe|gesamt)(?: (?:bottles|wines|value|général))?[^a-z]*(?:(?:bottles|wines|rows|items)\)?)?$/i;

/** Why `row` is not a record, in the user's words. */
export function describeNonRecordRow(
  { cells }: SheetRow,
  headers: readonly string[],
  row: ImportRow,
): string | undefined {
  if (headers.every((header, index) => header === (cells[index]?.trim() ?? ""))) {
    return "It repeats the column names.";
  }
  const firstText = cells.find((cell) => cell.trim() !== "")?.trim() ?? "";
  const isDescribed =
    row.getText("type") !== undefined && !TOTALS_LABEL.test(row.getText("type") ?? "");
  if (TOTALS_LABEL.test(firstText) && !isDescribed && !row.getText("kind")) {
    return "It’s a totals row, not a bottle.";
  }
  if (cells.slice(headers.length).some((cell) => cell.trim() !== "")) {
    return "It has more cells than there are columns, so its values may be in the wrong places. Look for an extra comma.";
  }
  return undefined;
}

export function needsDateOrder(row: ImportRow, rules: FileRules): boolean {
  if (rules.dateOrder || !rules.ambiguousDateExample) return false;
  return DATE_FIELDS.some(
    (field) => parseDate(row.getText(field) ?? "", rules) === UNKNOWN_DATE_ORDER,
  );
}
