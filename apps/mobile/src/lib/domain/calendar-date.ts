import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { subDays } from "date-fns/subDays";

// A calendar date is a `YYYY-MM-DD` string. It has no time zone, and such strings sort by date.

/** The calendar date of `instant` in the phone's time zone. */
export function toCalendarDate(instant: Date): string {
  return format(instant, "yyyy-MM-dd");
}

export function getToday(): string {
  return toCalendarDate(new Date());
}

/** Local midnight. `new Date(calendarDate)` would be UTC midnight, the previous day in the Americas. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}

export function getYear(calendarDate: string): number {
  return Number(calendarDate.slice(0, 4));
}

export function formatDate(calendarDate: string): string {
  return format(parseCalendarDate(calendarDate), "d MMM yyyy");
}

/** "Today", "Yesterday", "2 Jan" within the current year, otherwise the full date. */
export function formatRelativeDate(calendarDate: string, today: string): string {
  if (calendarDate === today) return "Today";
  if (calendarDate === toCalendarDate(subDays(parseCalendarDate(today), 1))) return "Yesterday";
  if (getYear(calendarDate) !== getYear(today)) return formatDate(calendarDate);
  return format(parseCalendarDate(calendarDate), "d MMM");
}

/** "January 2027" for "2027-01". */
export function formatMonth(month: string): string {
  return format(parseCalendarDate(`${month}-01`), "MMMM yyyy");
}
