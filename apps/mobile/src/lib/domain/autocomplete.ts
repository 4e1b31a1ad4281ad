import type { BottleEntry } from "./bottle-entry";
import { groupByText } from "./group-by-text";
import { normalizeText } from "./text";

export type AutocompleteFieldName = "producer" | "region" | "storageLocation";

export interface FieldValue {
  text: string;
  normalizedText: string;
}

const MAX_COMPLETION_COUNT = 5;

/** The distinct values of `field` in the collection, most frequent first. */
export function listFieldValues(
  entries: readonly BottleEntry[],
  field: AutocompleteFieldName,
): FieldValue[] {
  return groupByText(entries, ({ bottle }) => bottle[field])
    .filter(({ key }) => key !== "")
    .map(({ key, text }) => ({ text, normalizedText: key }));
}

/** The values that have a word starting with `typedText`. */
export function findCompletions(values: readonly FieldValue[], typedText: string): string[] {
  const prefix = normalizeText(typedText);
  if (prefix === "") return [];
  return values
    .filter(
      ({ text, normalizedText }) =>
        text !== typedText &&
        (normalizedText.startsWith(prefix) || normalizedText.includes(` ${prefix}`)),
    )
    .slice(0, MAX_COMPLETION_COUNT)
    .map(({ text }) => text);
}
