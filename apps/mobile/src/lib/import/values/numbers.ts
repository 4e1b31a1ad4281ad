import { isAmbiguousNumber, parseDecimal } from "../../domain/parse-number";
import { CellProblem, UNREADABLE } from "../import-row";

/** `either` is for a file without thousands separators. Undefined when the file does not show it. */
export type DecimalSeparator = "." | "," | "either" | undefined;

const NUMBER_WITH_AFFIXES = /^([^\d.,-]*)(-?[\d.,][\d.,\s'’]*)(\D*)$/;
const EXPONENT_NOTATION = /^\d+(?:\.\d+)?e[+-]?\d+$/i;
const AMBIGUOUS = new CellProblem("could be thousands or decimals");

export interface Amount {
  numberText: string;
  /** The text before and after the number. */
  unit: string;
}

/** Splits "$1,234.56" or "75 cl". Undefined unless `text` has exactly one number. */
export function splitAmount(text: string): Amount | undefined {
  if (EXPONENT_NOTATION.test(text.trim())) return { numberText: text.trim(), unit: "" };
  // "32,-" and "Fr. 32" are ways to write a price.
  const match = NUMBER_WITH_AFFIXES.exec(
    text.replace(/[.,]-+$/, "").replace(/^([a-z]+)\. /i, "$1 "),
  );
  if (!match) return undefined;
  const [, prefix = "", numberText = "", suffix = ""] = match;
  return { numberText: numberText.trim(), unit: (prefix + suffix).trim() };
}

/** The separator that every unambiguous fraction in `texts` uses. */
export function findDecimalSeparator(texts: Iterable<string>): DecimalSeparator {
  const separators = new Set<"." | ",">();
  for (const text of texts) {
    const numberText = splitAmount(text)?.numberText ?? "";
    const separator = /([.,])\d+$/.exec(numberText)?.[1];
    if (!separator || isAmbiguousNumber(numberText)) continue;
    const isRepeated = numberText.indexOf(separator) !== numberText.lastIndexOf(separator);
    if (!isRepeated) separators.add(separator === "." ? "." : ",");
  }
  return separators.size === 1 ? [...separators][0] : undefined;
}

export function parseNumber(numberText: string, separator: DecimalSeparator): number | CellProblem {
  if (/^\d+$/.test(numberText) || EXPONENT_NOTATION.test(numberText)) return Number(numberText);
  // A space separates thousands only, so "2020 2021" is not one number.
  if (/\s(?!\d{3}(?!\d))/.test(numberText)) return UNREADABLE;
  if (isAmbiguousNumber(numberText) && separator !== "either") {
    if (separator === undefined) return AMBIGUOUS;
    if (!numberText.includes(separator)) return Number(numberText.replace(/[.,]/, ""));
  }
  const value = parseDecimal(numberText) ?? NaN;
  return Number.isNaN(value) ? UNREADABLE : value;
}

/** Parses a number that is bare or has a unit that matches `unitPattern`. */
export function parseMeasure(
  text: string,
  unitPattern: RegExp,
  separator: DecimalSeparator,
): number | CellProblem {
  const amount = splitAmount(text);
  if (!amount || (amount.unit !== "" && !unitPattern.test(amount.unit))) return UNREADABLE;
  return parseNumber(amount.numberText, separator);
}
