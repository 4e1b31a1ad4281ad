import type { BottleEntry } from "../bottle-entry";
import { compareStrings } from "../compare";
import { getReadiness } from "../drink-window";
import { filterOnHand } from "./insight-group";

/** Wines on hand whose window ends this year, then those past it, most recently ended first. */
export function listDrinkSoon(entries: readonly BottleEntry[], currentYear: number): BottleEntry[] {
  return filterOnHand(entries)
    .filter(({ bottle }) => {
      const readiness = getReadiness(bottle, currentYear);
      return readiness === "soon" || readiness === "past";
    })
    .sort(
      (left, right) =>
        (right.bottle.drinkWindowEndYear ?? 0) - (left.bottle.drinkWindowEndYear ?? 0),
    );
}

/** Open bottles with a known opening date, earliest first. */
export function listOpenLongest(entries: readonly BottleEntry[]): BottleEntry[] {
  return entries
    .filter(({ bottle }) => bottle.status === "open" && bottle.openedDate !== undefined)
    .sort((left, right) =>
      compareStrings(left.bottle.openedDate ?? "", right.bottle.openedDate ?? ""),
    );
}
