import type { BottleKind } from "../domain/bottle-types";
import { MAX_SHORT_TEXT_LENGTH } from "../domain/field-schemas";
import { normalizeText } from "../domain/text";
import { findAgeYears } from "./age";
import { analyzeLines, sortByFontSize, type AnalyzedLine } from "./analyze-lines";
import { findBrand } from "./brand";
import { classifyTerms } from "./classify-text";
import { findKind } from "./kind";
import { getKnownProducer } from "./known-producers";
import type { LabelLine, LabelText, ParseLabelOptions, ScanSuggestion } from "./label-types";
import { correctDigits } from "./misreadings";
import { findName } from "./name";
import { findProducer } from "./producer";
import { findSizeMl } from "./size";
import { findProof } from "./strength";
import type { Term } from "./terms";
import { findVintage } from "./vintage";

/** Several times the text of a dense back label. */
const MAX_TEXT_LENGTH = 8_000;
const MAX_WINE_PROOF = 44;
const MIN_WHISKEY_PROOF = 80;

function splitIntoLines(text: string): string[] {
  return text.slice(0, MAX_TEXT_LENGTH).split(/[\r\n]+/);
}

/** For a label with no decisive words. A spirit's strength beside a vintage is ambiguous. */
function inferKindFromNumbers(proof?: number, vintage?: number): BottleKind | undefined {
  if (proof === undefined) return vintage === undefined ? undefined : "wine";
  if (proof <= MAX_WINE_PROOF) return "wine";
  return proof >= MIN_WHISKEY_PROOF && vintage === undefined ? "whiskey" : undefined;
}

function isSingleStyleWord({ category, name }: Term): boolean {
  return (category === "style" || category === "styleHint") && !name.includes(" ");
}

/** Largest type first. Omits words that do not describe the bottle's style where they stand. */
function getDescriptiveTerms(lines: AnalyzedLine[], producerLines: AnalyzedLine[]): Term[] {
  return sortByFontSize(lines).flatMap((line) => {
    // "Cheval Blanc" is a red wine, and "notes of red fruit" may describe a rosé.
    if (!line.isSentence && !producerLines.includes(line)) return line.terms;
    return line.terms.filter((term) => !isSingleStyleWord(term));
  });
}

function truncateText(text: string | undefined): string | undefined {
  return text?.slice(0, MAX_SHORT_TEXT_LENGTH);
}

/** Suggests form values for the text read from a label. A field without evidence is undefined. */
export function parseLabel(
  { rawText, lines: readLines }: LabelText,
  { currentYear, knownProducers = [] }: ParseLabelOptions,
): ScanSuggestion {
  const labelLines: LabelLine[] = readLines?.length
    ? readLines
    : splitIntoLines(rawText).map((text) => ({ text }));
  const numberLines = splitIntoLines(labelLines.map((line) => line.text).join("\n")).map((text) =>
    correctDigits(normalizeText(text)),
  );
  const numberText = numberLines.join("\n");
  const vintage = findVintage(numberLines, currentYear);
  const proof = findProof(numberText);

  const lines = analyzeLines(labelLines);
  const possibleBrandMatch = findBrand(lines);
  const terms = lines.flatMap((line) => line.terms);
  const kind =
    findKind(possibleBrandMatch ? [...terms, possibleBrandMatch.brand] : terms) ??
    inferKindFromNumbers(proof, vintage);
  const brandMatch = kind === "whiskey" ? possibleBrandMatch : undefined;
  const brand = brandMatch?.brand;
  const producer = brandMatch
    ? {
        name: getKnownProducer(brandMatch.brand.name, knownProducers) ?? brandMatch.brand.name,
        lines: brandMatch.lines,
      }
    : findProducer(lines, knownProducers);
  const producerLines = producer?.lines ?? [];

  return {
    rawText,
    ...classifyTerms(getDescriptiveTerms(lines, kind === "wine" ? producerLines : []), kind, brand),
    producer: truncateText(producer?.name),
    name: truncateText(findName(lines, producerLines, kind)),
    vintage,
    proof,
    ageYears: kind === "wine" ? undefined : findAgeYears(numberText, kind === "whiskey"),
    sizeMl: findSizeMl(numberText),
  };
}
