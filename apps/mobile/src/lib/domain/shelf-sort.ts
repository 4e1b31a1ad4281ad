import type { BottleEntry } from "./bottle-entry";
import { compareByLocale } from "./compare";
import { groupBy } from "./group-by";
import { compareCurrencies } from "./money";
import { getAverageRating } from "./ratings";

export type ShelfSort = "recent" | "producer" | "vintage" | "rating" | "price";

type Entries = readonly BottleEntry[];

/**
 * A stable sort that orders each distinct key once instead of once per bottle, because a
 * comparator call is slow without a JIT. Entries without a key come last.
 */
function sortByKey<Key>(
  entries: Entries,
  getKey: (entry: BottleEntry) => Key | undefined,
  sortKeys: (keys: Key[]) => Iterable<Key>,
): Entries {
  const groupsByKey = groupBy(entries, getKey);
  const sortedKeys = sortKeys([...groupsByKey.keys()].filter((key) => key !== undefined));
  const sortedEntries: BottleEntry[] = [];
  for (const key of [...sortedKeys, undefined]) {
    groupsByKey.get(key)?.forEach((entry) => sortedEntries.push(entry));
  }
  return sortedEntries;
}

/** A typed array sorts numerically without a comparator. */
function sortDescending(numbers: number[]): Iterable<number> {
  return new Float64Array(numbers).sort().reverse();
}

/** Ties keep the order of recently added. */
export function sortEntries(entries: Entries, sort: ShelfSort, defaultCurrency: string): Entries {
  const recentEntries = sortByKey(
    entries,
    ({ bottle }) => Date.parse(bottle.createdAt),
    sortDescending,
  );
  switch (sort) {
    case "recent":
      return recentEntries;
    case "producer":
      return sortByKey(
        recentEntries,
        ({ bottle }) => bottle.producer,
        (producers) => producers.sort(compareByLocale),
      );
    case "vintage":
      return sortByKey(recentEntries, ({ bottle }) => bottle.vintage, sortDescending);
    case "rating":
      return sortByKey(recentEntries, ({ tastings }) => getAverageRating(tastings), sortDescending);
    case "price":
      return sortByKey(
        sortByKey(recentEntries, ({ bottle }) => bottle.pricePaid, sortDescending),
        ({ bottle }) => (bottle.pricePaid === undefined ? undefined : bottle.currency),
        (currencies) =>
          currencies.sort((left, right) => compareCurrencies(left, right, defaultCurrency)),
      );
  }
}
