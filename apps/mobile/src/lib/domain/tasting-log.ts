import type { BottleEntry } from "./bottle-entry";
import { compareStrings } from "./compare";
import { groupBy } from "./group-by";
import type { Tasting } from "./tasting";

/** Newest first: by date, then by the time of entry. */
export function compareTastings(left: Tasting, right: Tasting): number {
  return compareStrings(right.date, left.date) || compareStrings(right.createdAt, left.createdAt);
}

export function sortTastings(tastings: readonly Tasting[]): Tasting[] {
  return [...tastings].sort(compareTastings);
}

export interface TastingMonth {
  /** `YYYY-MM`. */
  month: string;
  /** In no particular order. */
  tastings: Tasting[];
}

/** Newest month first. The months are left unsorted inside, so that only the visible ones need sorting. */
export function groupTastingsByMonth(entries: readonly BottleEntry[]): TastingMonth[] {
  const tastingsByMonth = groupBy(
    entries.flatMap((entry) => entry.tastings),
    (tasting) => tasting.date.slice(0, 7),
  );
  return [...tastingsByMonth]
    .map(([month, tastings]) => ({ month, tastings }))
    .sort((left, right) => compareStrings(right.month, left.month));
}

/** A month's heading, or one tasting. */
export type TastingLogRow = string | Tasting;

/** The newest whole months that hold at least `minRowCount` rows, or all of them. */
export function listTastingLogRows(
  months: readonly TastingMonth[],
  minRowCount: number,
): TastingLogRow[] {
  let rows: TastingLogRow[] = [];
  for (const { month, tastings } of months) {
    if (rows.length >= minRowCount) break;
    rows = rows.concat(month, sortTastings(tastings));
  }
  return rows;
}
