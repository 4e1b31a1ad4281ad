import Papa from "papaparse";
import { getBottle, type BottleEntry } from "../domain/bottle-entry";
import type { WishlistItem } from "../domain/wishlist-item";
import { createTimeSlicer } from "../time-slice";
import {
  BOTTLE_COLUMNS,
  TASTING_COLUMNS,
  WISHLIST_COLUMNS,
  type ExportColumn,
} from "./export-columns";

export type ExportTable = "bottles" | "tastings" | "wishlist";

export interface ExportSource {
  entries: readonly BottleEntry[];
  wishlist: readonly WishlistItem[];
}

/** Without it Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = "\ufeff";
const NEWLINE = "\r\n";
/** Rows per `Papa.unparse` call: enough to amortize its setup, few enough for a time slice. */
const BATCH_ROW_COUNT = 50;

/** Excel splits at semicolons in some locales, which could start a new cell with a formula. */
function needsQuotes(value: unknown): boolean {
  return typeof value === "string" && (value.includes(";") || value.includes("\t"));
}

async function formatTable<Row>(
  columns: readonly ExportColumn<Row>[],
  rows: readonly Row[],
): Promise<string> {
  const yieldIfSliceElapsed = createTimeSlicer();
  const lines = [Papa.unparse([columns.map((column) => column.header)])];
  for (let startIndex = 0; startIndex < rows.length; startIndex += BATCH_ROW_COUNT) {
    const batch = rows
      .slice(startIndex, startIndex + BATCH_ROW_COUNT)
      .map((row) => columns.map((column) => column.getValue(row)));
    lines.push(Papa.unparse(batch, { quotes: needsQuotes, newline: NEWLINE }));
    await yieldIfSliceElapsed();
  }
  return BYTE_ORDER_MARK + lines.join(NEWLINE) + NEWLINE;
}

export function exportCsv(
  table: ExportTable,
  { entries, wishlist }: ExportSource,
): Promise<string> {
  switch (table) {
    case "bottles":
      return formatTable(BOTTLE_COLUMNS, entries.map(getBottle));
    case "tastings":
      return formatTable(
        TASTING_COLUMNS,
        entries.flatMap(({ bottle, tastings }) => tastings.map((tasting) => ({ bottle, tasting }))),
      );
    case "wishlist":
      return formatTable(WISHLIST_COLUMNS, wishlist);
  }
}
