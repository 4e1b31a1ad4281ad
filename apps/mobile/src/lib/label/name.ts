import type { BottleKind } from "../domain/bottle-types";
import {
  areStacked,
  hasProperName,
  isCuveePrefix,
  sortByFontSize,
  type AnalyzedLine,
} from "./analyze-lines";
import { hasCategory } from "./find-terms";
import type { TermCategory } from "./terms";
import { convertToTitleCase } from "./title-case";

const MAX_NAME_WORD_COUNT = 4;
const MIN_SUBTITLE_SIZE_RATIO = 0.25;

function hasTerm(line: AnalyzedLine, ...categories: TermCategory[]): boolean {
  return line.matches.some((match) => hasCategory(match, ...categories));
}

/** The line directly below `title`, unless it is small print or has stray letters from noise. */
function findSubtitle(
  lines: readonly AnalyzedLine[],
  title?: AnalyzedLine,
): AnalyzedLine | undefined {
  const line = title && lines[lines.indexOf(title) + 1];
  if (!title || !line || !areStacked(title, line)) return undefined;
  if (line.words.some((word) => /^[b-z]$/.test(word))) return undefined;
  return line.fontSize >= title.fontSize * MIN_SUBTITLE_SIZE_RATIO ? line : undefined;
}

/** A named cuvée, the grape, a designation, or the vineyard printed below the appellation. */
function findWineName(
  lines: readonly AnalyzedLine[],
  headings: AnalyzedLine[],
): string | undefined {
  const cuveePrefix = headings.find(isCuveePrefix);
  const cuveeName = findSubtitle(lines, cuveePrefix);
  if (cuveeName && headings.includes(cuveeName)) return `${cuveePrefix?.text} ${cuveeName.text}`;

  const candidates = headings.filter(
    (line) => line !== cuveePrefix && !hasTerm(line, "wineRegion"),
  );
  const vineyard = findSubtitle(
    lines,
    headings.find((line) => hasTerm(line, "wineRegion")),
  );
  const nameLine =
    candidates.find((line) => hasTerm(line, "grape")) ??
    candidates.find((line) => hasTerm(line, "wineDesignations")) ??
    candidates.find((line) => line === vineyard && hasProperName(line));
  return nameLine?.text;
}

/** An expression is printed directly below the brand, or uses a known designation. */
function findWhiskeyName(headings: AnalyzedLine[], subtitle?: AnalyzedLine): string | undefined {
  const candidates = headings.filter((line) => !hasTerm(line, "whiskeyWords", "brand"));
  const isExpression = (line: AnalyzedLine) =>
    line.properWords.some((word) => /[a-z]/.test(word)) && !hasTerm(line, "style");
  const nameLine =
    candidates.find((line) => line === subtitle && isExpression(line)) ??
    candidates.find((line) => hasTerm(line, "whiskeyDesignations"));
  return nameLine?.text;
}

export function findName(
  lines: readonly AnalyzedLine[],
  producerLines: readonly AnalyzedLine[],
  kind: BottleKind | undefined,
): string | undefined {
  if (kind === undefined) return undefined;
  const headings = sortByFontSize(lines).filter(
    (line) =>
      !producerLines.includes(line) && !line.isLegal && line.words.length <= MAX_NAME_WORD_COUNT,
  );
  const name =
    kind === "wine"
      ? findWineName(lines, headings)
      : findWhiskeyName(headings, findSubtitle(lines, producerLines.at(-1)));
  return name === undefined ? undefined : convertToTitleCase(name);
}
