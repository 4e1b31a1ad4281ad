import type { BottleEntry } from "./bottle-entry";
import { normalizeText } from "./text";

export type AutocompleteFieldName = "producer" | "region";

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
  const countByText = new Map<string, number>();
  for (const { bottle } of entries) {
    const text = bottle[field];
    if (text) countByText.set(text, (countByText.get(text) ?? 0) + 1);
  }
  const valuesByNormalizedText = new Map<string, FieldValue>();
  for (const [text] of [...countByText].sort((left, right) => right[1] - left[1])) {
    const normalizedText = normalizeText(text);
    if (!valuesByNormalizedText.has(normalizedText))
      valuesByNormalizedText.set(normalizedText, { text, normalizedText });
  }
  return [...valuesByNormalizedText.values()];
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
