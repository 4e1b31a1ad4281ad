import { MAX_SHORT_TEXT_LENGTH } from "../domain/field-schemas";
import {
  findTermsWithMisreadings,
  getMatchedTerms,
  hasCategory,
  type TermMatch,
} from "./find-terms";
import type { LabelLine } from "./label-types";
import { findPhrases, splitIntoWords } from "./phrase-index";
import { getTermIndex, type Term } from "./terms";

/** A line longer than this is a sentence, not a name. */
const MAX_HEADING_WORD_COUNT = 7;
/** Bounds the cost of a photograph of a page of text. */
const MAX_LINE_COUNT = 80;
const MAX_CHARACTER_ASPECT_RATIO = 2;
/** The box of mixed-case text also spans its ascenders and descenders. */
const MIXED_CASE_CAPITAL_HEIGHT_RATIO = 0.75;
const YEAR_OR_MEASUREMENT =
  /\b(?:alc\.? ?)?\d[\d.,]* ?(?:%(?: ?(?:alc|abv|by|vol)\b[./]?)*|(?:ml|cl|l|proof)\b)|\b(?:aged )?\d+ years?(?: old)?\b|\b(?:18|19|20)\d\d\b/gi;
const BLEND_SHARE = /\d ?% ?(?!vol|alc|abv)[a-z]{3}/i;
/** One digit between letters is a misread letter instead. */
const CODE_WORD = /^\d|\d$|\d\d/;
const SURROUNDING_SYMBOLS_PATTERN = /^[^\p{L}\p{N}]+|[^\p{L}\p{N}]+$/gu;

export interface AnalyzedLine extends LabelLine {
  /** `text` has no year, size, strength or age; `words` and `matches` describe what remains. */
  words: string[];
  matches: TermMatch[];
  terms: Term[];
  /** Comparable within one label only. */
  fontSize: number;
  isSentence: boolean;
  /** Legal wording or other small print, such as the shares of a blend. */
  isLegal: boolean;
  /** The words that are in no dictionary, or only in that of brands. */
  properWords: string[];
}

/** The box of a tilted or curved line is far taller than its letters, whose width shows that. */
function estimateFontSize({ text, boundingBox }: LabelLine): number {
  if (!boundingBox) return 0;
  const { width, height } = boundingBox;
  const heightByWidth = (MAX_CHARACTER_ASPECT_RATIO * width) / Math.max(1, text.length);
  const capitalHeightRatio = /\p{Ll}{2}/u.test(text) ? MIXED_CASE_CAPITAL_HEIGHT_RATIO : 1;
  return Math.min(height, Math.sqrt(height * heightByWidth)) * capitalHeightRatio || 0;
}

/** The dictionary's spelling of a line that is one misread phrase, such as "HATEAU". */
function correctSinglePhrase(text: string, words: string[], [match]: TermMatch[]): string {
  const key = words.join("");
  if (match?.start !== 0 || match.end !== words.length || getTermIndex().has(key)) return text;
  return match.values[0]?.name.toUpperCase() ?? text;
}

function analyzeLine(line: LabelLine, hasBoxes: boolean): AnalyzedLine {
  const text = line.text
    .slice(0, MAX_SHORT_TEXT_LENGTH)
    .replace(YEAR_OR_MEASUREMENT, " ")
    .replace(/\s+/g, " ")
    .replace(SURROUNDING_SYMBOLS_PATTERN, "");
  const words = splitIntoWords(text);
  const isSentence = words.length > MAX_HEADING_WORD_COUNT;
  const matches = isSentence ? findPhrases(getTermIndex(), words) : findTermsWithMisreadings(words);
  const genericMatches = matches.filter((match) => !hasCategory(match, "brand"));
  return {
    text: correctSinglePhrase(text, words, matches),
    boundingBox: line.boundingBox,
    words,
    matches,
    terms: getMatchedTerms(words, matches),
    fontSize: hasBoxes ? estimateFontSize(line) : text.length,
    isSentence,
    isLegal:
      BLEND_SHARE.test(line.text) ||
      matches.some((match) => hasCategory(match, "legal", "wineLegal", "whiskeyLegal")),
    properWords: words.filter(
      (_, index) => !genericMatches.some(({ start, end }) => start <= index && index < end),
    ),
  };
}

/** On a label without bounding boxes, the longest line counts as the largest. */
export function analyzeLines(lines: readonly LabelLine[]): AnalyzedLine[] {
  const hasBoxes = lines.some((line) => line.boundingBox);
  return lines.slice(0, MAX_LINE_COUNT).map((line) => analyzeLine(line, hasBoxes));
}

/** Whether `lower` is directly below `upper`. Lines without boxes are taken in reading order. */
export function areStacked(upper: AnalyzedLine, lower: AnalyzedLine): boolean {
  const [upperBox, lowerBox] = [upper.boundingBox, lower.boundingBox];
  if (!upperBox || !lowerBox) return true;
  const gap = lowerBox.y - (upperBox.y + upperBox.height);
  const overlapsHorizontally =
    lowerBox.x < upperBox.x + upperBox.width && upperBox.x < lowerBox.x + lowerBox.width;
  return overlapsHorizontally && gap < Math.max(upperBox.height, lowerBox.height) * 0.8;
}

/** "CUVÉE" alone, which makes the next line the wine's name. */
export function isCuveePrefix(line: AnalyzedLine | undefined): boolean {
  return line?.words.join(" ") === "cuvee";
}

export function sortByFontSize(lines: readonly AnalyzedLine[]): AnalyzedLine[] {
  return [...lines].sort((left, right) => right.fontSize - left.fontSize);
}

/** Whether the line has a word of its own, rather than only dictionary words, codes or noise. */
export function hasProperName(line: AnalyzedLine): boolean {
  if (line.isSentence || line.isLegal) return false;
  return line.properWords.filter((word) => !CODE_WORD.test(word)).join("").length >= 3;
}
