import { subMonths } from "date-fns/subMonths";
import type { BottleEntry } from "../bottle-entry";
import { formatMonth, parseCalendarDate, toCalendarDate } from "../calendar-date";
import { groupBy } from "../group-by";
import { compareCurrencies, sumAmounts } from "../money";
import { countPurchased } from "../status";
import type { InsightGroup } from "./insight-group";

export const PERIOD_MONTH_COUNT = 12;

/** `key` is the month as `YYYY-MM`, and `value` its total. */
export interface MonthlySpending extends InsightGroup {
  wineAmount: number;
}

export function subtractMonths(month: string, monthCount: number): string {
  return toCalendarDate(subMonths(parseCalendarDate(`${month}-01`), monthCount)).slice(0, 7);
}

function isDatedPurchase({ bottle }: BottleEntry): boolean {
  return bottle.pricePaid !== undefined && bottle.purchaseDate !== undefined;
}

function sumSpending(currency: string, entries: readonly BottleEntry[]): number {
  return sumAmounts(
    currency,
    entries.map(({ bottle }) => (bottle.pricePaid ?? 0) * countPurchased(bottle)),
  );
}

/** The currencies of purchases that have a price and a date, `defaultCurrency` first. */
export function listSpendingCurrencies(
  entries: readonly BottleEntry[],
  defaultCurrency: string,
): string[] {
  const currencies = new Set(entries.filter(isDatedPurchase).map(({ bottle }) => bottle.currency));
  return [...currencies].sort((left, right) => compareCurrencies(left, right, defaultCurrency));
}

/** The twelve months up to `lastMonth`, oldest first, with their total in `currency`. */
export function sumSpendingByMonth(
  entries: readonly BottleEntry[],
  currency: string,
  lastMonth: string,
) {
  const purchases = entries.filter(
    (entry) => isDatedPurchase(entry) && entry.bottle.currency === currency,
  );
  const purchasesByMonth = groupBy(
    purchases,
    ({ bottle }) => bottle.purchaseDate?.slice(0, 7) ?? "",
  );
  const months = Array.from({ length: PERIOD_MONTH_COUNT }, (_, index): MonthlySpending => {
    const month = subtractMonths(lastMonth, PERIOD_MONTH_COUNT - 1 - index);
    const members = purchasesByMonth.get(month) ?? [];
    const wineAmount = sumSpending(
      currency,
      members.filter(({ bottle }) => bottle.kind === "wine"),
    );
    return {
      key: month,
      label: formatMonth(month),
      value: sumSpending(currency, members),
      wineAmount,
      entries: members,
    };
  });
  const previousMonth = subtractMonths(lastMonth, PERIOD_MONTH_COUNT);
  return {
    months,
    total: sumAmounts(
      currency,
      months.map(({ value }) => value),
    ),
    hasEarlierSpending: [...purchasesByMonth.keys()].some((month) => month <= previousMonth),
  };
}
