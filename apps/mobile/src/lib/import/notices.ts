import type { FileRules } from "./file-rules";
import { SPREADSHEET_FORMAT } from "./formats/spreadsheet";
import type { SheetColumn } from "./import-types";

/** Remarks about the whole file, in the user's words. */
export function listNotices(
  columns: readonly SheetColumn[],
  rowCount: number,
  { format, ratingScale }: FileRules,
): string[] {
  const notices = format.getNotices?.(rowCount) ?? [];
  if (!columns.some(({ field }) => field === "producer" || field === "name")) {
    notices.push(
      "Choose the column that has the producer or the name. The file needs a row of column names above the bottles.",
    );
  }
  if (format !== SPREADSHEET_FORMAT) return notices;

  const ignoredHeaders = columns
    .filter(({ field, exampleValue }) => !field && exampleValue !== "")
    .map(({ header }) => header || "a column without a name");
  if (ignoredHeaders.length > 0) notices.push(`Columns left out: ${ignoredHeaders.join(", ")}.`);
  if (ratingScale !== 5) notices.push(`Ratings were read as scores out of ${ratingScale}.`);
  return notices;
}
