const GROUP_SEPARATORS = /[\s'’]/g;
const DECIMAL_NUMBER = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const COMMA_GROUPED_NUMBER = /^-?[1-9]\d{0,2}(,\d{2,3})*,\d{3}(\.\d*)?$/;
const DOT_GROUPED_NUMBER = /^-?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;

/** True for "1,250" and "1.250", where the separator may be a decimal or a thousands separator. */
export function isAmbiguousNumber(text: string): boolean {
  return /^[1-9]\d{0,2}[.,]\d{3}$/.test(text.trim());
}

/**
 * Parses "32,50", "1.234,56", "1 234,56" and "1,234.56". A single separator is a decimal
 * separator. Returns undefined for blank text and NaN for text that is not a number.
 */
export function parseDecimal(text: string): number | undefined {
  const compactText = text.replace(GROUP_SEPARATORS, "");
  if (compactText === "") return undefined;
  if (DECIMAL_NUMBER.test(compactText)) return Number(compactText.replace(",", "."));
  if (COMMA_GROUPED_NUMBER.test(compactText)) return Number(compactText.replaceAll(",", ""));
  if (DOT_GROUPED_NUMBER.test(compactText)) {
    return Number(compactText.replaceAll(".", "").replace(",", "."));
  }
  return NaN;
}

/** Like `parseDecimal`, for a value that has no fraction: "1,500" is 1500. */
export function parseWholeNumber(text: string): number | undefined {
  return parseDecimal(isAmbiguousNumber(text) ? text.replace(/[.,]/, "") : text);
}

export function roundToDigits(value: number, fractionDigitCount: number): number {
  const scale = 10 ** fractionDigitCount;
  return Math.round(value * scale) / scale;
}
