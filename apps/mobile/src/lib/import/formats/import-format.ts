import type { ImportField } from "../import-fields";
import type { ImportRow } from "../import-row";

/**
 * - `stock`: bottles that the user has or had.
 * - `history`: a tasting. It joins the bottle with the same title, or else creates an empty one.
 */
export type RowRole = "stock" | "history" | "wishlist";

export interface SkippedRow {
  /** In the user's words. */
  skipReason: string;
}

export interface ImportFormat {
  name: string;
  /** Space-separated results of `getHeaderKey`, the preferred column first. */
  headerKeysByField: Partial<Record<ImportField, string>>;
  /** Rewrites the format's conventions into plain values. Without it every row is `stock`. */
  prepareRow?: (row: ImportRow) => RowRole | SkippedRow;
  getNotices?: (rowCount: number) => string[];
  /** Lowercase cell values that stand for a blank. */
  placeholders?: readonly string[];
  /** The best possible rating. Without it the file's values decide. */
  ratingScale?: number;
  /** The unit of a size that has none. */
  sizeUnit?: string;
  isWhiskeyOnly?: boolean;
  /** A row is one physical bottle, and equal bottles become one record. */
  hasRowPerBottle?: boolean;
  /** Rows with the same `recordId` repeat one bottle. */
  hasRepeatedRecords?: boolean;
  /** A rating is a tasting even when it has no date and the bottle is sealed. */
  isEveryRatingTasting?: boolean;
  /** A wine without a stated type is a question, whatever its name suggests. */
  requiresStatedWineType?: boolean;
  /** The values are stored records: nothing is trimmed, inferred or compared with today's date. */
  isVerbatim?: boolean;
}
