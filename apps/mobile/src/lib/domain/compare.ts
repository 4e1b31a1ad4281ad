/** Code-unit order, which is chronological for ISO dates and timestamps. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Alphabetical order in the phone's locale, with "Batch 2" before "Batch 10". */
export const compareByLocale = new Intl.Collator(undefined, { numeric: true }).compare;
