import type { Bottle } from "../domain/bottle";
import type { BottleEntry } from "../domain/bottle-entry";
import type { BottleKind, BottleType } from "../domain/bottle-types";
import type { Tasting } from "../domain/tasting";
import type { WishlistItem } from "../domain/wishlist-item";

/** A file that cannot be imported at all. The message is for the user: what the file is, and what to do. */
export class ImportRefusal extends Error {}

export interface SheetColumn {
  header: string;
  /** The first value that is not blank. */
  exampleValue: string;
  /** The field that the column fills, as a key of `IMPORT_FIELD_LABELS`. Undefined when it is ignored. */
  field: string | undefined;
}

export type DateOrder = "day-first" | "month-first";

/** The user's corrections and answers. The empty object selects the default guesses. */
export interface ImportChoices {
  /** Overrides of the guessed fields, by column index. */
  fieldsByColumnIndex?: Record<number, string | undefined>;
  dateOrder?: DateOrder;
  typesByQuestionKey?: Record<string, BottleType | "skip">;
}

export interface ImportContext {
  today: string;
  defaultCurrency: string;
  entries: readonly BottleEntry[];
  wishlist: readonly WishlistItem[];
}

/** A record before it has ids. Its timestamps are present only when the file has them. */
type Planned<Stored> = Omit<
  Stored,
  "id" | "bottleId" | "photoIds" | "importId" | "createdAt" | "updatedAt"
> & {
  importRowKey: string;
  createdAt?: string;
  updatedAt?: string;
};

export type PlannedTasting = Planned<Tasting>;
export type PlannedBottle = Planned<Bottle> & { tastings: PlannedTasting[] };
export type PlannedWishlistItem = Planned<WishlistItem>;

export interface RowReport {
  /** As a spreadsheet program numbers it. */
  rowNumber: number;
  /** What the row is about, such as "Casa Ribera Reserva 2019". */
  title: string;
  /** In the user's words. */
  reason: string;
}

/** Rows without a type that one answer settles. It stays listed after it has been answered. */
export interface TypeQuestion {
  key: string;
  /** What the rows have in common, such as "Marked “Spirits”" or "Wines without a color". */
  label: string;
  kind: BottleKind | undefined;
  rowCount: number;
  exampleTitles: string[];
}

export interface ImportPlan {
  /** Such as "CellarTracker" or "Spreadsheet". */
  formatName: string;
  columns: SheetColumn[];
  bottles: PlannedBottle[];
  /** Tastings of bottles that are already on the shelf. */
  addedTastings: { bottleId: string; tasting: PlannedTasting }[];
  wishlistItems: PlannedWishlistItem[];
  skippedRows: RowReport[];
  adjustedRows: RowReport[];
  /** Rows that are left out until a question is answered. */
  unresolvedRows: RowReport[];
  typeQuestions: TypeQuestion[];
  /** Present when no value in the file settles the order, also after it has been answered. */
  ambiguousDateExample: string | undefined;
  /** About the file as a whole, in the user's words. */
  notices: string[];
}
