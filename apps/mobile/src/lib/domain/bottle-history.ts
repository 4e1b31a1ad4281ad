import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatRelativeDate, parseCalendarDate } from "./calendar-date";
import { formatCount, formatInteger } from "./text";

/** "Opened 12 days ago". */
export function describeOpening(openedDate: string, today: string): string {
  const dayCount = differenceInCalendarDays(
    parseCalendarDate(today),
    parseCalendarDate(openedDate),
  );
  if (dayCount <= 0) return "Opened today";
  return dayCount === 1 ? "Opened yesterday" : `Opened ${formatCount(dayCount, "day")} ago`;
}

/** "2 finished, last on 24 Dec". Undefined when none was finished. */
export function describeFinished(
  finishedDates: readonly string[],
  today: string,
): string | undefined {
  const lastDate = [...finishedDates].sort().at(-1);
  if (!lastDate) return undefined;
  const dateText = formatRelativeDate(lastDate, today);
  const when = /^\d/.test(dateText) ? `on ${dateText}` : dateText.toLowerCase();
  return finishedDates.length === 1
    ? `1 finished ${when}`
    : `${formatInteger(finishedDates.length)} finished, last ${when}`;
}
