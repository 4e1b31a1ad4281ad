import { codes } from "currency-codes";
import { isAmbiguousNumber } from "../../domain/parse-number";
import { CellProblem, UNREADABLE } from "../import-row";
import { parseNumber, splitAmount, type DecimalSeparator } from "./numbers";

const ISO_CODES: ReadonlySet<string> = new Set(codes());

/** The currencies that use each symbol, the default first. */
const CURRENCIES_BY_SYMBOL = new Map(
  Object.entries({
    $: ["USD", "CAD", "AUD", "NZD", "SGD", "HKD", "MXN", "ARS", "CLP", "TWD"],
    "€": ["EUR"],
    EURO: ["EUR"],
    EUROS: ["EUR"],
    "£": ["GBP"],
    "¥": ["JPY", "CNY"],
    "₹": ["INR"],
    "₩": ["KRW"],
    US$: ["USD"],
    C$: ["CAD"],
    CA$: ["CAD"],
    A$: ["AUD"],
    AU$: ["AUD"],
    NZ$: ["NZD"],
    HK$: ["HKD"],
    R$: ["BRL"],
    KR: ["SEK", "NOK", "DKK", "ISK"],
    FR: ["CHF"],
    ZŁ: ["PLN"],
  }),
);

/** Parses a code or a symbol. A shared symbol means `likelyCurrency` if that currency uses it. */
export function parseCurrency(text: string, likelyCurrency: string): string | undefined {
  const token = text.toUpperCase().replace(/[\s.]/g, "");
  const candidates = CURRENCIES_BY_SYMBOL.get(token);
  if (candidates) return candidates.includes(likelyCurrency) ? likelyCurrency : candidates[0];
  const code = token.replace(/[$€£¥]/, "");
  return ISO_CODES.has(code) ? code : undefined;
}

export function parsePrice(
  text: string,
  columnCurrency: string,
  separator: DecimalSeparator,
): { amount: number; currency: string; isGroupingAssumed: boolean } | CellProblem {
  const parts = splitAmount(text);
  const currency = parts?.unit ? parseCurrency(parts.unit, columnCurrency) : columnCurrency;
  if (!parts || !currency) return UNREADABLE;
  // Prices rarely have three decimals.
  const isGroupingAssumed = separator === undefined && isAmbiguousNumber(parts.numberText);
  const numberText = isGroupingAssumed ? parts.numberText.replace(/[.,]/, "") : parts.numberText;
  const amount = parseNumber(numberText, separator);
  return amount instanceof CellProblem ? amount : { amount, currency, isGroupingAssumed };
}
