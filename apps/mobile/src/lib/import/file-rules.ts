import { createTimeSlicer } from "../time-slice";
import type { ImportFormat } from "./formats/import-format";
import type { ImportField } from "./import-fields";
import type { ColumnMapping } from "./import-row";
import type { DateOrder, ImportContext } from "./import-types";
import type { Sheet } from "./parse-sheet";
import { findDateOrder, type DateRules } from "./values/dates";
import { findDecimalSeparator, type DecimalSeparator } from "./values/numbers";
import { findRatingScale } from "./values/ratings";

const DECIMAL_FIELDS: ImportField[] = ["pricePaid", "abv", "proof", "rating", "quantity"];
export const DATE_FIELDS: ImportField[] = [
  "purchaseDate",
  "openedDate",
  "finishedDates",
  "tastingDate",
  "createdAt",
  "updatedAt",
];

/** What is decided once per file. */
export interface FileRules extends DateRules {
  format: ImportFormat;
  defaultCurrency: string;
  decimalSeparator: DecimalSeparator;
  ratingScale: number;
  ambiguousDateExample: string | undefined;
}

export async function findFileRules(
  sheet: Sheet,
  { format, assignedColumns }: ColumnMapping,
  { today, defaultCurrency }: ImportContext,
  chosenDateOrder: DateOrder | undefined,
): Promise<FileRules> {
  const yieldIfSliceElapsed = createTimeSlicer();

  async function collectTexts(fields: readonly ImportField[]): Promise<Set<string>> {
    const texts = new Set<string>();
    for (const { index, field } of assignedColumns) {
      if (!fields.includes(field)) continue;
      for (const { cells } of sheet.rows) texts.add(cells[index]?.trim() ?? "");
      await yieldIfSliceElapsed();
    }
    return texts;
  }

  const { dateOrder, ambiguousExample } = findDateOrder(await collectTexts(DATE_FIELDS));
  return {
    format,
    today,
    defaultCurrency,
    dateOrder: dateOrder ?? chosenDateOrder,
    ambiguousDateExample: ambiguousExample,
    decimalSeparator: format.isVerbatim
      ? "either"
      : findDecimalSeparator(await collectTexts(DECIMAL_FIELDS)),
    ratingScale: format.ratingScale ?? findRatingScale(await collectTexts(["rating"])),
  };
}
