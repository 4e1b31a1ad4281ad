import type { BottleEntry } from "./bottle-entry";
import type { BottleKind } from "./bottle-types";
import { memoizeByReference } from "./memoize";
import { getAverageRating } from "./ratings";
import type { Tasting } from "./tasting";
import { compareTastings, sortTastings } from "./tasting-log";

export interface RatedBottle {
  entry: BottleEntry;
  averageRating: number;
  latestTasting: Tasting;
}

const toRatedBottle = memoizeByReference((entry: BottleEntry): RatedBottle | null => {
  const averageRating = getAverageRating(entry.tastings);
  const [latestTasting] = sortTastings(entry.tastings);
  return averageRating === undefined || !latestTasting
    ? null
    : { entry, averageRating, latestTasting };
});

/** Bottles with a tasting, by their displayed average and then by their latest tasting. */
export function rankTopRated(entries: readonly BottleEntry[], kind?: BottleKind): RatedBottle[] {
  return entries
    .filter(({ bottle }) => !kind || bottle.kind === kind)
    .map(toRatedBottle)
    .filter((ratedBottle) => ratedBottle !== null)
    .sort(
      (left, right) =>
        right.averageRating - left.averageRating ||
        compareTastings(left.latestTasting, right.latestTasting),
    );
}
