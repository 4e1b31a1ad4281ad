import { data as iso4217Records } from "currency-codes";
import { normalizeText } from "./text";

export interface Currency {
  code: string;
  name: string;
  fractionDigitCount: number;
  searchText: string;
}

/** Metals, fund units and test codes, which nobody pays for a bottle with. */
const NON_CIRCULATING_CODE =
  /^(X(A[GU]|B[A-D]|DR|P[DT]|SU|TS|UA|XX)|BOV|CH[EW]|CLF|COU|MXV|USN|UY[IW])$/;

const CURRENCIES: Currency[] = iso4217Records
  .filter((record) => !NON_CIRCULATING_CODE.test(record.code))
  .map((record) => ({
    code: record.code,
    name: record.currency,
    fractionDigitCount: record.digits,
    searchText: [record.code, record.currency, ...record.countries].join(" "),
  }));

const CURRENCIES_BY_CODE = new Map(CURRENCIES.map((currency) => [currency.code, currency]));
const COMMON_CODES = ["USD", "EUR", "GBP", "CAD", "AUD", "JPY", "CHF"];

export function getFractionDigitCount(code: string): number {
  return CURRENCIES_BY_CODE.get(code)?.fractionDigitCount ?? 2;
}

/** Matches code, name and country. The code equal to `query`, `selectedCode` and common codes come first. */
export function searchCurrencies(query: string, selectedCode: string): Currency[] {
  const normalizedQuery = normalizeText(query);
  const codes = new Set([
    normalizedQuery.toUpperCase(),
    selectedCode,
    ...COMMON_CODES,
    ...CURRENCIES_BY_CODE.keys(),
  ]);
  return [...codes]
    .flatMap((code) => CURRENCIES_BY_CODE.get(code) ?? [])
    .filter((currency) => normalizeText(currency.searchText).includes(normalizedQuery));
}
