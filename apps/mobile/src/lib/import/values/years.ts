import { UNREADABLE, type CellProblem } from "../import-row";

/** CellarTracker writes 1001 and 9999, and Vivino 0, 8888 and 9999. */
const NO_YEAR = /^(?:0|1001|8888|9999|n\.?\/?v\.?|non[- ]?vintage|mv|nm|none|unknown)$/i;

/** Undefined for "NV" and for the placeholders of other apps. */
export function parseYear(text: string): number | CellProblem | undefined {
  // A spreadsheet program may format a year as "2,019" or "2019.00".
  const yearText = text
    .trim()
    .replace(/[.,]0{1,2}$/, "")
    .replace(/^(\d)[.,\s'’](\d{3})$/, "$1$2");
  if (NO_YEAR.test(yearText)) return undefined;
  return /^\d{4}$/.test(yearText) ? Number(yearText) : UNREADABLE;
}

/** Parses "2024–2027", "2020 2021", "2025+" and "by 2030" into a start and an end. */
export function parseYearRange(text: string): (number | CellProblem | undefined)[] | CellProblem {
  const range = /^(\d+)\s*(?:[-–—/\s]|to)\s*(\d+)$/i.exec(text);
  if (range) return range.slice(1).map(parseYear);
  const start = /^(?:from (\d{4})|(\d{4})\s*[-–+])$/i.exec(text);
  if (start) return [Number(start[1] ?? start[2]), undefined];
  const end = /^(?:by|until|(?:now\s*)?(?:[-–]|to))\s*(\d{4})$/i.exec(text);
  return end ? [undefined, Number(end[1])] : UNREADABLE;
}
