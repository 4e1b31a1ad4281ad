import { z } from "zod";
import type { BottleEntry } from "../bottle-entry";
import { currencySchema } from "../field-schemas";
import { rankByRating } from "./favorites";
import { countByLocation, countByType, sumValueOnHand } from "./holdings";
import type { InsightGroup } from "./insight-group";
import { sumSpendingByMonth } from "./spending";
import { listDrinkSoon, listOpenLongest } from "./timing";

/** Names one row or chart segment of Insights, in route parameters. */
export const insightSelectionSchema = z.union([
  z.object({ figure: z.enum(["drink-soon", "open-longest"]) }),
  z.object({
    figure: z.enum(["type", "location", "value", "rated-region", "rated-type"]),
    key: z.string().default(""),
  }),
  z.object({
    figure: z.literal("spending"),
    key: z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/),
    currency: currencySchema,
  }),
]);

export type InsightSelection = z.infer<typeof insightSelectionSchema>;

/** The bottles behind `selection`, by the same function that computed its figure. */
export function findSelectedBottles(
  entries: readonly BottleEntry[],
  selection: InsightSelection,
  currentYear: number,
): Pick<InsightGroup, "label" | "entries"> | undefined {
  const findGroup = (groups: InsightGroup[]) =>
    groups.find(({ key }) => "key" in selection && key === selection.key);
  switch (selection.figure) {
    case "drink-soon":
      return { label: "Drink soon", entries: listDrinkSoon(entries, currentYear) };
    case "open-longest":
      return { label: "Open the longest", entries: listOpenLongest(entries) };
    case "type":
      return findGroup(countByType(entries));
    case "location":
      return findGroup(countByLocation(entries));
    case "value":
      return findGroup(sumValueOnHand(entries, selection.key));
    case "rated-region":
      return findGroup(rankByRating(entries, "region"));
    case "rated-type":
      return findGroup(rankByRating(entries, "type"));
    case "spending":
      return findGroup(sumSpendingByMonth(entries, selection.currency, selection.key).months);
  }
}
