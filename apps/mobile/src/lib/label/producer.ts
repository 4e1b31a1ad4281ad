import {
  areStacked,
  hasProperName,
  isCuveePrefix,
  sortByFontSize,
  type AnalyzedLine,
} from "./analyze-lines";
import { hasCategory } from "./find-terms";
import { correctProducer, getKnownProducer } from "./known-producers";
import { convertToTitleCase } from "./title-case";

export interface ProducerMatch {
  name: string;
  /** The lines that the name was read from. */
  lines: AnalyzedLine[];
}

const ESTATE_WEIGHT = 2;
const KNOWN_PRODUCER_WEIGHT = 3;
/** For a line that also holds a grape, a region or a designation, and so may name the wine. */
const DESCRIPTION_WEIGHT = 0.6;
const MIN_STACKED_SIZE_RATIO = 0.7;
const MAX_STACKED_WORD_COUNT = 3;
const CONNECTOR = /^(?:de|du|des|di|del|della|da|do|la|le|les|d|of|in|and|et|y)$/;
const COMPANY_SUFFIX = /[ ,]+(?:s\.?a|s\.?l|s\.?r\.?l|s\.?p\.?a|ltda?|limited|llc|inc|gmbh|kg)$/i;

function startsWithEstateWord({ matches: [match] }: AnalyzedLine): boolean {
  return match?.start === 0 && hasCategory(match, "estateWords");
}

function isDescription(line: AnalyzedLine): boolean {
  return line.matches.some(
    (match) => !hasCategory(match, "estateWords", "fillerWords", "brand", "styleHint"),
  );
}

/** "CHÂTEAU" or "QUINTA DE", whose name continues on the next line. */
function isEstatePrefix(line: AnalyzedLine): boolean {
  return startsWithEstateWord(line) && line.words.slice(1).every((word) => CONNECTOR.test(word));
}

function isUpperCase({ text }: AnalyzedLine): boolean {
  return text === text.toUpperCase();
}

function isNameContinuation(upper: AnalyzedLine, lower: AnalyzedLine): boolean {
  if (!areStacked(upper, lower) || lower.isLegal || lower.isSentence) return false;
  if (isEstatePrefix(upper)) return lower.words.length > 0;
  if (![upper, lower].every((line) => hasProperName(line) && !isDescription(line))) return false;
  if (CONNECTOR.test(upper.words.at(-1) ?? "")) return true;
  if (isUpperCase(upper) !== isUpperCase(lower)) return false;
  if (!upper.boundingBox || !lower.boundingBox) return false;
  const sizes = [upper.fontSize, lower.fontSize];
  return (
    upper.words.length + lower.words.length <= MAX_STACKED_WORD_COUNT &&
    Math.min(...sizes) >= Math.max(...sizes) * MIN_STACKED_SIZE_RATIO
  );
}

/** The line, joined with a neighbor that holds the rest of the name. */
function getNameLines(line: AnalyzedLine, lines: readonly AnalyzedLine[]): AnalyzedLine[] {
  const index = lines.indexOf(line);
  const [previousLine, nextLine] = [lines[index - 1], lines[index + 1]];
  if (previousLine && isNameContinuation(previousLine, line)) return [previousLine, line];
  if (nextLine && isNameContinuation(line, nextLine)) return [line, nextLine];
  return [line];
}

function joinLines(lines: readonly AnalyzedLine[]): string {
  return lines.map((line) => line.text).join(" ");
}

function scoreCandidate(line: AnalyzedLine, nameLines: AnalyzedLine[], isKnown: boolean): number {
  if (isKnown) return line.fontSize * KNOWN_PRODUCER_WEIGHT;
  // An estate may be named after its appellation, as Château Margaux is.
  const isEstate = nameLines.some(startsWithEstateWord) && !nameLines.every(isEstatePrefix);
  if (isEstate && !line.isLegal && !line.isSentence) return line.fontSize * ESTATE_WEIGHT;
  if (!hasProperName(line)) return -1;
  return line.fontSize * (isDescription(line) ? DESCRIPTION_WEIGHT : 1);
}

/** The largest line that is not recognizably something else. */
export function findProducer(
  lines: readonly AnalyzedLine[],
  knownProducers: readonly string[],
): ProducerMatch | undefined {
  let best: (ProducerMatch & { score: number }) | undefined;
  for (const line of sortByFontSize(lines)) {
    if (isCuveePrefix(lines[lines.indexOf(line) - 1])) continue;
    const isKnownLine = getKnownProducer(line.text, knownProducers) !== undefined;
    const stackedLines = getNameLines(line, lines);
    const isKnownStack = getKnownProducer(joinLines(stackedLines), knownProducers) !== undefined;
    const nameLines = isKnownLine && !isKnownStack ? [line] : stackedLines;
    const score = scoreCandidate(line, nameLines, isKnownLine || isKnownStack);
    if (score > (best?.score ?? -1)) best = { name: joinLines(nameLines), lines: nameLines, score };
  }
  if (!best) return undefined;
  const name = best.name.replace(COMPANY_SUFFIX, "");
  return {
    name: correctProducer(name, knownProducers) ?? convertToTitleCase(name),
    lines: best.lines,
  };
}
