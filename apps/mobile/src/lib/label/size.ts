import { MAX_SIZE_ML, MIN_SIZE_ML } from "../domain/field-schemas";
import { parseDecimal, parseWholeNumber } from "../domain/parse-number";

/** OCR reads the "l" of a unit as "i" or "1"; a trailing "e" is the estimated sign. */
const SIZE =
  /(?:^|[^\d.,]|[^\d][.,])(\d{1,5}(?:[.,]\d{1,3})?) ?(m[li1]|c[li1]|lit(?:er|re|ro|ri)s?|ltr?|l)e?(?![a-z])/g;
/** Nutrition facts, as in "per 100 ml". */
const SERVING_PREFIX = /(?:\b(?:per|pour|por|pro|je|e)|[/(]) ?$/;
const SERVING_SIZE_ML = 100;
const MAGNUM_SIZE_ML = 1500;

function convertToMl(amount: string, unit: string): number {
  if (unit.startsWith("m")) return parseWholeNumber(amount) ?? NaN;
  return (parseDecimal(amount) ?? NaN) * (unit.startsWith("c") ? 10 : 1000);
}

/** `text` is normalized. */
export function findSizeMl(text: string): number | undefined {
  for (const match of text.matchAll(SIZE)) {
    const [matchedText, amount = "", unit = ""] = match;
    const sizeMl = Math.round(convertToMl(amount, unit));
    const amountIndex = match.index + matchedText.indexOf(amount);
    const prefix = text.slice(Math.max(0, amountIndex - 8), amountIndex);
    if (sizeMl === SERVING_SIZE_ML && SERVING_PREFIX.test(prefix)) continue;
    if (sizeMl >= MIN_SIZE_ML && sizeMl <= MAX_SIZE_ML) return sizeMl;
  }
  return /^magnum$/m.test(text) ? MAGNUM_SIZE_ML : undefined;
}
