import Fuse from "fuse.js";
import { getQueryWords, listSearchTexts, splitWords, type SearchableRecord } from "./search";

const MIN_CORRECTABLE_WORD_LENGTH = 4;
const MAX_CORRECTABLE_WORD_LENGTH = 32;
const MAX_LENGTH_DIFFERENCE = 2;
const MAX_CORRECTION_COUNT = 5;
/** About one wrong letter in three. */
const FUSE_THRESHOLD = 0.34;

/** Each letter that `candidate` lacks costs an error, so this rejects nothing that Fuse would accept. */
function hasEnoughLetters(candidate: string, letters: string[]): boolean {
  const missingLetters = letters.filter((letter) => !candidate.includes(letter));
  return missingLetters.length / letters.length <= FUSE_THRESHOLD;
}

/** The closest spellings. Fuse runs over the distinct words, which are far fewer than the records. */
function findCorrections(word: string, searchTexts: readonly string[]): string[] {
  if (word.length < MIN_CORRECTABLE_WORD_LENGTH || word.length > MAX_CORRECTABLE_WORD_LENGTH)
    return [];
  const distinctTokens = new Set(searchTexts.join(" ").split(" "));
  const vocabulary = new Set(splitWords([...distinctTokens].join(" ")));
  const letters = word.split("");
  const candidates = [...vocabulary].filter(
    (candidate) =>
      Math.abs(candidate.length - word.length) <= MAX_LENGTH_DIFFERENCE &&
      hasEnoughLetters(candidate, letters),
  );
  const results = new Fuse(candidates, {
    threshold: FUSE_THRESHOLD,
    ignoreLocation: true,
    includeScore: true,
  }).search(word, { limit: MAX_CORRECTION_COUNT });
  const bestScore = results[0]?.score;
  return results.filter(({ score }) => score === bestScore).map(({ item }) => item);
}

/** The items that match `query` once its misspelled words are corrected, in their original order. */
export function findCloseMatches<Item>(
  items: readonly Item[],
  query: string,
  getRecord: (item: Item) => SearchableRecord,
): readonly Item[] {
  const searchTexts = listSearchTexts(items, getRecord);
  let matches = items;
  for (const word of getQueryWords(query)) {
    if (matches.length === 0) break;
    const isKnownWord = searchTexts.some((text) => text.includes(word));
    const spellings = isKnownWord ? [word] : findCorrections(word, searchTexts);
    const matchTexts = listSearchTexts(matches, getRecord);
    matches = matches.filter((_, index) =>
      spellings.some((spelling) => matchTexts[index]?.includes(spelling)),
    );
  }
  return matches;
}
