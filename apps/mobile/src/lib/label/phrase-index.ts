import { normalizeText } from "../domain/text";

const MAX_PHRASE_WORD_COUNT = 6;

/** Values by phrase key. */
export type PhraseIndex<Value> = ReadonlyMap<string, readonly Value[]>;

export interface PhraseMatch<Value> {
  /** Word indexes; `end` is exclusive. */
  start: number;
  end: number;
  values: readonly Value[];
}

/** Normalized words. Anything but an ASCII letter or a digit separates two words. */
export function splitIntoWords(text: string): string[] {
  return normalizeText(text).match(/[a-z0-9]+/g) ?? [];
}

/** A key has no spaces, because OCR both drops and inserts them. */
export function getPhraseKey(text: string): string {
  return normalizeText(text).replace(/[^a-z0-9]/g, "");
}

export function addPhrase<Value>(index: Map<string, Value[]>, phrase: string, value: Value): void {
  const key = getPhraseKey(phrase);
  const values = index.get(key);
  if (!values) index.set(key, [value]);
  else if (!values.includes(value)) values.push(value);
}

/** Non-overlapping matches from left to right. At each position the longest phrase wins. */
export function findPhrases<Value>(
  index: PhraseIndex<Value>,
  words: readonly string[],
): PhraseMatch<Value>[] {
  const matches: PhraseMatch<Value>[] = [];
  let start = 0;
  while (start < words.length) {
    const maxEnd = Math.min(words.length, start + MAX_PHRASE_WORD_COUNT);
    let longestMatch: PhraseMatch<Value> | undefined;
    let key = "";
    for (let end = start + 1; end <= maxEnd; end += 1) {
      key += words[end - 1];
      const values = index.get(key);
      if (values) longestMatch = { start, end, values };
    }
    if (longestMatch) matches.push(longestMatch);
    start = longestMatch?.end ?? start + 1;
  }
  return matches;
}
