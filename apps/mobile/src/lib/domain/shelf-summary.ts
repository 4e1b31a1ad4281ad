import type { BottleEntry } from "./bottle-entry";
import type { BottleKind, BottleStatus } from "./bottle-types";
import { MoneyTotals, type Money } from "./money";
import { countInStatus, countOnHand } from "./status";

export interface ShelfSummary {
  /** Sealed and open bottles. */
  countByKind: Record<BottleKind, number>;
  countByStatus: Record<BottleStatus, number>;
  totalsPaid: Money[];
}

export function summarizeShelf(
  entries: readonly BottleEntry[],
  defaultCurrency: string,
): ShelfSummary {
  const countByKind = { wine: 0, whiskey: 0 };
  const countByStatus = { sealed: 0, open: 0, empty: 0 };
  const totalsPaid = new MoneyTotals();
  for (const { bottle } of entries) {
    countByKind[bottle.kind] += countOnHand(bottle);
    countByStatus.sealed += countInStatus(bottle, "sealed");
    countByStatus.open += countInStatus(bottle, "open");
    countByStatus.empty += countInStatus(bottle, "empty");
    if (bottle.pricePaid !== undefined)
      totalsPaid.add(bottle.currency, bottle.pricePaid * bottle.quantity);
  }
  return { countByKind, countByStatus, totalsPaid: totalsPaid.getTotals(defaultCurrency) };
}
