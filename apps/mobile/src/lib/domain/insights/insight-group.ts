import type { BottleEntry } from "../bottle-entry";
import { countOnHand } from "../status";

/** One figure, with the bottles behind it. */
export interface InsightGroup {
  key: string;
  label: string;
  value: number;
  entries: readonly BottleEntry[];
}

export function filterOnHand(entries: readonly BottleEntry[]): BottleEntry[] {
  return entries.filter(({ bottle }) => countOnHand(bottle) > 0);
}

export function sortByValue<Group extends InsightGroup>(groups: Group[]): Group[] {
  return groups.sort((left, right) => right.value - left.value);
}
