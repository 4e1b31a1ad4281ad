import { groupBy } from "../domain/group-by";
import { memoizeByReference } from "../domain/memoize";
import { findClosestKey, getAllowedEditCount } from "./misreadings";
import { findPhrases, type PhraseIndex, type PhraseMatch } from "./phrase-index";
import { getTermIndex, type Term, type TermCategory } from "./terms";

export type TermMatch = PhraseMatch<Term>;

const CASK_WORD = /^(?:casks?|barrels?|barriques?|butts?|hogsheads?|wood|finish|finished)$/;
const AFFIX_LENGTH = 3;
/** The shortest correctable key, less one dropped letter. */
const MIN_MISREAD_LENGTH = 6;
const MAX_MISREAD_WORD_COUNT = 3;

export function hasCategory(match: TermMatch, ...categories: TermCategory[]): boolean {
  return match.values.some((term) => categories.includes(term.category));
}

/** Without cask descriptions: "sherry cask" is not a sherry, nor "bourbon barrel" a bourbon. */
export function getMatchedTerms(words: readonly string[], matches: readonly TermMatch[]): Term[] {
  return matches
    .filter(
      (match) =>
        !hasCategory(match, "style", "styleHint", "wineRegion", "grape", "wineWords") ||
        !CASK_WORD.test(words[match.end] ?? "") ||
        /^(?:proof|strength)$/.test(words[match.end + 1] ?? ""),
    )
    .flatMap((match) => match.values);
}

/** A key with one misread letter keeps its prefix or its suffix, so only those keys are compared. */
const getKeysByAffix = memoizeByReference((index: PhraseIndex<Term>) => {
  const keys = [...index.keys()].filter((key) => getAllowedEditCount(key) > 0);
  return {
    keysByPrefix: groupBy(keys, (key) => key.slice(0, AFFIX_LENGTH)),
    keysBySuffix: groupBy(keys, (key) => key.slice(-AFFIX_LENGTH)),
  };
});

function findMisreadTerms(readKey: string): readonly Term[] | undefined {
  if (readKey.length < MIN_MISREAD_LENGTH) return undefined;
  const index = getTermIndex();
  const { keysByPrefix, keysBySuffix } = getKeysByAffix(index);
  const key = findClosestKey(
    readKey,
    [
      ...(keysByPrefix.get(readKey.slice(0, AFFIX_LENGTH)) ?? []),
      ...(keysBySuffix.get(readKey.slice(-AFFIX_LENGTH)) ?? []),
    ],
    Math.max(1, getAllowedEditCount(readKey)),
  );
  const terms = key === undefined ? undefined : index.get(key);
  // Many ordinary short words are one letter from a region or a brand, but not from an estate word.
  const isEstateWord = terms?.some((term) => term.category === "estateWords");
  return getAllowedEditCount(readKey) > 0 || isEstateWord ? terms : undefined;
}

/** Exact matches, plus misread phrases among the words that no exact match covers. */
export function findTermsWithMisreadings(words: readonly string[]): TermMatch[] {
  let matches = findPhrases(getTermIndex(), words);
  for (let start = 0; start < words.length; start += 1) {
    for (let end = Math.min(words.length, start + MAX_MISREAD_WORD_COUNT); end > start; end -= 1) {
      const overlaps = matches.filter((match) => match.start < end && match.end > start);
      const matchedWordCount = overlaps.reduce((sum, match) => sum + match.end - match.start, 0);
      const crossesMatch = overlaps.some((match) => match.start < start || match.end > end);
      if (crossesMatch || matchedWordCount === end - start) continue;
      const values = findMisreadTerms(words.slice(start, end).join(""));
      if (!values || overlaps.some((match) => match.values === values)) continue;
      matches = [...matches.filter((match) => !overlaps.includes(match)), { start, end, values }];
    }
  }
  return matches.sort((left, right) => left.start - right.start);
}
