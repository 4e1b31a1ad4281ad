import type { BottleEntry } from "../bottle-entry";
import type { BottleType } from "../bottle-types";
import { groupBy } from "../group-by";
import { groupByText } from "../group-by-text";
import { compareCurrencies, sumAmounts } from "../money";
import { capitalizeText } from "../text";
import { filterOnHand, sortByValue, type InsightGroup } from "./insight-group";

function sumQuantities(entries: readonly BottleEntry[]): number {
  return entries.reduce((count, { bottle }) => count + bottle.quantity, 0);
}

/** Bottles on hand, largest group first. */
export function countByType(
  entries: readonly BottleEntry[],
): (InsightGroup & { key: BottleType })[] {
  const groups = [...groupBy(filterOnHand(entries), ({ bottle }) => bottle.type)];
  return sortByValue(
    groups.map(([type, members]) => ({
      key: type,
      label: type === "other" ? "Other whiskey" : capitalizeText(type),
      value: sumQuantities(members),
      entries: members,
    })),
  );
}

/** Bottles on hand, largest group first and those without a location last. Empty when none has a location. */
export function countByLocation(entries: readonly BottleEntry[]): InsightGroup[] {
  const groups = groupByText(filterOnHand(entries), ({ bottle }) => bottle.storageLocation).map(
    ({ key, text, items }) => ({
      key,
      label: text || "No location",
      value: sumQuantities(items),
      entries: items,
    }),
  );
  const locatedGroups = sortByValue(groups.filter(({ key }) => key !== ""));
  return locatedGroups.length === 0
    ? []
    : [...locatedGroups, ...groups.filter(({ key }) => key === "")];
}

/** What the priced bottles on hand cost, one group per currency, keyed by its code. */
export function sumValueOnHand(
  entries: readonly BottleEntry[],
  defaultCurrency: string,
): InsightGroup[] {
  const pricedEntries = filterOnHand(entries).filter(
    ({ bottle }) => bottle.pricePaid !== undefined,
  );
  return [...groupBy(pricedEntries, ({ bottle }) => bottle.currency)]
    .map(([currency, members]) => ({
      key: currency,
      label: `On hand in ${currency}`,
      value: sumAmounts(
        currency,
        members.map(({ bottle }) => (bottle.pricePaid ?? 0) * bottle.quantity),
      ),
      entries: members,
    }))
    .sort((left, right) => compareCurrencies(left.key, right.key, defaultCurrency));
}

export function countUnpricedOnHand(entries: readonly BottleEntry[]): number {
  return sumQuantities(
    filterOnHand(entries).filter(({ bottle }) => bottle.pricePaid === undefined),
  );
}
