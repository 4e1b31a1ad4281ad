import type { BottleEntry } from "./bottle-entry";
import { compareByLocale, compareStrings } from "./compare";
import { groupBy } from "./group-by";
import { compareCurrencies } from "./money";
import { getAverageRating } from "./ratings";

export type ShelfSort = "recent" | "producer" | "vintage" | "rating" | "price";

type Entries = readonly BottleEntry[];

/**
 * A stable sort that compares each distinct key once instead of once per bottle, because a
 * locale comparison is a native call on a phone. Entries without a key come last.
 */
function sortByKey<Key>(
  entries: Entries,
  getKey: (entry: BottleEntry) => Key | undefined,
  compareKeys: (left: Key, right: Key) => number,
): Entries {
  const groupsByKey = groupBy(entries, getKey);
  const sortedKeys = [...groupsByKey.keys()].filter((key) => key !== undefined).sort(compareKeys);
  return [...sortedKeys, undefined].flatMap((key) => groupsByKey.get(key) ?? []);
}

function compareDescending(left: number, right: number): number {
  return right - left;
}

/** Ties keep the order of recently added. */
export function sortEntries(entries: Entries, sort: ShelfSort, defaultCurrency: string): Entries {
  const recentEntries = [...entries].sort((left, right) =>
    compareStrings(right.bottle.createdAt, left.bottle.createdAt),
  );
  switch (sort) {
    case "recent":
      return recentEntries;
    case "producer":
      return sortByKey(recentEntries, ({ bottle }) => bottle.producer, compareByLocale);
    case "vintage":
      return sortByKey(recentEntries, ({ bottle }) => bottle.vintage, compareDescending);
    case "rating":
      return sortByKey(
        recentEntries,
        ({ tastings }) => getAverageRating(tastings),
        compareDescending,
      );
    case "price":
      return sortByKey(
        sortByKey(recentEntries, ({ bottle }) => bottle.pricePaid, compareDescending),
        ({ bottle }) => (bottle.pricePaid === undefined ? undefined : bottle.currency),
        (left, right) => compareCurrencies(left, right, defaultCurrency),
      );
  }
}
