import type { BottleEntry } from "../bottle-entry";
import { groupByText } from "../group-by-text";
import { getAverageRating } from "../ratings";
import { capitalizeText } from "../text";
import type { InsightGroup } from "./insight-group";

/** `value` is the average over all tastings of the group. */
export interface RatedGroup extends InsightGroup {
  tastingCount: number;
}

/** Highest average first. Between equal averages, the one with more tastings. */
export function rankByRating(
  entries: readonly BottleEntry[],
  field: "region" | "type",
): RatedGroup[] {
  const ratedEntries = entries.filter(
    ({ bottle, tastings }) => tastings.length > 0 && bottle[field],
  );
  return groupByText(ratedEntries, ({ bottle }) => bottle[field])
    .map(({ key, text, items }) => {
      const tastings = items.flatMap((entry) => entry.tastings);
      return {
        key,
        label: capitalizeText(text),
        value: getAverageRating(tastings) ?? 0,
        tastingCount: tastings.length,
        entries: items,
      };
    })
    .sort((left, right) => right.value - left.value || right.tastingCount - left.tastingCount);
}
