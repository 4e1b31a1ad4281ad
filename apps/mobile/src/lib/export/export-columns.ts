import type { Bottle, Identity } from "../domain/bottle";
import type { Tasting } from "../domain/tasting";
import type { WishlistItem } from "../domain/wishlist-item";
import type { ImportField } from "../import/import-fields";
import { escapeText } from "./escape-text";

// The import recognizes these headers. Renaming one breaks the import of earlier exports.

type CellValue = string | number | undefined;

export interface ExportColumn<Row> {
  header: string;
  /** The field that the column fills when the file is imported. */
  field: ImportField;
  getValue: (row: Row) => CellValue;
}

export interface TastingRow {
  bottle: Bottle;
  tasting: Tasting;
}

function createColumn<Row>(
  header: string,
  field: ImportField,
  getValue: (row: Row) => CellValue,
): ExportColumn<Row> {
  return { header, field, getValue };
}

/** For text that the user typed. */
function createTextColumn<Row>(
  header: string,
  field: ImportField,
  getText: (row: Row) => string | undefined,
): ExportColumn<Row> {
  return createColumn(header, field, (row) => escapeText(getText(row) ?? ""));
}

const IDENTITY_COLUMNS: ExportColumn<Identity>[] = [
  createTextColumn("Producer", "producer", (identity) => identity.producer),
  createTextColumn("Name", "name", (identity) => identity.name),
  createColumn("Vintage", "vintage", (identity) => identity.vintage),
  createColumn("Kind", "kind", (identity) => identity.kind),
  createColumn("Type", "type", (identity) => identity.type),
  createTextColumn("Region", "region", (identity) => identity.region),
  createColumn("Proof", "proof", (identity) => identity.proof),
];

const BOTTLE_DETAIL_COLUMNS: ExportColumn<Bottle>[] = [
  createColumn("Quantity", "quantity", (bottle) => bottle.quantity),
  createColumn("Status", "status", (bottle) => bottle.status),
  createColumn("Size (ml)", "sizeMl", (bottle) => bottle.sizeMl),
  createColumn("Price paid", "pricePaid", (bottle) => bottle.pricePaid),
  createColumn("Currency", "currency", (bottle) => bottle.currency),
  createColumn("Purchase date", "purchaseDate", (bottle) => bottle.purchaseDate),
  createTextColumn("Location", "storageLocation", (bottle) => bottle.storageLocation),
  createTextColumn("Grapes", "grapeVarieties", (bottle) => bottle.grapeVarieties),
  createColumn("ABV", "abv", (bottle) => bottle.abv),
  createColumn("Drink from", "drinkWindowStartYear", (bottle) => bottle.drinkWindowStartYear),
  createColumn("Drink by", "drinkWindowEndYear", (bottle) => bottle.drinkWindowEndYear),
  createColumn("Age", "ageYears", (bottle) => bottle.ageYears),
  createTextColumn("Batch", "batchCode", (bottle) => bottle.batchCode),
  createColumn("Date opened", "openedDate", (bottle) => bottle.openedDate),
  createColumn("Fill level (%)", "fillPercent", (bottle) => bottle.fillPercent),
  createColumn("Dates finished", "finishedDates", (bottle) => bottle.finishedDates?.join("; ")),
  createTextColumn("Notes", "notes", (bottle) => bottle.notes),
  createColumn("Source", "source", (bottle) => bottle.source),
  createColumn("Added", "createdAt", (bottle) => bottle.createdAt),
  createColumn("Changed", "updatedAt", (bottle) => bottle.updatedAt),
  createColumn("Dramvine bottle ID", "recordId", (bottle) => bottle.id),
];

export const BOTTLE_COLUMNS: ExportColumn<Bottle>[] = [
  ...IDENTITY_COLUMNS,
  ...BOTTLE_DETAIL_COLUMNS,
];

function toTastingColumn({ header, field, getValue }: ExportColumn<Bottle>) {
  return createColumn(header, field, ({ bottle }: TastingRow) => getValue(bottle));
}

/** Has every bottle column too, so that the file can be imported before the bottles or without them. */
export const TASTING_COLUMNS: ExportColumn<TastingRow>[] = [
  ...IDENTITY_COLUMNS.map(toTastingColumn),
  createColumn("Tasting date", "tastingDate", ({ tasting }) => tasting.date),
  createColumn("Rating", "rating", ({ tasting }) => tasting.rating),
  createTextColumn("Nose", "nose", ({ tasting }) => tasting.nose),
  createTextColumn("Palate", "palate", ({ tasting }) => tasting.palate),
  createTextColumn("Finish", "finish", ({ tasting }) => tasting.finish),
  createTextColumn("Tasting notes", "tastingNotes", ({ tasting }) => tasting.notes),
  ...BOTTLE_DETAIL_COLUMNS.map(toTastingColumn),
  createColumn("Tasting added", "tastingCreatedAt", ({ tasting }) => tasting.createdAt),
  createColumn("Tasting changed", "tastingUpdatedAt", ({ tasting }) => tasting.updatedAt),
  createColumn("Dramvine tasting ID", "tastingId", ({ tasting }) => tasting.id),
];

export const WISHLIST_COLUMNS: ExportColumn<WishlistItem>[] = [
  ...IDENTITY_COLUMNS,
  createColumn("Priority", "priority", (item) => item.priority),
  createTextColumn("Note", "notes", (item) => item.note),
  createColumn("Added", "createdAt", (item) => item.createdAt),
  createColumn("Changed", "updatedAt", (item) => item.updatedAt),
  createColumn("Dramvine wishlist ID", "recordId", (item) => item.id),
];
