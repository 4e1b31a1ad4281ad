import type { BottleEntry } from "./bottle-entry";
import type { BottleKind, BottleStatus } from "./bottle-types";
import { sumPricesByCurrency, type Money } from "./money";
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
  for (const { bottle } of entries) {
    countByKind[bottle.kind] += countOnHand(bottle);
    countByStatus.sealed += countInStatus(bottle, "sealed");
    countByStatus.open += countInStatus(bottle, "open");
    countByStatus.empty += countInStatus(bottle, "empty");
  }
  const totalsPaid = sumPricesByCurrency(entries, defaultCurrency).map(({ currency, amount }) => ({
    currency,
    amount,
  }));
  return { countByKind, countByStatus, totalsPaid };
}
