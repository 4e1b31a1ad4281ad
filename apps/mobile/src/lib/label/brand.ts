import { hasProperName, sortByFontSize, type AnalyzedLine } from "./analyze-lines";
import { findTermsWithMisreadings } from "./find-terms";
import { filterTerms, type Term } from "./terms";

export interface BrandMatch {
  brand: Term;
  lines: AnalyzedLine[];
}

/** A name that spans the line and the next one, as "ELIJAH" above "CRAIG" does. */
function findStackedBrand(upper: AnalyzedLine, lower?: AnalyzedLine): BrandMatch | undefined {
  if (!lower || upper.words.length + lower.words.length > 4) return undefined;
  const boundary = upper.words.length;
  const match = findTermsWithMisreadings([...upper.words, ...lower.words]).find(
    ({ start, end }) => start < boundary && end > boundary,
  );
  const [brand] = filterTerms(match?.values ?? [], "brand");
  return brand && { brand, lines: [upper, lower] };
}

function findBrandInLine(line: AnalyzedLine): BrandMatch | undefined {
  const brand = filterTerms(line.terms, "brand").find(
    (term) => !term.isCommonWord || (hasProperName(line) && line.properWords.length <= 2),
  );
  return brand && { brand, lines: [line] };
}

/** The whiskey brand in the largest type, since small print also names parent companies. */
export function findBrand(lines: readonly AnalyzedLine[]): BrandMatch | undefined {
  const sortedLines = sortByFontSize(lines);
  const headings = sortedLines.filter((line) => !line.isSentence);
  for (const line of [...headings, ...sortedLines.filter((line) => line.isSentence)]) {
    const match = findStackedBrand(line, lines[lines.indexOf(line) + 1]) ?? findBrandInLine(line);
    if (match) return match;
  }
  return undefined;
}
