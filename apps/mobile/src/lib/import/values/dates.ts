import { getYear } from "../../domain/calendar-date";
import { calendarDateSchema, timestampSchema } from "../../domain/field-schemas";
import { normalizeText } from "../../domain/text";
import { CellProblem, UNREADABLE } from "../import-row";
import type { DateOrder } from "../import-types";

const TIME =
  /[T\s,]+(\d{1,2}):(\d{2})(?::(\d{2})(?:\.\d+)?)?\s*([ap]m)?\s*(?:Z|UTC|[+-]\d\d:?\d\d)?$/i;
const YEAR_FIRST = /^(\d{4})(?:[-/.](\d{1,2})[-/.](\d{1,2})|(\d\d)(\d\d))$/;
const YEAR_LAST = /^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4}|\d{2})$/;
const DAY_THEN_MONTH = /^(\d{1,2})(?:st|nd|rd|th|er)?[-/. ]+([a-z]+)[-/., ]+(\d{4}|\d{2})$/;
const MONTH_THEN_DAY = /^([a-z]+)[-/. ]+(\d{1,2})(?:st|nd|rd|th)?[-/., ]+(\d{4}|\d{2})$/;
/** Excel's count of days, for the years 1982 to 2064. */
const SERIAL_DAY = /^[345]\d{4}(?:[.,]\d+)?$/;
/** Prefixes in English, French and German. */
const MONTH_PATTERNS =
  "jan fe[bv] ma?r a[pv]r ma[yi] jun|juin jul|juil aug|aou sep o[ck]t nov de[cz]"
    .split(" ")
    .map((prefixes) => new RegExp(`^(?:${prefixes})`));

export const UNKNOWN_DATE_ORDER = new CellProblem("could be day first or month first");

export interface DateRules {
  dateOrder: DateOrder | undefined;
  today: string;
}

function removeTime(text: string): string {
  return text.trim().replace(TIME, "");
}

/** The order that `text` proves, or `ambiguous` when its two readings differ. */
function getOrderEvidence(text: string): DateOrder | "ambiguous" | undefined {
  const match = YEAR_LAST.exec(removeTime(text));
  if (!match) return undefined;
  const first = Number(match[1]);
  const second = Number(match[2]);
  if (first === second || (first > 12 && second > 12)) return undefined;
  if (first > 12) return "day-first";
  return second > 12 ? "month-first" : "ambiguous";
}

/** Has `ambiguousExample` when a value needs an order and `texts` prove neither order, or both. */
export function findDateOrder(texts: Iterable<string>): {
  dateOrder?: DateOrder;
  ambiguousExample?: string;
} {
  const orders = new Set<DateOrder>();
  let ambiguousExample: string | undefined;
  for (const text of texts) {
    const evidence = getOrderEvidence(text);
    if (evidence === "ambiguous") ambiguousExample ??= removeTime(text);
    else if (evidence) orders.add(evidence);
  }
  return orders.size === 1 ? { dateOrder: [...orders][0] } : { ambiguousExample };
}

function buildDate(yearText = "", month: unknown, day: unknown, today: string) {
  let year = Number(yearText);
  if (yearText.length === 2) year += 2000 + year > getYear(today) + 1 ? 1900 : 2000;
  const date = [year, month, day].map((part) => String(part).padStart(2, "0")).join("-");
  return calendarDateSchema.safeParse(date).success ? date : UNREADABLE;
}

function findMonth(name = ""): number {
  return MONTH_PATTERNS.findIndex((pattern) => pattern.test(name)) + 1;
}

/** Returns a calendar date. A time of day is dropped. */
export function parseDate(text: string, { dateOrder, today }: DateRules): string | CellProblem {
  const dateText = removeTime(text);
  const yearFirst = YEAR_FIRST.exec(dateText);
  if (yearFirst) {
    return buildDate(
      yearFirst[1],
      yearFirst[2] ?? yearFirst[4],
      yearFirst[3] ?? yearFirst[5],
      today,
    );
  }
  const yearLast = YEAR_LAST.exec(dateText);
  if (yearLast) {
    const [, first, second, year] = yearLast;
    const evidence = getOrderEvidence(dateText);
    if (evidence === "ambiguous" && !dateOrder) return UNKNOWN_DATE_ORDER;
    const isDayFirst = (evidence === "ambiguous" ? dateOrder : evidence) === "day-first";
    return isDayFirst
      ? buildDate(year, second, first, today)
      : buildDate(year, first, second, today);
  }
  if (SERIAL_DAY.test(dateText)) {
    return new Date(Date.UTC(1899, 11, 30 + parseInt(dateText, 10))).toISOString().slice(0, 10);
  }
  const words = normalizeText(dateText).replace(/^[a-z]+, /, "");
  const dayFirst = DAY_THEN_MONTH.exec(words);
  if (dayFirst) return buildDate(dayFirst[3], findMonth(dayFirst[2]), dayFirst[1], today);
  const monthFirst = MONTH_THEN_DAY.exec(words);
  if (monthFirst) return buildDate(monthFirst[3], findMonth(monthFirst[1]), monthFirst[2], today);
  return UNREADABLE;
}

/** Returns a UTC timestamp. Any other time is taken as local, and a missing time as noon. */
export function parseTimestamp(text: string, rules: DateRules): string | CellProblem {
  if (text.endsWith("Z") && timestampSchema.safeParse(text).success) return text;
  const date = parseDate(text, rules);
  if (date instanceof CellProblem) return date;
  const [, hourText = "12", minute = "0", second = "0", period] = TIME.exec(text.trim()) ?? [];
  const hour = period ? (Number(hourText) % 12) + (/pm/i.test(period) ? 12 : 0) : Number(hourText);
  const instant = new Date(`${date}T00:00:00`);
  instant.setHours(hour, Number(minute), Number(second));
  return instant.toISOString();
}
