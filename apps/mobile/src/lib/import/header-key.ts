import { codes } from "currency-codes";
import { getPhraseKey } from "../label/phrase-index";

const BRACKETED_UNITS = `${codes().join("|")}|[mc]?l|lit(?:er|re)s?|years|yrs|% ?(?:vol|abv)|[^a-z]+`;
const BARE_UNITS = "[mc]?l|usd|eur|gbp|cad|aud|chf";

/** A unit or a currency after the column name, as in "Format_cl" and "Price (USD)". */
const UNIT_SUFFIX = new RegExp(
  String.raw`(?:[([]\s*(?:${BRACKETED_UNITS})\s*[)\]]|[\s_](?:in\s)?(?:${BARE_UNITS}))\s*$`,
  "i",
);

/** The column name without case, accents, spacing, punctuation or unit. */
export function getHeaderKey(header: string): string {
  return getPhraseKey(header.normalize("NFKC").replace(UNIT_SUFFIX, ""));
}

/** "cl" for "Format_cl" and "USD" for "Price (USD)". Empty when `header` has no unit. */
export function getHeaderUnit(header: string): string {
  const suffix =
    UNIT_SUFFIX.exec(header.normalize("NFKC"))?.[0] ?? /[$€£¥]/.exec(header)?.[0] ?? "";
  return suffix.replace(/\bin\s|[\s_()[\]]/gi, "");
}
