import Fuse from "fuse.js";
import { getQueryWords, getSearchText, splitWords, type SearchableRecord } from "./search";

const MIN_CORRECTABLE_WORD_LENGTH = 4;
const MAX_CORRECTABLE_WORD_LENGTH = 32;
const MAX_LENGTH_DIFFERENCE = 2;
const MAX_CORRECTION_COUNT = 5;
/** About one wrong letter in three. */
const FUSE_THRESHOLD = 0.34;

/** The closest spellings. Fuse runs over the distinct words, which are far fewer than the records. */
function findCorrections(word: string, searchTexts: string[]): string[] {
  if (word.length < MIN_CORRECTABLE_WORD_LENGTH || word.length > MAX_CORRECTABLE_WORD_LENGTH)
    return [];
  const distinctTokens = new Set(searchTexts.join(" ").split(" "));
  const vocabulary = new Set(splitWords([...distinctTokens].join(" ")));
  const candidates = [...vocabulary].filter(
    (candidate) => Math.abs(candidate.length - word.length) <= MAX_LENGTH_DIFFERENCE,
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
  const searchTexts = items.map((item) => getSearchText(getRecord(item)));
  let matches = items;
  for (const word of getQueryWords(query)) {
    if (matches.length === 0) break;
    const isKnownWord = searchTexts.some((text) => text.includes(word));
    const spellings = isKnownWord ? [word] : findCorrections(word, searchTexts);
    matches = matches.filter((item) => {
      const text = getSearchText(getRecord(item));
      return spellings.some((spelling) => text.includes(spelling));
    });
  }
  return matches;
}
